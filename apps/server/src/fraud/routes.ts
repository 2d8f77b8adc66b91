import type { FastifyInstance } from 'fastify';

export function fraudRoutes(_app: FastifyInstance): void {}
