import { z } from 'zod';
import { forgotForm, resetForm } from '../../../domain/account.js';
import { queueCode } from '../../accounts/code-queue.js';
import { refuseIfBusy } from '../../accounts/hash-queue.js';
import { resetPassword } from '../../accounts/passwords.js';
import { findAccount } from '../../accounts/users.js';
import { accepted, flag, text } from '../../http/input.js';
import { addressOf } from '../../http/limits.js';
import { logSignIn } from '../logging.js';
import { response, nothing, signedIn } from '../shapes/responses.js';

export function resetEndpoints(app, { db, wakeMail }) {
  const queueing = new Set();
  app.addHook('onClose', () => Promise.all(queueing));

  function queueInBackground(user_id) {
    const done = db
      .transaction((tx) => queueCode(tx, user_id, 'reset'))
      .then(wakeMail, (err) => app.log.error({ err, user_id }, 'reset mail not queued'))
      .finally(() => queueing.delete(done));
    queueing.add(done);
  }

  app.post('/auth/forgot', {
    config: { access: 'public', perMinute: 10 },
    schema: {
      summary: 'Mail a reset code, if the e-mail has an account',
      body: z.object({ email: text }),
      response: { 202: response({}) },
    },
    async handler(request, reply) {
      const account = await findAccount(db, accepted(forgotForm, request.body));
      // Each code costs a hash. With or without an account, or the 503 would show which.
      refuseIfBusy();
      // Not awaited, or the answer's timing would show who has an account.
      if (account) queueInBackground(account.id);
      reply.code(202);
      return {};
    },
  });

  app.post('/auth/reset', {
    config: { access: 'public', perMinute: 30 },
    schema: {
      summary: 'Set a new password with a mailed code, ending every session',
      body: z.object({
        email: text,
        code: text,
        password: text,
        sign_in: flag.optional().describe('Start a new session, and answer 200'),
      }),
      response: { 200: signedIn, 204: nothing },
    },
    async handler(request, reply) {
      const address = request.body.sign_in ? addressOf(request) : undefined;
      const session = await resetPassword(db, accepted(resetForm, request.body), address);
      if (session) logSignIn(request, session.profile);
      reply.code(session ? 200 : 204);
      return session;
    },
  });
}
