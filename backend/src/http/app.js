import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import { checkInput } from '@tenant-housing/common/rules/inputs/problems';
import { LIMITS } from '@tenant-housing/common/rules/limits';
import Fastify from 'fastify';
import { Refusal } from '../errors.js';
import { loadFolder } from '../loadFolder.js';
import { replyWithError } from './errorReplies.js';
import { webApp } from './webApp.js';

// A database error's other fields can quote a whole row, door code included.
const loggedError = ({ name, code, message, stack }) => ({ type: name, code, message, stack });

const MOST_PROBLEMS_NAMED = 100;

const validatorCompiler =
  ({ schema, httpPart }) =>
  (input) => {
    const { value, fields } = checkInput(schema, input ?? {});
    if (!fields) return { value };
    if (httpPart === 'params') return { error: new Refusal('not_found') };
    const named = Object.fromEntries(Object.entries(fields).slice(0, MOST_PROBLEMS_NAMED));
    return { error: new Refusal('invalid_input', undefined, named) };
  };

// Each endpoint builds its reply by its schema.
const serializerCompiler = () => JSON.stringify;

// Given these from the start, Fastify does not load compilers of its own.
const schemaController = {
  compilersFactory: { buildValidator: () => validatorCompiler, buildSerializer: () => serializerCompiler },
};

export async function buildApp(runtime, { logStream }) {
  const app = Fastify({
    logger: { level: 'warn', stream: logStream, serializers: { err: loggedError } },
    bodyLimit: LIMITS.jsonBytes,
    requestTimeout: 5 * 60_000,
    trustProxy: runtime.settings.trustProxy,
    frameworkErrors: replyWithError,
    schemaController,
  });
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler((request, reply) => replyWithError(new Refusal('not_found'), request, reply));
  app.decorateRequest('user', null);
  app.addHook('onRequest', (request, reply, done) => {
    reply.headers({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
      'x-server-time': runtime.clock().toISOString(),
    });
    done();
  });

  await app.register(multipart);
  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: () => new Refusal('too_many_requests'),
  });

  const endpoints = (await loadFolder(new URL('../routes/', import.meta.url))).flat();
  const routes = () => endpoints.map((endpoint) => endpoint(runtime));
  for (const route of routes()) app.route(route);

  let description;
  const describe = async () =>
    (await import('./openApi.js')).describeApi(Fastify({ schemaController }), routes());
  app.get('/openapi.json', () => (description ??= describe()));
  for (const url of ['/', '/app']) app.get(url, (request, reply) => reply.redirect('/app/'));
  await app.register(webApp, { prefix: '/app' });
  return app;
}
