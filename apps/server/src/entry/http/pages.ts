import helmet from '@fastify/helmet';
import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { readFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';

/** The company's own Android build, which it puts in the data folder. */
const APK = 'hadir.apk';

/** Serves a built page at `/name/`, under a policy that lets nothing but its own files run. */
export async function servePage(
  app: FastifyInstance,
  name: string,
  folder: string,
  allowed: Record<string, string[]> = {},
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
        ...allowed,
      },
    },
    strictTransportSecurity: { includeSubDomains: false },
  });
  await app.register(serveStatic, {
    root: join(folder, 'assets'),
    prefix: `/${name}/assets/`,
    immutable: true,
    maxAge: '365d',
    suppressWarning: true,
  });
  app.get(`/${name}`, (_request, reply) => reply.redirect(`/${name}/`));
  app.get(`/${name}/*`, async (_request, reply) => {
    const page = await readFile(join(folder, 'index.html'), 'utf8');
    return reply
      .type('text/html; charset=utf-8')
      .header('cache-control', 'no-store')
      .send(page.replaceAll('__CSP_NONCE__', reply.cspNonce.style));
  });
}

export async function serveOffice(
  app: FastifyInstance,
  folder: string,
): Promise<void> {
  await servePage(app, 'office', folder);
  app.get('/', (_request, reply) => reply.redirect('/office/'));
}

/** Serves the phone's screens without clocking, and the company's APK if `data` holds one. */
export async function serveSelfService(
  app: FastifyInstance,
  folder: string,
  data: string | undefined,
): Promise<void> {
  await servePage(app, 'me', folder, {
    // react-native-web writes a style sheet, and an attached PDF shows from memory.
    styleSrcElem: ["'self'", "'unsafe-inline'"],
    frameSrc: ['blob:'],
    objectSrc: ['blob:'],
  });
  app.get(`/me/${APK}`, (_request, reply) =>
    data
      ? reply.sendFile(APK, resolve(data), { maxAge: 0, immutable: false })
      : reply.callNotFound(),
  );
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
