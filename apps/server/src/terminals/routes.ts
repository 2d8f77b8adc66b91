import type { FastifyInstance } from 'fastify';

export function terminalRoutes(_app: FastifyInstance): void {}
