import { z } from 'zod';
import { passwordForm } from '../../../domain/account.js';
import { LANGUAGES } from '../../../domain/language.js';
import { requiredText } from '../../../domain/text.js';
import { findPendingRequest } from '../../deletion/requests.js';
import { response, deletionRequest, nothing, profile } from '../shapes/responses.js';
import { accountDeleted, rateLimited } from '../../http/errors.js';
import { accepted, choice, flag, text } from '../../http/input.js';
import { codeMailer } from '../../mail/codes.js';
import { registerDevice } from '../../accounts/device-tokens.js';
import { changePassword } from '../../accounts/passwords.js';
import { changeProfile } from '../../accounts/profile.js';
import { findProfile } from '../../accounts/users.js';

const me = response({ profile, deletion_request: deletionRequest.nullable() });
const deviceForm = { token: requiredText('deviceTokenMissing', 512) };

export function profileEndpoints(app, services) {
  const { db } = services;
  const mailCode = codeMailer(app, services);

  async function describe(user) {
    if (!user) throw accountDeleted();
    return { profile: user, deletion_request: await findPendingRequest(db, user.id) };
  }

  app.get('/me', {
    schema: {
      summary: 'Read your profile and any pending deletion request',
      response: { 200: me },
    },
    handler: async ({ session }) => describe(await findProfile(db, { id: session.user_id })),
  });

  app.patch('/me', {
    schema: {
      summary: 'Change your name, mobile number, language or e-mail updates',
      body: z.object({
        full_name: text.optional(),
        phone: text.optional(),
        language: choice(LANGUAGES).optional(),
        mail_updates: flag.optional(),
        code: text.optional().describe('From POST /me/mail-code, to turn mail_updates on'),
      }),
      response: { 200: me },
    },
    async handler({ session, body }) {
      return describe(await changeProfile(db, session.user_id, body));
    },
  });

  app.post('/me/password', {
    config: { perMinute: 30 },
    schema: {
      summary: 'Change your password, ending your other sessions',
      body: z.object({ current_password: text, password: text }),
      response: { 204: nothing },
    },
    async handler({ session, body }, reply) {
      await changePassword(db, session, accepted(passwordForm, body));
      reply.code(204);
    },
  });

  app.post('/me/mail-code', {
    config: { access: 'customer' },
    schema: {
      summary: 'Mail the code that turns e-mail updates on, unless one went in the last minute',
      response: { 202: response({}) },
    },
    async handler({ session }, reply) {
      const user = await findProfile(db, { id: session.user_id });
      if (!user) throw accountDeleted();
      const { waitMs } = await mailCode(user, 'mail_updates');
      if (waitMs) throw rateLimited('tooManyCodes', waitMs);
      reply.code(202);
      return {};
    },
  });

  app.put('/device-token', {
    schema: {
      summary: 'Register this device for notifications',
      body: z.object({ token: text, platform: choice(['ios', 'android', 'web']) }),
      response: { 204: nothing },
    },
    async handler({ session, body }, reply) {
      await registerDevice(db, session, { ...body, ...accepted(deviceForm, body) });
      reply.code(204);
    },
  });
}
