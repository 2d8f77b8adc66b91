import { MINUTE } from '@attendance/rules';
import type { FastifyInstance } from 'fastify';
import { join } from 'node:path';
import { accountRoutes } from './accounts/routes';
import { boardRoutes } from './board/routes';
import { companyRoutes } from './company/routes';
import { settleDays } from './days/read';
import { eventRoutes } from './events/routes';
import { addFacePool, faceRoutes } from './faces/routes';
import { fileRoutes } from './files/routes';
import { fraudRoutes } from './fraud/routes';
import { createHttpServer, type HttpOptions } from './http/server';
import { serveOpenApi } from './http/openapi';
import { serveOffice, servePreview } from './http/pages';
import { acceptUploads } from './http/uploads';
import { importRoutes } from './imports/routes';
import { Jobs } from './jobs/jobs';
import { monthRoutes } from './months/routes';
import { peopleRoutes } from './people/routes';
import { punchRoutes } from './punches/routes';
import { recordRoutes } from './records/routes';
import { requestRoutes } from './requests/routes';
import { rosterRoutes } from './roster/routes';
import type { Storage } from './storage';
import { supportRoutes } from './support/routes';
import { terminalReceivers } from './terminals/receivers';
import { terminalRoutes } from './terminals/routes';

const AREAS = [
  accountRoutes,
  companyRoutes,
  peopleRoutes,
  importRoutes,
  recordRoutes,
  rosterRoutes,
  punchRoutes,
  faceRoutes,
  fraudRoutes,
  terminalRoutes,
  requestRoutes,
  monthRoutes,
  boardRoutes,
  supportRoutes,
  fileRoutes,
  eventRoutes,
];

export interface AppOptions extends HttpOptions {
  /** The folder that holds the built `office` and `app` pages. */
  pages?: string;
  /** Also serve the phone preview. */
  preview?: boolean;
}

/** The whole server, not yet listening. Its jobs run once `app.jobs.start()` is called. */
export async function buildApp(
  storage: Storage,
  options: AppOptions = {},
): Promise<FastifyInstance> {
  const { pages, preview } = options;
  const app = createHttpServer(storage, options);
  addFacePool(app);
  app.decorate('jobs', new Jobs(app.services));
  app.addHook('onClose', () => app.jobs.stop());
  app.jobs.every('settle-days', MINUTE, () =>
    settleDays(storage.db, Date.now()),
  );

  await serveOpenApi(app);
  await app.register(async api => {
    await acceptUploads(api);
    for (const routes of AREAS) routes(api);
  });
  await app.register(async scope => terminalReceivers(scope));
  if (pages)
    await app.register(scope => serveOffice(scope, join(pages, 'office')));
  if (pages && preview)
    await app.register(scope => servePreview(scope, join(pages, 'app')));
  return app;
}

/** The terminal receivers alone, for the plain-HTTP port. */
export async function buildTerminalApp(
  storage: Storage,
  options: HttpOptions = {},
): Promise<FastifyInstance> {
  const app = createHttpServer(storage, { ...options, https: undefined });
  await app.register(async scope => terminalReceivers(scope));
  return app;
}
