import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { MINUTE } from '../db/values.js';
import { rateLimited } from './errors.js';

export const BODY_LIMIT_KB = 16;

/** The time allowed for sending a whole request. The app itself gives up after 15 seconds. */
export const REQUEST_TIMEOUT_MS = 20_000;

/** The caller's address, with an IPv6 /64 counted as one. A closed connection has none. */
export const addressOf = (request) => normalizeIP(request.ip ?? 'closed');

/**
 * Resolves to `limit(request)`, which allows `perMinute` calls to each session, and as many to each
 * address for calls without one: a carrier puts thousands of phones behind one address. A route
 * that sets `config.perMinute` costs a slow hash, so it has a tighter count of its own. That is by
 * address even when signed in, since one caller can hold many sessions.
 */
export async function rateLimiter(app, perMinute) {
  await app.register(rateLimit, { global: false, timeWindow: MINUTE });
  const limiter = (max, keyGenerator, refusal) => {
    const count = app.createRateLimit({ max, keyGenerator, cache: 50_000 });
    return async (request) => {
      const { isExceeded, ttl } = await count(request);
      if (isExceeded) throw rateLimited(refusal, ttl);
    };
  };
  const byAddress = (max) => limiter(Math.min(max, perMinute), addressOf, 'tooManyRequests');
  const signedIn = limiter(perMinute, ({ session }) => session.token_hash, 'tooManyFromDevice');
  const signedOut = byAddress(perMinute);

  app.addHook('onRoute', ({ config }) => {
    if (config?.perMinute) config.limit = byAddress(config.perMinute);
  });
  return (request) =>
    (request.routeOptions.config.limit ?? (request.session ? signedIn : signedOut))(request);
}
