import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import { Refusal } from '../errors.js';

export const WEB_BUILD = fileURLToPath(new URL('../../../frontend/dist/', import.meta.url));

const HAS_HASH_IN_NAME = /[.-][0-9a-f]{16,}[.@]/;

const contentSecurityPolicy = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    scriptSrc: ["'self'"],
    // React Native for Web writes its styles at run time.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'blob:', 'data:'],
    connectSrc: ["'self'", 'blob:', 'data:'],
    mediaSrc: ['blob:'],
    fontSrc: ["'self'"],
    manifestSrc: ["'self'"],
    workerSrc: ["'self'"],
    baseUri: ["'none'"],
    formAction: ["'none'"],
    frameAncestors: ["'none'"],
  },
};

/** Serves the web build under /app/. An address that is no file is one of the app's screens. */
export async function webApp(app) {
  await app.register(helmet, { contentSecurityPolicy, hsts: false });
  if (existsSync(WEB_BUILD)) {
    await app.register(staticFiles, {
      root: WEB_BUILD,
      preCompressed: true,
      cacheControl: false,
    });
  }

  app.addHook('onSend', async (request, reply) => {
    const isVersioned = reply.statusCode < 400 && HAS_HASH_IN_NAME.test(request.url.split('?')[0]);
    reply.header('cache-control', isVersioned ? 'public, max-age=31536000, immutable' : 'no-cache');
    if (request.url === '/app/service-worker.js') reply.header('service-worker-allowed', '/');
  });

  app.setNotFoundHandler((request, reply) => {
    const isScreen = request.method === 'GET' && !/\.\w+$/.test(request.url.split('?')[0]);
    if (!isScreen || !existsSync(`${WEB_BUILD}index.html`)) throw new Refusal('not_found');
    return reply.code(200).sendFile('index.html');
  });
}
