import { RefusalBody, endpoints, type Endpoint } from '@attendance/contract';
import swagger from '@fastify/swagger';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import product from '../../../../../package.json' with { type: 'json' };
import { route } from './route';

const calls = endpoints({
  openApi: {
    method: 'GET',
    path: '/openapi.json',
    summary: 'This document',
    access: 'public',
    download: true,
  },
});

function bodyOf({ body, upload }: Endpoint): z.ZodType | undefined {
  if (!upload || upload.jsonField) return body;
  return z.object({
    ...(body instanceof z.ZodObject ? body.shape : {}),
    ...Object.fromEntries(
      Object.keys(upload.files).map(name => [name, z.file()]),
    ),
  });
}

function schemaOf(endpoint: Endpoint): FastifySchema {
  const { upload, response, access } = endpoint;
  const status = endpoint.creates
    ? 201
    : response || endpoint.download
      ? 200
      : 204;
  const schema = {
    summary: endpoint.summary,
    'x-access': access,
    security: access === 'public' ? [] : [{ bearer: [] }],
    consumes: upload && !upload.jsonField ? ['multipart/form-data'] : undefined,
    params: endpoint.params,
    querystring: endpoint.query,
    body: bodyOf(endpoint),
    response: { [status]: response ?? z.unknown(), '4xx': RefusalBody },
  };
  return Object.fromEntries(
    Object.entries(schema).filter(([, value]) => value),
  );
}

/** Must come before the routes that it describes. */
export async function serveOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Attendance HRIS', version: product.version },
      components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform(input) {
      const endpoint = input.route.config?.endpoint;
      return endpoint
        ? jsonSchemaTransform({ ...input, schema: schemaOf(endpoint) })
        : { url: input.url, schema: { hide: true } };
    },
  });
  route(app, calls.openApi, async () => app.swagger());
}
