import { sessionExists, sessionFinder, wasDeleted } from '../accounts/sessions.js';
import { BrokenReference } from '../db/errors.js';
import { accountDeleted, forbidden, unauthenticated } from '../http/errors.js';
import { handleError } from './error-handler.js';

const BEARER = /^Bearer +([\w-]{43})$/i;

const tokenOf = (request) => BEARER.exec(request.headers.authorization)?.[1];

/**
 * Makes every route in `app` need a session, which it finds in `request.session`. A route's
 * `config.access` can instead be the one role that may call it, or "public": then a session is
 * found if there is one. `limit(request)` counts each call, once it is known whose it is.
 */
export function requireSessions(app, { db, limit }) {
  const findSession = sessionFinder(db);
  const noSession = async (token) =>
    token && (await wasDeleted(db, token)) ? accountDeleted() : unauthenticated();

  app.decorateRequest('session');
  app.addHook('onRequest', async (request) => {
    const { access, unlimited } = request.routeOptions.config;
    if (unlimited) return;
    const token = tokenOf(request);
    request.session = token && (await findSession(token));
    await limit?.(request);
    if (access === 'public') return;
    if (!request.session) throw await noSession(token);
    if (access && request.session.role !== access) throw forbidden(access);
  });

  /** A write refers to its caller, so a foreign key refuses it if they have just been removed. */
  async function explain(error, request) {
    if (!(error instanceof BrokenReference && request.session)) return error;
    return (await sessionExists(db, request.session)) ? error : noSession(tokenOf(request));
  }
  app.setErrorHandler(async (error, request, reply) => {
    handleError(await explain(error, request).catch((failure) => failure), request, reply);
    return reply;
  });
}
