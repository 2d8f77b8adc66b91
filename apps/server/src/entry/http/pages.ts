import helmet from '@fastify/helmet';
import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

/** Serves the back office under a policy that lets nothing but its own files run. */
export async function serveOffice(
  app: FastifyInstance,
  folder: string,
): Promise<void> {
  await app.register(helmet, {
    enableCSPNonces: true,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'"],
        styleSrc: ["'self'"],
        styleSrcAttr: ["'unsafe-inline'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: { includeSubDomains: false },
  });
  await app.register(serveStatic, {
    root: join(folder, 'assets'),
    prefix: '/office/assets/',
    immutable: true,
    maxAge: '365d',
    suppressWarning: true,
  });
  for (const path of ['/', '/office']) {
    app.get(path, (_request, reply) => reply.redirect('/office/'));
  }
  app.get('/office/*', async (_request, reply) => {
    const page = await readFile(join(folder, 'index.html'), 'utf8');
    return reply
      .type('text/html; charset=utf-8')
      .header('cache-control', 'no-store')
      .send(page.replaceAll('__CSP_NONCE__', reply.cspNonce.style));
  });
}

/** Serves the phone preview. Only the demo does, since a browser's location is trivial to fake. */
export async function servePreview(
  app: FastifyInstance,
  folder: string,
): Promise<void> {
  await app.register(serveStatic, {
    root: folder,
    prefix: '/app',
    redirect: true,
    suppressWarning: true,
  });
}
