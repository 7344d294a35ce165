// Loaded when the document is first asked for, since these libraries would be a tenth of the server's start.
import { STATUS_CODES } from 'node:http';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { errorReply } from './errorReplies.js';

const openapi = {
  openapi: '3.1.0',
  info: { title: 'Tenant Housing', version: '1' },
  components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
};

/** `GET /stays/:id/move-out` is `getStaysByIdMoveOut`, so the name lasts as long as the address. */
const operationIdOf = ({ method, url }) =>
  method.toLowerCase() + url.replaceAll(':', 'by-').replace(/\W+(\w)/g, (_, letter) => letter.toUpperCase());

function errorStatusesOf({ method, config, schema: { security, params, querystring } }) {
  const hasBody = method !== 'GET';
  const needsSession = security.length > 0;
  const isPossible = {
    400: hasBody || querystring || params,
    401: needsSession,
    // Reading a record as the wrong role is answered like reading one that does not exist.
    403: hasBody || (config.roles && !params),
    404: params || (needsSession && (hasBody || querystring)),
    409: needsSession && hasBody,
    413: hasBody,
    429: config.rateLimit,
    500: true,
    503: true,
  };
  return Object.keys(isPossible).filter((status) => isPossible[status]);
}

function transform(given) {
  const { schema, url } = jsonSchemaTransform(given);
  for (const status of [...errorStatusesOf(given.route), 'default'])
    schema.response[status] = { description: STATUS_CODES[status] ?? 'Any other refusal', $ref: 'Refusal#' };
  return { url, schema: { ...schema, operationId: operationIdOf(given.route) } };
}

/** The plugin learns of routes as they are added, so it gets an `app` of its own, which never listens. */
export async function describeApi(app, routes) {
  await app.register(swagger, { openapi, transform, refResolver: { buildLocalReference: ({ $id }) => $id } });
  app.addSchema({ $id: 'Refusal', ...z.toJSONSchema(errorReply) });
  for (const route of routes) app.route(route);
  await app.ready();
  return app.swagger();
}
