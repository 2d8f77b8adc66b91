import type { FastifyInstance } from 'fastify';

export function terminalReceivers(_app: FastifyInstance): void {}
