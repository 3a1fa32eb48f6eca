import { z } from 'zod';
import { query } from '../../db/query.js';
import { compileValidator } from '../../http/input.js';
import { requireSessions } from '../access.js';
import { response } from '../shapes/responses.js';
import { allowWrites } from '../write-route.js';
import { authEndpoints } from './auth.js';
import { bookingEndpoints } from './bookings.js';
import { deletionEndpoints } from './deletion.js';
import { deskEndpoints } from './desk.js';
import { fareEndpoints } from './fares.js';
import { operatorEndpoints } from './operator.js';
import { profileEndpoints } from './profile.js';
import { requestEndpoints } from './requests.js';
import { resetEndpoints } from './reset.js';
import { sailingEndpoints } from './sailings.js';

// All that a JSON answer needs. The web build gets helmet's longer set, which is rebuilt for each
// request.
const HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};

const ping = query((qb) => qb.selectFrom('routes').select('id').limit(1));

export async function api(app, services) {
  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(() => JSON.stringify);
  app.addHook('onRequest', (request, reply, next) => {
    reply.headers(HEADERS);
    next();
  });
  requireSessions(app, services);
  allowWrites(app, services);

  app.get('/health', {
    // A load balancer's check must not fail because of other traffic from its address.
    config: { access: 'public', unlimited: true },
    schema: {
      summary: 'Check that the server and its database answer',
      response: { 200: response({ status: z.literal('ok'), writable: z.boolean() }) },
    },
    // Still 200 when writes fail, so that a load balancer goes on sending reads.
    async handler() {
      await ping(services.db);
      return { status: 'ok', writable: await services.db.isWritable() };
    },
  });

  const subjects = [
    requestEndpoints,
    authEndpoints,
    resetEndpoints,
    profileEndpoints,
    fareEndpoints,
    bookingEndpoints,
    sailingEndpoints,
    deskEndpoints,
    deletionEndpoints,
    operatorEndpoints,
  ];
  for (const addEndpoints of subjects) addEndpoints(app, services);
}
