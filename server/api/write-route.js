import { z } from 'zod';
import { uuid } from '../http/input.js';
import { findRepeat, once } from '../requests/once.js';
import { abandoned } from './shapes/responses.js';

const requestId = uuid.optional().describe('Made by the client, and the same for every retry');

/**
 * Adds `app.write('POST /path', options)`, which declares a signed-in write that takes a
 * `request_id` and can be settled. Beside Fastify's options it takes these steps; only `write` is needed:
 *
 * - `check(request)` does what is too slow for a transaction, such as hashing.
 * - `write(tx, request, checked)` makes the change, and resolves to a `result`.
 * - `keep(result)` picks the ids that the answer needs, to be stored. Its `httpStatus`, if any,
 *   replaces the first status in `schema.response`.
 * - `answer(db, session, { id, ...kept })` reads the body. `id` is the one in the address.
 * - `after(request, result)` follows the commit, to log it for example.
 *
 * A repeat runs only `answer`, which `app.answers` holds by the name of the call.
 */
export function allowWrites(app, { db }) {
  app.decorate('answers', new Map());
  app.decorate('write', (call, options) => {
    app.answers.set(call, options.answer);
    app.route(writeRoute(db, call, options));
  });
}

function writeRoute(db, call, { check, write, keep, answer, after, schema, config, ...options }) {
  const [method, url] = call.split(' ');
  const [usualStatus] = Object.keys(schema.response);
  return {
    ...options,
    method,
    url,
    config: { ...config, once: true },
    schema: {
      ...schema,
      body: z.object({ request_id: requestId, ...schema.body?.shape }),
      response: { ...schema.response, 409: schema.response[409]?.or(abandoned) ?? abandoned },
    },
    async handler(request, reply) {
      const { session, params, body } = request;
      const { request_id } = body;
      const key = { user_id: session.user_id, request_id, call, target: params.id ?? '' };
      const checked = check && !(await findRepeat(db, key)) && (await check(request));
      let afterCommit;
      const { httpStatus, sent } = await db.transaction(async (tx) => {
        const kept = await once(tx, key, async () => {
          const result = await write(tx, request, checked);
          afterCommit = () => after?.(request, result);
          return keep?.(result) ?? {};
        });
        return { ...kept, sent: await answer?.(tx, session, { ...params, ...kept }) };
      });
      await afterCommit?.();
      reply.code(httpStatus ?? Number(usualStatus));
      return sent;
    },
  };
}
