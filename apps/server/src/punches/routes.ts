import { punchCalls } from '@attendance/contract';
import type { FastifyInstance } from 'fastify';
import { maySee, ownScope } from '../accounts/callers';
import { forbidden, found } from '../http/refusal';
import { route } from '../http/route';
import { loadPerson } from '../people/person';
import { punchById, saveKeys } from './queries';
import { clock } from './service';
import { assertRsa2048 } from './signature';
import { readToday } from './today';
import { toPunch } from './views';

export function punchRoutes(app: FastifyInstance): void {
  const { db } = app.services;

  route(app, punchCalls.today, ({ caller, now }) =>
    readToday(db.read, caller, now),
  );

  route(
    app,
    punchCalls.registerKey,
    async ({ caller, body: { publicKey }, now }) => {
      const { id: employeeId, companyId, deviceId } = caller;
      assertRsa2048(publicKey);
      await db.write(ownScope(caller), tx =>
        saveKeys(tx, [
          { companyId, employeeId, deviceId, publicKey, registeredAt: now },
        ]),
      );
      return { trusted: true };
    },
  );

  route(app, punchCalls.create, async ({ caller, body, now, reply }) => {
    const { punch, repeated } = await db.write(ownScope(caller), tx =>
      clock(tx, caller, body, now),
    );
    if (repeated) void reply.code(200);
    return punch;
  });

  route(app, punchCalls.read, async ({ caller, params }) => {
    const row = found((await punchById(db.read, params))[0]);
    const { person, company } = await loadPerson(
      db.read,
      caller.companyId,
      row.employeeId,
    );
    if (!maySee(caller, person)) throw forbidden();
    return toPunch(company, row);
  });
}
