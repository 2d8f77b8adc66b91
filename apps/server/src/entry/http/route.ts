import type { Endpoint, Parsed, ResponseOf } from '@attendance/contract';
import type { Instant, Language } from '@attendance/rules';
import contentDisposition from 'content-disposition';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Readable } from 'node:stream';
import {
  authorise,
  type Caller,
  type PayrollCaller,
} from '../../organisation/accounts/callers';
import type { Services } from '../../platform/services';
import { languageOf } from './errors';
import { parseInput, readUpload } from './input';
import type { UploadedFile } from '../../platform/uploads';
import { untilStartedTasksEnd } from '../../platform/tasks/tasks';
import { applyDueChanges } from '../../workflows/people/standing';

declare module 'fastify' {
  interface FastifyInstance {
    services: Services;
  }
  interface FastifyRequest {
    caller: Caller | PayrollCaller | undefined;
  }
  interface FastifyContextConfig {
    endpoint?: Endpoint;
  }
}

export interface Call<E extends Endpoint> {
  caller: E['access'] extends 'public'
    ? undefined
    : E['access'] extends 'payroll'
      ? PayrollCaller
      : Caller;
  params: Parsed<E, 'params'>;
  query: Parsed<E, 'query'>;
  body: Parsed<E, 'body'>;
  files: E extends { upload: { files: infer Fields } }
    ? Record<keyof Fields, UploadedFile[]>
    : undefined;
  /** When the call had arrived whole. */
  now: Instant;
  language: Language;
  request: FastifyRequest;
  reply: FastifyReply;
}

type Answer<E> = E extends { download: true } ? unknown : ResponseOf<E>;

/** Serves one call of the contract: it authorises, then parses, then asks `handler`. */
export function route<E extends Endpoint>(
  app: FastifyInstance,
  endpoint: E,
  handler: (call: Call<E>) => Promise<Answer<E>>,
): void {
  const { method, path, access, upload, params, query, body } = endpoint;
  const answers = endpoint.response ?? endpoint.download;
  const mayStartTasks =
    method !== 'GET' && (access === 'hr' || access === 'approver');
  app.route({
    method,
    url: path,
    config: { endpoint },
    // Before the body is read, so that a stranger's upload costs nothing.
    async onRequest(request, reply) {
      void reply.headers({
        'cache-control': 'no-store',
        'x-content-type-options': 'nosniff',
      });
      request.caller = await authorise(
        app.services.db,
        request,
        access,
        applyDueChanges,
      );
    },
    async handler(request, reply) {
      if (upload && request.isMultipart()) await app.limitUploads(request);
      const sent = upload ? await readUpload(request, upload) : undefined;
      void reply.code(endpoint.creates ? 201 : answers ? 200 : 204);
      const began = performance.now();
      const answer = await handler({
        caller: request.caller,
        params: params && parseInput(params, request.params),
        query: query && parseInput(query, request.query),
        body: body && parseInput(body, (sent ?? request).body ?? {}),
        files: sent?.files,
        now: Date.now(),
        language: languageOf(request),
        request,
        reply,
      } as Call<E>);
      if (mayStartTasks && request.caller)
        await untilStartedTasksEnd(request.caller.companyId, began);
      return answers ? answer : reply.send();
    },
  });
}

/** The answer of a `download` call. A browser saves it and never runs it. */
export function download(
  reply: FastifyReply,
  file: { name: string; mime: string; content: Buffer | string | Readable },
): FastifyReply {
  return reply
    .type(file.mime)
    .header('content-disposition', contentDisposition(file.name))
    .header('content-security-policy', "default-src 'none'; sandbox")
    .send(file.content);
}
