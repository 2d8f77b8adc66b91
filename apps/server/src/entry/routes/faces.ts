import { faceCalls, type Enrolment } from '@attendance/contract';
import type { FastifyInstance } from 'fastify';
import { ownScope } from '../../organisation/accounts/callers';
import { route } from '../http/route';
import { loadPerson } from '../../organisation/people/person';
import {
  confirmFace,
  listFacesToConfirm,
} from '../../features/clocking/faces/confirming';
import { FacePool } from '../../features/clocking/faces/engine/pool';
import {
  enrolOnPhone,
  readEnrolment,
  resetFace,
  withdrawConsent,
} from '../../features/clocking/faces/enrolment';
import type { PersonRef } from '../../organisation/people/queries';
import type { Db } from '../../platform/database/database';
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

  async function erasing(
    owner: PersonRef,
    work: (tx: Db) => Promise<Enrolment>,
  ): Promise<Enrolment> {
    const enrolment = await db.write(ownScope(owner), work);
    await db.forgetDeleted();
    return enrolment;
  }

  route(app, faceCalls.read, ({ caller }) => readEnrolment(db.read, caller));

  route(app, faceCalls.enrol, ({ caller, files, now }) =>
    enrolOnPhone(services, faces, caller, files.photo, now),
  );

  route(app, faceCalls.withdraw, ({ caller }) =>
    erasing(caller, tx => withdrawConsent(tx, caller)),
  );

  route(app, faceCalls.readFor, async ({ caller, params }) => {
    const { person } = await loadPerson(db.read, caller.companyId, params.id);
    return readEnrolment(db.read, person);
  });

  route(app, faceCalls.toConfirm, ({ caller, query }) =>
    listFacesToConfirm(db.read, caller.companyId, query),
  );

  route(app, faceCalls.confirm, ({ caller, params: { id }, now }) =>
    db.write(ownScope({ id, companyId: caller.companyId }), tx =>
      confirmFace(tx, caller, id, now),
    ),
  );

  route(app, faceCalls.reset, ({ caller, params: { id }, body }) =>
    erasing({ id, companyId: caller.companyId }, tx =>
      resetFace(tx, caller, id, body.photoOnly ?? false),
    ),
  );
}
