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
import { repricePendingLeave } from '../../days/leave/costs';
import { peopleWithPendingRequests } from '../../days/leave/queries';
import { loadPeople } from '../../organisation/people/person';
import { chunksOf } from '../../platform/database/prepared';
import { giveWay } from '../../platform/tasks/give-way';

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

const OWNERS_PER_STEP = 32;

async function repriceAllPendingLeave(
  db: Database,
  companyId: string,
  range: DateRange,
): Promise<void> {
  const owners = await peopleWithPendingRequests(db.read, {
    companyId,
    ...range,
  });
  for (const some of chunksOf(owners, OWNERS_PER_STEP)) {
    const employeeIds = some.map(({ employeeId }) => employeeId);
    await db.write({ companyId, employeeIds }, async tx =>
      repricePendingLeave(
        tx,
        await loadCompany(tx, companyId),
        await loadPeople(tx, companyId, employeeIds),
        range,
      ),
    );
    await giveWay();
  }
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
  for (const range of ranges) {
    await tellOfShortenedOvertime(db, before, after, range);
    await repriceAllPendingLeave(db, companyId, range);
  }
  return after;
}
