import { z } from 'zod';
import { catalogueOf } from '../../domain/language.js';
import { message } from '../../domain/rule.js';
import { forgotForm, resetForm } from '../../domain/account.js';
import { response, nothing } from '../http/responses.js';
import { invalid } from '../http/errors.js';
import { accepted, text } from '../http/input.js';
import { issueCode, redeemCode, withdrawCode } from './reset-codes.js';
import { findAccount } from './users.js';

export function resetEndpoints(app, { db, sendMail }) {
  async function mailCode({ id, email }) {
    const issued = await issueCode(db, id);
    if (!issued) return;
    try {
      await sendMail({ to: email, ...catalogueOf('en').mail.reset(issued.code) });
    } catch (error) {
      await withdrawCode(db, issued);
      throw error;
    }
  }

  // Mail goes out after the answer, whose timing would otherwise show who has an account.
  const mailing = new Set();
  function mailCodeLater(account) {
    const sending = mailCode(account)
      .catch((err) => app.log.error({ err, user_id: account.id }, 'reset mail failed'))
      .finally(() => mailing.delete(sending));
    mailing.add(sending);
  }
  app.addHook('onClose', () => Promise.all(mailing));

  app.post('/auth/forgot', {
    config: { access: 'public', perMinute: 10 },
    schema: {
      summary: 'Mail a reset code, if the e-mail has an account',
      body: z.object({ email: text }),
      response: { 202: response({}) },
    },
    async handler(request, reply) {
      const account = await findAccount(db, accepted(forgotForm, request.body));
      if (account) mailCodeLater(account);
      reply.code(202);
      return {};
    },
  });

  app.post('/auth/reset', {
    config: { access: 'public', perMinute: 30 },
    schema: {
      summary: 'Set a new password with a mailed code, ending every session',
      body: z.object({ email: text, code: text, password: text }),
      response: { 204: nothing },
    },
    async handler(request, reply) {
      if (!(await redeemCode(db, accepted(resetForm, request.body)))) {
        throw invalid({ code: message('wrongCode') });
      }
      reply.code(204);
    },
  });
}
