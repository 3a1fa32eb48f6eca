import { z } from 'zod';
import { idParams } from '../../http/input.js';
import { settle } from '../../requests/once.js';
import { response } from '../shapes/responses.js';

export function requestEndpoints(app, { db }) {
  async function answerNow(session, { call, target, ids }) {
    try {
      return await app.answers.get(call)?.(db, session, { id: target, ...ids });
    } catch (error) {
      if (error.code !== 'not_found') throw error;
    }
  }

  app.post('/requests/:id/settle', {
    config: { once: false },
    schema: {
      summary: 'Find out whether a request_id was saved; if not, it never will be',
      params: idParams,
      response: {
        200: z.union([
          response({
            done: z.literal(true),
            answer: z.looseObject({}).nullable().describe("The write's answer, as of now"),
          }),
          response({ done: z.literal(false) }),
        ]),
      },
    },
    async handler({ session, params }) {
      const made = await settle(db, { user_id: session.user_id, request_id: params.id });
      if (!made) return { done: false };
      return { done: true, answer: (await answerNow(session, made)) ?? null };
    },
  });
}
