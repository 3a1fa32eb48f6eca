import Fastify from 'fastify';
import { notFound } from '../http/errors.js';
import { ignoreForwardedPorts } from '../http/forwarded.js';
import { readJsonBodies } from '../http/input.js';
import { BODY_LIMIT_KB, rateLimiter, REQUEST_TIMEOUT_MS } from '../http/limits.js';
import { api } from './endpoints/index.js';
import { handleConnectionError, handleError } from './error-handler.js';
import { loggingOptions } from './logging.js';
import { summariseRefusals } from './refusal-log.js';
import { web } from './web.js';

/** Assembles the HTTP application without listening. With no `logStream` it logs nothing. */
export async function buildApp({
  db,
  wakeMail,
  tls,
  trustProxy,
  rateLimit,
  maxActiveBookings,
  logStream,
  logLevel,
  webRoot,
  requestTimeout = REQUEST_TIMEOUT_MS,
}) {
  // Node enforces the request's time limit only if the headers' is no longer.
  const http = { headersTimeout: requestTimeout, connectionsCheckingInterval: requestTimeout / 10 };
  const app = Fastify({
    ...(tls ? { https: { ...http, ...tls, handshakeTimeout: requestTimeout } } : { http }),
    ...loggingOptions(logStream, logLevel),
    trustProxy,
    requestTimeout,
    // Drops a connection on which nothing moves, such as a download that is no longer being read.
    connectionTimeout: requestTimeout * 1.5,
    bodyLimit: BODY_LIMIT_KB * 1024,
    return503OnClosing: false,
    frameworkErrors: handleError,
    clientErrorHandler: handleConnectionError,
  });

  if (trustProxy) ignoreForwardedPorts(app);
  readJsonBodies(app);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request, reply) =>
    handleError(notFound('addressNotFound'), request, reply),
  );
  summariseRefusals(app);
  const limit = rateLimit ? await rateLimiter(app, rateLimit) : undefined;
  await app.register(api, { db, maxActiveBookings, wakeMail, limit });
  await app.register(web, { webRoot, limit });
  return app;
}
