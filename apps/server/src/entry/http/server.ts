import { commonRefusals } from '@attendance/contract';
import { MINUTE } from '@attendance/rules';
import fastify, {
  LogController,
  type FastifyInstance,
  type FastifyServerOptions,
} from 'fastify';
import type { Storage } from '../../platform/storage';
import { sendError } from './errors';
import { Refusal } from '../../platform/refusal';
import type { NightlyBackups } from '../../platform/services';

const MAX_JSON_BYTES = 1024 * 1024;

export interface HttpOptions {
  logger?: FastifyServerOptions['logger'];
  /** Addresses or ranges whose `X-Forwarded-*` headers are believed. */
  trustProxy?: string[];
  https?: { cert: Buffer; key: Buffer };
  /** The plain-HTTP port that serves terminals alone. */
  terminalPort?: number;
  nightlyBackups?: NightlyBackups;
}

/** Fastify with the limits and the refusals that both ports share. */
export function createHttpServer(
  storage: Storage,
  options: HttpOptions,
): FastifyInstance {
  const settings: FastifyServerOptions = {
    logger: options.logger ?? false,
    // Addresses hold terminals' secrets, and a line per punch would slow the rush.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: options.trustProxy ?? false,
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: 3 * MINUTE,
    frameworkErrors: sendError,
    ...(options.https && { https: options.https }),
  };
  const app = fastify(settings);
  app.decorate('services', {
    ...storage,
    log: app.log,
    terminalPort: options.terminalPort,
    nightlyBackups: options.nightlyBackups,
  });
  app.decorateRequest('caller', undefined);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(async () => {
    throw new Refusal(commonRefusals.not_found);
  });

  // Many clients name JSON on a call that has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => {
      void parseJson(request, text || '{}', done);
    },
  );
  return app;
}
