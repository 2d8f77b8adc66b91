import { RequestFields, punchCalls } from '@attendance/contract';
import type { FastifyInstance } from 'fastify';
import { ownScope } from '../../organisation/accounts/callers';
import { clockWithSelfie } from '../../features/clocking/faces/app-selfie';
import { keepIfBlocked } from '../../features/clocking/fraud/attempts';
import { registerKey } from '../../features/clocking/fraud/phones';
import { proofOf } from '../../features/clocking/fraud/trust';
import { fileOwnRequest } from '../../features/requests/service';
import { parseInput } from '../http/input';
import { orNotFound } from '../../platform/refusal';
import { route } from '../http/route';
import { loadPerson } from '../../organisation/people/person';
import type { Arrival } from '../../features/clocking/punches/admission';
import { punchesWithIds } from '../../features/clocking/punches/queries';
import { PunchQueue } from '../../features/clocking/punches/queue';
import { examineKey } from '../../features/clocking/punches/signature';
import { readToday } from '../../features/clocking/punches/today';
import { toPunch } from '../../features/clocking/punches/views';
import { assertMay } from '../../organisation/permissions/permissions';

/** An out with no in is stored together with its correction, or not at all. */
function withCorrection(arrival: Arrival): Arrival {
  const { caller, sent, now } = arrival;
  if (!sent.correction) return arrival;
  const fields = { ...sent.correction, id: sent.id, type: 'correction' };
  return {
    ...arrival,
    alongside: (tx, workDate) =>
      fileOwnRequest(
        tx,
        caller,
        parseInput(RequestFields, { ...fields, workDate }),
        now,
      ),
  };
}

export function punchRoutes(app: FastifyInstance): void {
  const { db } = app.services;
  const queue = new PunchQueue(db);

  route(app, punchCalls.today, async ({ caller, now }) => {
    const today = await readToday(db.read, caller, now);
    if (['enrolled', 'photo_only'].includes(today.proof.face)) app.faces.warm();
    return today;
  });

  route(app, punchCalls.registerKey, async ({ caller, body, now }) => {
    const key = await examineKey(body, now);
    return db.write(ownScope(caller), async tx => {
      await registerKey(tx, caller, key, now);
      return proofOf(tx, caller);
    });
  });

  route(app, punchCalls.create, async ({ caller, body, files, now, reply }) => {
    const arrival = withCorrection({ caller, sent: body, now });
    const { punch, repeated } = await (
      body.method === 'selfie'
        ? clockWithSelfie(app.services, app.faces, arrival, files)
        : queue.clock(arrival)
    ).catch(keepIfBlocked(db));
    if (repeated) void reply.code(200);
    return punch;
  });

  route(app, punchCalls.read, async ({ caller, params }) => {
    const row = orNotFound(
      (await punchesWithIds(db.read, { ids: [params.id] }))[0],
    );
    const { person, company } = await loadPerson(
      db.read,
      caller.companyId,
      row.employeeId,
    );
    await assertMay(db.read, caller, 'attendance.read', person);
    return toPunch(company, row);
  });
}
