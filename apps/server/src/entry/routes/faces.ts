import { faceCalls } from '@attendance/contract';
import type { FastifyInstance } from 'fastify';
import { ownScope } from '../../organisation/accounts/callers';
import { route } from '../http/route';
import { loadPerson } from '../../organisation/people/person';
import { FacePool } from '../../features/clocking/faces/engine/pool';
import {
  enrolOnPhone,
  readEnrolment,
  resetFace,
  withdrawConsent,
} from '../../features/clocking/faces/enrolment';
import { loggable } from '../../platform/logging';

declare module 'fastify' {
  interface FastifyInstance {
    faces: FacePool;
  }
}

/** Call it before the routes, which share the pool. */
export function addFacePool(app: FastifyInstance): void {
  app.decorate(
    'faces',
    new FacePool(error => app.log.warn(loggable(error), 'A face worker ended')),
  );
  app.addHook('onClose', () => app.faces.close());
}

export function faceRoutes(app: FastifyInstance): void {
  const { services, faces } = app;
  const { db } = services;

  route(app, faceCalls.read, ({ caller }) => readEnrolment(db.read, caller));

  route(app, faceCalls.enrol, ({ caller, files, now }) =>
    enrolOnPhone(services, faces, caller, files.photo, now),
  );

  route(app, faceCalls.withdraw, ({ caller }) =>
    db.write(ownScope(caller), tx => withdrawConsent(tx, caller)),
  );

  route(app, faceCalls.readFor, async ({ caller, params }) => {
    const { person } = await loadPerson(db.read, caller.companyId, params.id);
    return readEnrolment(db.read, person);
  });

  route(app, faceCalls.reset, ({ caller, params: { id }, body }) =>
    db.write(ownScope({ id, companyId: caller.companyId }), tx =>
      resetFace(tx, caller, id, body.photoOnly ?? false),
    ),
  );
}
