import { commonRefusals } from '@attendance/contract';
import { MINUTE } from '@attendance/rules';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Refusal } from '../../platform/refusal';

declare module 'fastify' {
  interface FastifyInstance {
    limitUploads(request: FastifyRequest): Promise<void>;
  }
}

export const UPLOADS_PER_MINUTE = 300;

/** Uploads cost disk and face checks, so each person gets only so many on each server. */
export async function acceptUploads(app: FastifyInstance): Promise<void> {
  await app.register(multipart);
  await app.register(rateLimit, { global: false });
  const count = app.createRateLimit({
    max: UPLOADS_PER_MINUTE,
    timeWindow: MINUTE,
    keyGenerator: request => request.caller?.id ?? request.ip,
  });
  app.decorate('limitUploads', async (request: FastifyRequest) => {
    const limit = await count(request);
    if (!limit.isAllowed && limit.isExceeded) {
      throw new Refusal(commonRefusals.too_many_attempts, { minutes: 1 });
    }
  });
}
