import { z } from 'zod';
import { authRoutes } from '../accounts/auth-routes.js';
import { profileRoutes } from '../accounts/profile-routes.js';
import { resetRoutes } from '../accounts/reset-routes.js';
import { bookingRoutes } from '../bookings/routes.js';
import { query } from '../db/query.js';
import { deletionRoutes } from '../deletion/routes.js';
import { fareRoutes } from '../fares/routes.js';
import { requireSessions } from './access.js';
import { answer } from './answers.js';
import { compileValidator } from './input.js';

// All that a JSON answer needs. The web build gets helmet's longer set, which is rebuilt for each
// request.
const HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};

const ping = query((db) => db.selectFrom('routes').select('id').limit(1));

export async function api(app, services) {
  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(() => JSON.stringify);
  requireSessions(app, services.db);
  app.addHook('onRequest', (request, reply, next) => {
    reply.headers(HEADERS);
    next();
  });

  app.get('/health', {
    config: { access: 'public' },
    schema: {
      summary: 'Check that the server and its database answer',
      response: { 200: answer({ status: z.literal('ok') }) },
    },
    handler: () => ping(services.db).then(() => ({ status: 'ok' })),
  });

  const subjects = [
    authRoutes,
    resetRoutes,
    profileRoutes,
    fareRoutes,
    bookingRoutes,
    deletionRoutes,
  ];
  for (const addRoutes of subjects) addRoutes(app, services);
}
