import type { FastifyInstance } from 'fastify';

export function requestRoutes(_app: FastifyInstance): void {}
