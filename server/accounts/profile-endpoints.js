import { z } from 'zod';
import { profileForm } from '../../domain/account.js';
import { requiredText } from '../../domain/text.js';
import { findPendingRequest } from '../deletion/requests.js';
import { response, deletionRequest, nothing, profile } from '../http/responses.js';
import { unauthenticated } from '../http/errors.js';
import { accepted, choice, text } from '../http/input.js';
import { registerDevice } from './device-tokens.js';
import { findProfile, updateProfile } from './users.js';

const me = response({ profile, deletion_request: deletionRequest.nullable() });
const deviceForm = { token: requiredText('deviceTokenMissing', 512) };

export function profileEndpoints(app, { db }) {
  async function describe(user) {
    if (!user) throw unauthenticated();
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
      summary: 'Change your name or mobile number',
      body: z.object({ full_name: text.optional(), phone: text.optional() }),
      response: { 200: me },
    },
    async handler({ session, body }) {
      const { full_name = null, phone = null } = accepted(profileForm, body);
      return describe(await updateProfile(db, { id: session.user_id, full_name, phone }));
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
