import { terminalRefusals } from '@attendance/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal, orNotFound } from '../../platform/refusal';
import {
  recognise,
  recogniseSerial,
  secretKey,
  type Contact,
} from '../../features/terminals/contact';
import { ICLOCK_PATHS, answerIclock } from './iclock';
import { receive, receiveLines } from '../../features/terminals/pushes';
import { readFingerspot } from '../../features/terminals/readers/fingerspot';
import { itemsOf, readGeneric } from '../../features/terminals/readers/generic';
import { readHikvision } from '../../features/terminals/readers/hikvision';

declare module 'fastify' {
  interface FastifyRequest {
    contact: Contact | undefined;
  }
}

export const MAX_PUSH_BYTES = 4 * 1024 * 1024;

type Request = FastifyRequest<{
  Body: Buffer | undefined;
  Querystring: Record<string, unknown>;
  Params: { secret?: string };
}>;

const bodyOf = (request: Request): Buffer => request.body ?? Buffer.alloc(0);

/** Route options that let only a registered terminal through, before its body is read. */
function onlyFor(
  identify: (
    request: Request,
    reply: FastifyReply,
  ) => Promise<Contact | undefined>,
) {
  return {
    bodyLimit: MAX_PUSH_BYTES,
    async onRequest(request: Request, reply: FastifyReply) {
      // Firmware sends any content type, or a malformed one.
      delete request.headers['content-type'];
      void reply.header('cache-control', 'no-store');
      request.contact = await identify(request, reply);
      if (!request.contact)
        return reply.code(403).type('text/plain').send('Unknown terminal');
    },
  };
}

/** Where terminals call. Each handler answers only after what it was sent is committed. */
export function terminalReceivers(app: FastifyInstance): void {
  const { db } = app.services;
  app.decorateRequest('contact', undefined);
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_, body, done) =>
    done(null, body),
  );

  const zkteco = onlyFor(({ query, ip }) =>
    recogniseSerial(db, 'zkteco', query.SN, ip),
  );
  for (const path of ICLOCK_PATHS) {
    for (const url of [`/iclock/${path}`, `/iclock/${path}.aspx`]) {
      app.route({
        ...zkteco,
        method: ['GET', 'POST'],
        url,
        async handler(request: Request, reply) {
          const call = {
            path,
            posted: request.method === 'POST',
            query: request.query,
            body: bodyOf(request),
          };
          const answer = await answerIclock(
            db,
            orNotFound(request.contact),
            call,
          );
          return reply.type('text/plain').send(answer);
        },
      });
    }
  }

  // Fingerspot's firmware posts to a path of its own choosing, and is known by its headers.
  const fingerspot = onlyFor(({ headers, ip }, reply) => {
    orNotFound(headers.request_code);
    void reply.header('response_code', 'ERROR');
    return recogniseSerial(db, 'fingerspot', headers.dev_id, ip);
  });
  app.post('/*', fingerspot, async (request: Request, reply) => {
    const contact = orNotFound(request.contact);
    const { request_code: code, trans_id: transaction } = request.headers;
    await receive(
      db,
      contact,
      readFingerspot(String(code), bodyOf(request), contact.zone),
    );
    if (transaction !== undefined) void reply.header('trans_id', transaction);
    // To a poll, OK would announce a command, and none is ever sent.
    const answer = code === 'receive_cmd' ? 'ERROR_NO_CMD' : 'OK';
    return reply.header('response_code', answer).send();
  });

  const bySecret = onlyFor(async ({ params: { secret = '' }, ip }) =>
    /^[\w-]+$/.test(secret) ? recognise(db, secretKey(secret), ip) : undefined,
  );
  app.post('/push/:secret', bySecret, async (request: Request, reply) => {
    const contact = orNotFound(request.contact);
    if (contact.terminal.kind === 'hikvision') {
      await receive(db, contact, readHikvision(bodyOf(request), contact.zone));
      return reply.type('text/plain').send('OK');
    }
    const items = itemsOf(bodyOf(request));
    if (!items) throw new Refusal(terminalRefusals.bad_push);
    return receiveLines(db, contact, items, readGeneric);
  });
}
