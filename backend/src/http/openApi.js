// Loaded when the document is first asked for, since these libraries would be a tenth of the server's start.
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

const openapi = {
  openapi: '3.1.0',
  info: { title: 'Tenant Housing', version: '1' },
  components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
};

/** The plugin learns of routes as they are added, so it gets an `app` of its own, which serves nobody. */
export async function describeApi(app, routes) {
  await app.register(swagger, { openapi, transform: jsonSchemaTransform });
  for (const route of routes) app.route(route);
  await app.ready();
  return app.swagger();
}
