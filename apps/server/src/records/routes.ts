import type { FastifyInstance } from 'fastify';

export function recordRoutes(_app: FastifyInstance): void {}
