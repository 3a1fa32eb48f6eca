import { z } from 'zod';
import { signInForm, signUpForm } from '../../../domain/account.js';
import { LANGUAGES } from '../../../domain/language.js';
import { message } from '../../../domain/rule.js';
import { completeSignIn, logIn } from '../../accounts/login.js';
import { hashSecret } from '../../accounts/secrets.js';
import { endSession } from '../../accounts/sessions.js';
import { createUser } from '../../accounts/users.js';
import { invalid } from '../../http/errors.js';
import { accepted, choice, text } from '../../http/input.js';
import { addressOf } from '../../http/limits.js';
import { logSignIn } from '../logging.js';
import { nothing, signedIn } from '../shapes/responses.js';

export function authEndpoints(app, { db }) {
  app.post('/auth/signup', {
    config: { access: 'public', perMinute: 30 },
    schema: {
      summary: 'Create a customer account and sign in',
      body: z.object({
        email: text,
        password: text,
        full_name: text,
        phone: text,
        language: choice(LANGUAGES).optional(),
      }),
      response: { 201: signedIn },
    },
    async handler(request, reply) {
      const { password, ...details } = accepted(signUpForm, request.body);
      const { language } = request.body;
      const password_hash = await hashSecret(password);
      reply.code(201);
      return db.transaction(async (tx) => {
        const user = await createUser(tx, {
          ...details,
          language,
          password_hash,
          role: 'customer',
        });
        if (!user) throw invalid({ email: message('emailTaken') });
        return completeSignIn(tx, user, addressOf(request));
      });
    },
  });

  app.post('/auth/login', {
    config: { access: 'public', perMinute: 120 },
    schema: {
      summary: 'Sign in',
      body: z.object({ email: text, password: text }),
      response: { 200: signedIn },
    },
    async handler(request) {
      const session = await logIn(db, accepted(signInForm, request.body), addressOf(request));
      logSignIn(request, session.profile);
      return session;
    },
  });

  app.post('/auth/logout', {
    config: { once: false },
    schema: { summary: 'End this session and drop its device token', response: { 204: nothing } },
    async handler(request, reply) {
      await endSession(db, request.session);
      reply.code(204);
    },
  });
}
