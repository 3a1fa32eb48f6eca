import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { failure } from '../server/api/shapes/responses.js';
import { api } from '../server/api/endpoints/index.js';
import { version } from '../server/version.js';

/** Adds what every route shares, and what its `config.access` says. */
function transform({ schema, route, ...rest }) {
  const { access = 'customer or staff' } = route.config ?? {};
  const whoMay =
    access === 'public' ? { security: [] } : { description: `Needs a ${access} session.` };
  const response = { ...schema.response, default: failure };
  return jsonSchemaTransform({ ...rest, schema: { ...schema, ...whoMay, response } });
}

/** zod emits each named shape twice, as input and as output, and only the outputs are used. */
function transformObject(document) {
  const described = jsonSchemaTransformObject(document);
  const { schemas } = described.components;
  for (const name in schemas) if (name.endsWith('Input')) delete schemas[name];
  // The server takes a missing body as one with no fields.
  for (const { requestBody } of Object.values(described.paths).flatMap(Object.values)) {
    if (requestBody)
      requestBody.required = 'required' in requestBody.content['application/json'].schema;
  }
  return described;
}

const app = Fastify({ exposeHeadRoutes: false });

/** Fastify's options for each call of the API. */
export const routes = [];
app.addHook('onRoute', (route) => routes.push(route));

await app.register(swagger, {
  openapi: {
    openapi: '3.1.0',
    info: { title: 'Seberang', version, description: 'api.md lists the error codes.' },
    components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    security: [{ session: [] }],
  },
  transform,
  transformObject,
});
await app.register(api, {}).ready();

export const OPENAPI_FILE = new URL('../docs/openapi.json', import.meta.url);
export const openApiText = () => `${JSON.stringify(app.swagger(), null, 2)}\n`;
