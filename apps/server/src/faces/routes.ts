import type { FastifyInstance } from 'fastify';

export function faceRoutes(_app: FastifyInstance): void {}
