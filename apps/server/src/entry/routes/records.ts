import {
  documentCalls,
  educationCalls,
  privacyCalls,
} from '@attendance/contract';
import type { FastifyInstance } from 'fastify';
import { companyScope, ownScope } from '../../organisation/accounts/callers';
import { loadCompany } from '../../organisation/company/company';
import { mapPage, slicePage } from '../../platform/database/paging';
import { download, route } from '../http/route';
import {
  completeDeletion,
  requestDeletion,
  toDeletion,
  withdrawDeletion,
} from '../../workflows/records/deletions';
import {
  addDocument,
  documentsOf,
  removeDocument,
} from '../../workflows/records/documents';
import {
  addEducation,
  educationOf,
  removeEducation,
  replaceEducation,
} from '../../workflows/records/education';
import { ownData } from '../../workflows/records/own-data';
import { recordOwner } from '../../workflows/records/owner';
import { deletionPage, latestDeletion } from '../../workflows/records/queries';
import { requiredFile } from '../../platform/uploads';

function educationRoutes(app: FastifyInstance): void {
  const { db } = app.services;

  route(app, educationCalls.list, async ({ caller, query }) => {
    const owner = await recordOwner(db.read, caller, query.employeeId);
    return slicePage(await educationOf(db.read, owner), query);
  });

  route(app, educationCalls.create, async ({ caller, body, reply }) => {
    const { entry, created } = await db.write(ownScope(caller), tx =>
      addEducation(tx, caller, body),
    );
    if (!created) void reply.code(200);
    return entry;
  });

  route(app, educationCalls.update, ({ caller, params, body }) =>
    db.write(ownScope(caller), tx =>
      replaceEducation(tx, caller, params.id, body),
    ),
  );

  route(app, educationCalls.remove, ({ caller, params }) =>
    db.write(ownScope(caller), tx => removeEducation(tx, caller, params.id)),
  );
}

function documentRoutes(app: FastifyInstance): void {
  const { db } = app.services;

  route(app, documentCalls.list, async ({ caller, query }) => {
    const owner = await recordOwner(db.read, caller, query.employeeId);
    return slicePage(await documentsOf(db.read, owner), query);
  });

  route(app, documentCalls.upload, async ({ caller, body, files, reply }) => {
    const { document, created } = await addDocument(
      app.services,
      caller,
      body,
      requiredFile(files.file),
    );
    if (!created) void reply.code(200);
    return document;
  });

  route(app, documentCalls.remove, ({ caller, params }) =>
    removeDocument(db, caller, params.id),
  );
}

function privacyRoutes(app: FastifyInstance): void {
  const { db } = app.services;

  route(app, privacyCalls.read, async ({ caller }) => {
    const { settings } = await loadCompany(db.read, caller.companyId);
    const latest = await latestDeletion(db.read, caller);
    return {
      selfieRetentionDays: settings.selfieRetentionDays,
      deletion: latest ? toDeletion(latest) : null,
    };
  });

  route(app, privacyCalls.download, async ({ caller, now, reply }) => {
    const content = JSON.stringify(
      await ownData(db.read, caller, now),
      null,
      2,
    );
    return download(reply, {
      name: 'my-data.json',
      mime: 'application/json',
      content,
    });
  });

  route(app, privacyCalls.requestDeletion, async ({ caller, now, reply }) => {
    const { request, created } = await db.write(ownScope(caller), tx =>
      requestDeletion(tx, caller, now),
    );
    if (!created) void reply.code(200);
    return request;
  });

  route(app, privacyCalls.withdrawDeletion, ({ caller, params }) =>
    db.write(ownScope(caller), tx => withdrawDeletion(tx, caller, params.id)),
  );

  route(app, privacyCalls.deletions, async ({ caller, query }) =>
    mapPage(await deletionPage(db.read, caller.companyId, query), toDeletion),
  );

  route(app, privacyCalls.completeDeletion, async ({ caller, params, now }) => {
    const done = await db.write(companyScope(caller), tx =>
      completeDeletion(tx, caller, params.id, now),
    );
    await db.forgetDeleted();
    return done;
  });
}

export function recordRoutes(app: FastifyInstance): void {
  educationRoutes(app);
  documentRoutes(app);
  privacyRoutes(app);
}
