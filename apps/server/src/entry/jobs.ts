import { DAY, HOUR, MINUTE, SECOND } from '@attendance/rules';
import type { FacePool } from '../features/clocking/faces/engine/pool';
import { checkPendingSelfie } from '../features/clocking/faces/pending';
import { findSameFace } from '../features/clocking/faces/same-face';
import { tellOfSilence } from '../features/terminals/contact';
import { SESSION_IDLE } from '../organisation/accounts/callers';
import { sweepAccounts } from '../organisation/accounts/queries';
import { sweepFiles } from '../organisation/files/service';
import { SYSTEM } from '../platform/database/database';
import type { JobList, RecurringJob } from '../platform/jobs/kinds';
import type { Services } from '../platform/services';
import { freezeMonth } from '../workflows/months/close';
import { purgeOldSelfies } from '../workflows/months/retention';
import { resumeTasks } from '../platform/tasks/tasks';
import { backUpIfDue } from '../workflows/backup/nightly';
import { applyDueChanges } from '../workflows/people/standing';
import { rerouteEveryCompany } from '../features/requests/routing';
import { recountOutdatedDays } from '../days/catch-up';
import { sweepEvents } from '../organisation/events/sweep';
import { pruneSignals } from '../features/clocking/fraud/pruning';
import { sweepTerminals } from '../features/terminals/sweep-queries';
import { HR, notify } from '../organisation/events/publish';

const every = (
  everyMs: number,
  run: (now: number) => Promise<unknown>,
): RecurringJob => ({ everyMs, run: () => run(Date.now()) });

/** Everything that the server does outside a call. */
export function jobsOf(services: Services, faces: FacePool): JobList {
  const { db } = services;
  return {
    stored: {
      'check-selfie': pending => checkPendingSelfie(services, faces, pending),
      'find-same-face': owner => findSameFace(db, owner),
      'freeze-month': ({ companyId, month }) =>
        freezeMonth(db, companyId, month),
    },
    recurring: {
      'resume-tasks': every(10 * SECOND, async now => {
        for (const companyId of await resumeTasks(services, now))
          await db.write({ companyId }, tx =>
            notify(tx, companyId, [HR], { code: 'change_unfinished' }),
          );
      }),
      'apply-due-changes': every(MINUTE, () => applyDueChanges(db)),
      'recount-days': every(5 * SECOND, now => recountOutdatedDays(db, now)),
      'reroute-requests': every(10 * MINUTE, now =>
        rerouteEveryCompany(db, now),
      ),
      'watch-terminals': every(10 * MINUTE, now => tellOfSilence(db, now)),
      'purge-selfies': every(HOUR, now => purgeOldSelfies(services, now)),
      'back-up': every(10 * MINUTE, now => backUpIfDue(services, now)),
      'prune-signals': every(HOUR, now => pruneSignals(db, now)),
      'sweep-terminals': every(DAY, now =>
        db.write(SYSTEM, tx => sweepTerminals(tx, now)),
      ),
      'sweep-files': every(MINUTE, () => sweepFiles(services)),
      'sweep-accounts': every(HOUR, now =>
        db.write(SYSTEM, tx =>
          sweepAccounts(tx, now - DAY, now - SESSION_IDLE.phone),
        ),
      ),
      'sweep-events': every(HOUR, now => sweepEvents(db, now)),
    },
  };
}
