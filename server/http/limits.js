import rateLimit from '@fastify/rate-limit';
import { MINUTE } from '../db/values.js';
import { rateLimited } from './errors.js';

export const BODY_LIMIT_KB = 16;

/** The time allowed for sending a whole request. The app itself gives up after 15 seconds. */
export const REQUEST_TIMEOUT_MS = 20_000;

const NO_COUNTERS = {
  'x-ratelimit-limit': false,
  'x-ratelimit-remaining': false,
  'x-ratelimit-reset': false,
};

/**
 * Allows each address `perMinute` requests. A route that sets `config.perMinute` has a tighter
 * count of its own.
 */
export async function limitAddresses(app, perMinute) {
  app.addHook('onRoute', ({ config }) => {
    if (config?.perMinute) config.rateLimit = { max: Math.min(config.perMinute, perMinute) };
  });
  await app.register(rateLimit, {
    max: perMinute,
    timeWindow: MINUTE,
    cache: 50_000,
    addHeadersOnExceeding: NO_COUNTERS,
    errorResponseBuilder: (request, { ttl }) => rateLimited('tooManyRequests', ttl),
  });
}
