import type { BackupState } from '@attendance/contract';
import {
  HOUR,
  addDays,
  dateAt,
  instantAt,
  toIso,
  type Instant,
} from '@attendance/rules';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { Piscina } from 'piscina';
import { allCompanyIds } from '../../organisation/company/queries';
import { HR, notify } from '../../organisation/events/publish';
import { SYSTEM } from '../../platform/database/database';
import type { NightlyBackups, Services } from '../../platform/services';
import { workerFile } from '../../platform/workers';
import { nightlyState, saveNightlyState } from './queries';

const ZONE = 'Asia/Jakarta';

const nextNight = (now: Instant): Instant =>
  instantAt(addDays(dateAt(now - 2 * HOUR, ZONE), 1), '02:00', ZONE);

/** Copying a database is one long call, which would hold up every punch on the main thread. */
function backUpAside(
  plan: NightlyBackups,
  name: string,
): Promise<string | null> {
  const pool = new Piscina<NightlyBackups & { name: string }, string | null>({
    filename: workerFile(import.meta.url, 'backup'),
    minThreads: 1,
    maxThreads: 1,
  });
  return pool
    .run({ ...plan, name })
    .catch((error: Error) => error.message)
    .finally(() => pool.destroy());
}

/** A night that the server was off for is made up when it starts. A failure is tried again every hour, and HR is told at most once a night. */
export async function backUpIfDue(
  { db, nightlyBackups }: Services,
  now: Instant,
): Promise<void> {
  if (!nightlyBackups) return;
  const state = await nightlyState(db.read);
  if (!state)
    return db.write(SYSTEM, tx =>
      saveNightlyState(tx, {
        dueAt: nextNight(now),
        lastAt: null,
        failure: null,
      }),
    );
  if (now < state.dueAt) return;

  const name = `nightly-${dateAt(now, ZONE)}`;
  const failure = await backUpAside(nightlyBackups, name);
  const times = existsSync(join(nightlyBackups.folder, name))
    ? { dueAt: nextNight(now), lastAt: now }
    : { dueAt: now + HOUR, lastAt: state.lastAt };
  await db.write(SYSTEM, tx => saveNightlyState(tx, { ...times, failure }));
  const retry = state.dueAt !== nextNight(state.dueAt - 1);
  if (!failure || retry || failure === state.failure) return;
  for (const companyId of await allCompanyIds(db.read))
    await db.write({ companyId }, tx =>
      notify(tx, companyId, [HR], { code: 'backup_failed' }),
    );
}

export async function readBackupState(
  { db, nightlyBackups }: Services,
  now: Instant,
): Promise<BackupState> {
  const state = await nightlyState(db.read);
  return {
    kept: nightlyBackups?.keep ?? 0,
    nextAt: nightlyBackups ? toIso(state?.dueAt ?? nextNight(now)) : null,
    lastAt: state?.lastAt ? toIso(state.lastAt) : null,
    failure: state?.failure ?? null,
  };
}
