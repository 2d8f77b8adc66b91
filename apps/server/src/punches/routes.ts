import { punchCalls } from '@attendance/contract';
import type { FastifyInstance } from 'fastify';
import { maySee, ownScope } from '../accounts/callers';
import { clockWithSelfie } from '../faces/selfie';
import { keepAttempt } from '../fraud/attempts';
import { isTrusted, registerKey } from '../fraud/phones';
import { forbidden, found } from '../http/refusal';
import { route } from '../http/route';
import { loadPerson } from '../people/person';
import { Blocked } from './admission';
import { punchesWithIds } from './queries';
import { PunchQueue } from './queue';
import { parseKey } from './signature';
import { readToday } from './today';
import { toPunch } from './views';

export function punchRoutes(app: FastifyInstance): void {
  const { db } = app.services;
  const queue = new PunchQueue(db);

  route(app, punchCalls.today, async ({ caller, now }) => {
    const today = await readToday(db.read, caller, now);
    if (['enrolled', 'photo_only'].includes(today.proof.face)) app.faces.warm();
    return today;
  });

  route(app, punchCalls.registerKey, async ({ caller, body, now }) => {
    const key = parseKey(body.publicKey);
    const phone = await db.write(ownScope(caller), tx =>
      registerKey(tx, caller, key, now),
    );
    return { trusted: isTrusted(phone, true) };
  });

  route(app, punchCalls.create, async ({ caller, body, files, now, reply }) => {
    const arrival = { caller, sent: body, now };
    try {
      const { punch, repeated } = await (body.method === 'selfie'
        ? clockWithSelfie(app.services, app.faces, arrival, files)
        : queue.clock(arrival));
      if (repeated) void reply.code(200);
      return punch;
    } catch (error) {
      // A failed face check has been kept already, in the transaction that counted the tries.
      if (error instanceof Blocked && !error.selfieRef) {
        await db.write(ownScope(caller), tx => keepAttempt(tx, error));
      }
      throw error;
    }
  });

  route(app, punchCalls.read, async ({ caller, params }) => {
    const row = found((await punchesWithIds(db.read, { ids: [params.id] }))[0]);
    const { person, company } = await loadPerson(
      db.read,
      caller.companyId,
      row.employeeId,
    );
    if (!maySee(caller, person)) throw forbidden();
    return toPunch(company, row);
  });
}
