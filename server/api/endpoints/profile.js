import { z } from 'zod';
import { passwordForm, profileForm } from '../../../domain/account.js';
import { LANGUAGES } from '../../../domain/language.js';
import { requiredText } from '../../../domain/text.js';
import { queueCode } from '../../accounts/code-queue.js';
import { registerDevice } from '../../accounts/device-tokens.js';
import { changePassword, checkNewPassword } from '../../accounts/passwords.js';
import { findProfile, updateProfile } from '../../accounts/users.js';
import { findPendingRequest } from '../../deletion/requests.js';
import { accountDeleted, rateLimited } from '../../http/errors.js';
import { accepted, choice, flag, text } from '../../http/input.js';
import { requireMailCode, switchMail } from '../../mail/opt-in.js';
import { response, deletionRequest, nothing, profile } from '../shapes/responses.js';

const me = response({ profile, deletion_request: deletionRequest.nullable() });
const deviceForm = { token: requiredText('deviceTokenMissing', 512) };

async function answer(db, { user_id }) {
  const user = await findProfile(db, { id: user_id });
  if (!user) throw accountDeleted();
  return { profile: user, deletion_request: await findPendingRequest(db, user_id) };
}

export function profileEndpoints(app, { db, wakeMail }) {
  app.get('/me', {
    schema: {
      summary: 'Read your profile and any pending deletion request',
      response: { 200: me },
    },
    handler: ({ session }) => answer(db, session),
  });

  app.write('PATCH /me', {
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
    async check({ session, body }) {
      const changes = { ...body, ...accepted(profileForm, body) };
      const codeId = body.mail_updates && (await requireMailCode(db, session.user_id, body));
      return { changes, codeId };
    },
    async write(tx, { session }, { changes, codeId }) {
      await switchMail(tx, session.user_id, changes.mail_updates, codeId);
      await updateProfile(tx, session.user_id, changes);
    },
    answer,
  });

  app.write('POST /me/password', {
    config: { perMinute: 30 },
    schema: {
      summary: 'Change your password, ending your other sessions',
      body: z.object({ current_password: text, password: text }),
      response: { 204: nothing },
    },
    check: ({ session, body }) => checkNewPassword(db, session, accepted(passwordForm, body)),
    write: (tx, { session }, hashes) => changePassword(tx, session, hashes),
  });

  app.post('/me/mail-code', {
    config: { access: 'customer', once: false },
    schema: {
      summary: 'Mail the code that turns e-mail updates on, unless one went in the last minute',
      response: { 202: response({}) },
    },
    async handler({ session }, reply) {
      const queued = await db.transaction((tx) => queueCode(tx, session.user_id, 'mail_updates'));
      if (!queued) throw accountDeleted();
      if (queued.waitMs) throw rateLimited('tooManyCodes', queued.waitMs);
      wakeMail();
      reply.code(202);
      return {};
    },
  });

  app.put('/device-token', {
    config: { once: false },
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
