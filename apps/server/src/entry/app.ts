import type { FastifyInstance } from 'fastify';
import { join } from 'node:path';
import { accountRoutes } from './routes/accounts';
import { boardRoutes } from './routes/board';
import { companyRoutes } from './routes/company';
import { eventRoutes } from './routes/events';
import { addFacePool, faceRoutes } from './routes/faces';
import { fileRoutes } from './routes/files';
import { fraudRoutes } from './routes/fraud';
import { createHttpServer, type HttpOptions } from './http/server';
import { serveOpenApi } from './http/openapi';
import {
  serveOffice,
  servePreview,
  serveSelfService,
  servePage,
} from './http/pages';
import { acceptUploads } from './http/uploads';
import { importRoutes } from './routes/imports';
import { Jobs } from '../platform/jobs/jobs';
import { monthRoutes } from './routes/months';
import { peopleRoutes } from './routes/people';
import { punchRoutes } from './routes/punches';
import { recordRoutes } from './routes/records';
import { requestRoutes } from './routes/requests';
import { rosterRoutes } from './routes/roster';
import type { Storage } from '../platform/storage';
import { supportRoutes } from './routes/support';
import { terminalReceivers } from './routes/receivers';
import { terminalRoutes } from './routes/terminals';
import { kioskRoutes } from './routes/kiosk';
import { jobsOf } from './jobs';
import { dayRoutes } from './routes/days';
import { operationRoutes } from './routes/operations';

declare module 'fastify' {
  interface FastifyInstance {
    jobs: Jobs;
  }
}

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
  kioskRoutes,
  requestRoutes,
  dayRoutes,
  monthRoutes,
  boardRoutes,
  supportRoutes,
  fileRoutes,
  eventRoutes,
  operationRoutes,
];

export interface AppOptions extends HttpOptions {
  /** The folder that holds the built pages. */
  pages?: string;
  /** The data folder, where the company may put its APK. */
  data?: string;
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
  app.jobs.add(jobsOf(app.services, app.faces));

  await serveOpenApi(app);
  await app.register(async api => {
    await acceptUploads(api);
    for (const routes of AREAS) routes(api);
  });
  await app.register(async scope => terminalReceivers(scope));
  if (!pages) return app;
  await app.register(scope => serveOffice(scope, join(pages, 'office')));
  await app.register(scope =>
    serveSelfService(scope, join(pages, 'me'), options.data),
  );
  await app.register(scope => servePage(scope, 'kiosk', join(pages, 'kiosk')));
  if (preview)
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
