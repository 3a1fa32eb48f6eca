import { z } from 'zod';
import { uuid } from '../http/input.js';
import { findRepeat, once } from '../requests/once.js';
import { abandoned } from './shapes/responses.js';

const requestId = uuid.optional().describe('Made by the client, and the same for every retry');

export const callName = ({ method, url }) => `${method} ${url}`;

/**
 * Fastify's options for a signed-in write, which then takes a `request_id` and can be settled.
 * Beside Fastify's own, it takes these steps, of which only `write` is needed:
 *
 * - `check(request)` does what is too slow for a transaction, such as hashing.
 * - `write(tx, request, checked)` makes the change, and resolves to a `result`.
 * - `keep(result)` picks the ids that the answer needs, to be stored. Its `httpStatus`, if any,
 *   replaces the first status in `schema.response`.
 * - `answer(db, session, { id, ...kept })` reads the body. `id` is the one in the address.
 * - `after(request, result)` follows the commit, to log it for example.
 *
 * A repeat runs only `answer`.
 */
export function writeRoute(db, { check, write, keep, answer, after, schema, config, ...options }) {
  const [usualStatus] = Object.keys(schema.response);
  return {
    ...options,
    config: { ...config, once: { answer } },
    schema: {
      ...schema,
      body: z.object({ request_id: requestId, ...schema.body?.shape }),
      response: { ...schema.response, 409: schema.response[409]?.or(abandoned) ?? abandoned },
    },
    async handler(request, reply) {
      const { session, params, body } = request;
      const key = {
        user_id: session.user_id,
        request_id: body.request_id,
        call: callName(request.routeOptions),
        target: params.id ?? '',
      };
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
