import type { DateRange, Instant } from '@attendance/rules';
import { recountStored } from '../../days/recount';
import {
  loadCompany,
  reviseCompany,
  type Company,
} from '../../organisation/company/company';
import { isIdTaken } from '../../organisation/company/queries';
import { EVERYONE, publish } from '../../organisation/events/publish';
import type { Database, Db } from '../../platform/database/database';
import { conflict } from '../../platform/refusal';
import { tellOfNewShifts, tellOfShortenedOvertime } from './notices';

/** A create's answer. `created` is false where its id was stored before. */
export interface Created<Entity> {
  entity: Entity;
  created: boolean;
}

export async function assertIdFree(
  ...args: Parameters<typeof isIdTaken>
): Promise<void> {
  if (await isIdTaken(...args))
    throw conflict(['That id is taken', 'Id itu sudah dipakai'], 'id');
}

/**
 * Runs a change to shifts, holidays, branches or settings, which gives the dates that it touches.
 * Those are recounted, and whoever's coming shifts change is told.
 */
export async function changeCalendar(
  db: Database,
  companyId: string,
  now: Instant,
  change: (tx: Db, before: Company) => Promise<DateRange[]>,
): Promise<Company> {
  const { before, after, ranges } = await db.write({ companyId }, async tx => {
    const before = await loadCompany(tx, companyId);
    const ranges = await change(tx, before);
    const after = await reviseCompany(tx, companyId);
    for (const range of ranges) await recountStored(tx, after, range, now);
    await publish(tx, companyId, 'roster', [EVERYONE]);
    return { before, after, ranges };
  });
  await tellOfNewShifts(db, before, after, ranges, now);
  for (const range of ranges)
    await tellOfShortenedOvertime(db, before, after, range);
  return after;
}
