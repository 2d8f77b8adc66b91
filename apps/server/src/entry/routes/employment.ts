import { employmentCalls, leavingCalls } from '@attendance/contract';
import type { FastifyInstance } from 'fastify';
import { loadPerson } from '../../organisation/people/person';
import { readEmployee } from '../../organisation/people/views';
import { plannedFor, replan } from '../../workflows/people/editing';
import { effectOf } from '../../workflows/people/effect';
import { leavingBriefing, recordLeaving } from '../../workflows/people/leaving';
import { rehire, undoRehire } from '../../workflows/people/rehire';
import { changeStaff } from '../../workflows/people/staff-lock';
import { route } from '../http/route';

export function employmentRoutes(app: FastifyInstance): void {
  const { db } = app.services;

  route(app, employmentCalls.preview, async ({ caller, params, body, now }) => {
    const owner = await loadPerson(db.read, caller.companyId, params.id);
    return effectOf(db.read, owner, body, now);
  });

  route(app, employmentCalls.planned, async ({ caller, params, now }) => {
    const owner = await loadPerson(db.read, caller.companyId, params.id);
    return { items: await plannedFor(db.read, owner, now), next: null };
  });

  route(app, employmentCalls.replacePlanned, ({ caller, params, body, now }) =>
    changeStaff(db, caller, tx => replan(tx, caller, params, body, now)),
  );

  route(app, employmentCalls.cancelPlanned, ({ caller, params, now }) =>
    changeStaff(db, caller, tx => replan(tx, caller, params, undefined, now)),
  );

  route(app, leavingCalls.briefing, ({ caller, params, query, now }) =>
    leavingBriefing(db.read, caller, params.id, query.lastDate, now),
  );

  route(app, leavingCalls.record, ({ caller, params: { id }, body, now }) =>
    changeStaff(db, caller, async tx => {
      await recordLeaving(tx, caller, id, body, now);
      return readEmployee(tx, caller.companyId, id);
    }),
  );

  route(app, employmentCalls.rehire, ({ caller, params: { id }, body, now }) =>
    changeStaff(db, caller, async tx => {
      const activation = await rehire(tx, caller, id, body, now);
      return {
        ...(await readEmployee(tx, caller.companyId, id)),
        ...activation,
      };
    }),
  );

  route(app, employmentCalls.undoRehire, ({ caller, params, now }) =>
    changeStaff(db, caller, tx => undoRehire(tx, caller, params.id, now)),
  );
}
