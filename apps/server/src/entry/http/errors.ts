import { commonRefusals } from '@attendance/contract';
import type { Language } from '@attendance/rules';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal, invalid, tooLarge } from '../../platform/refusal';
import { loggable } from '../../platform/logging';

export function languageOf(request: FastifyRequest): Language {
  return /^\s*id\b/i.test(request.headers['accept-language'] ?? '')
    ? 'id'
    : 'en';
}

export function sizeInWords(bytes: number): string {
  const kilobytes = Math.round(bytes / 1024);
  return kilobytes < 1024
    ? `${kilobytes} kB`
    : `${Math.round(kilobytes / 1024)} MB`;
}

function toRefusal(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  const status = error.statusCode ?? 500;
  if (status === 413)
    return tooLarge(sizeInWords(request.routeOptions.bodyLimit));
  if (status === 403 || status === 404)
    return new Refusal(commonRefusals.not_found);
  if (status < 500) {
    return invalid('', [
      `The request could not be read: ${error.message}`,
      `Permintaan tidak dapat dibaca: ${error.message}`,
    ]);
  }
  request.log.error(
    { ...loggable(error), route: request.routeOptions.url },
    'A call failed',
  );
  return new Refusal(commonRefusals.unavailable);
}

export function sendError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = toRefusal(error, request);
  void reply
    .code(refusal.kind.status)
    .type('application/json; charset=utf-8')
    .send(refusal.bodyIn(languageOf(request)));
}
