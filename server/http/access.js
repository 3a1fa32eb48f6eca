import { sessionFinder } from '../accounts/sessions.js';
import { forbidden, unauthenticated } from './errors.js';

const BEARER = /^Bearer +([\w-]{43})$/i;

/**
 * Makes every route in `app` need a session, which it finds in `request.session`. A route's
 * `config.access` can instead be "public", or the one role that may call it.
 */
export function requireSessions(app, db) {
  const findSession = sessionFinder(db);
  const guard = (role) => async (request) => {
    const token = BEARER.exec(request.headers.authorization)?.[1];
    request.session = token && (await findSession(token));
    if (!request.session) throw unauthenticated();
    if (role && request.session.role !== role) throw forbidden(role);
  };

  app.decorateRequest('session');
  // A route's own hook, added last: the address limit comes before it, and the body after.
  app.addHook('onRoute', (route) => {
    const access = route.config?.access;
    if (access !== 'public') route.onRequest = [route.onRequest ?? [], guard(access)].flat();
  });
}
