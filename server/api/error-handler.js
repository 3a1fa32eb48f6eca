import { STATUS_CODES } from 'node:http';
import { catalogueOf, DEFAULT_LANGUAGE } from '../../domain/language.js';
import { message } from '../../domain/rule.js';
import { DatabaseUnavailable } from '../db/errors.js';
import * as errors from '../http/errors.js';
import { languageOf } from '../http/language.js';

function toApiError(error, request) {
  if (error instanceof errors.ApiError) return error;
  if (error instanceof DatabaseUnavailable) return errors.unavailable();
  if (error.statusCode === 413) return errors.tooLarge(request.routeOptions.bodyLimit / 1024);
  if (error.code?.startsWith?.('FST_ERR_CTP_')) {
    return errors.unreadable('notJson');
  }
  // The rest are addresses that cannot be decoded or name no file.
  return error.statusCode < 500 ? errors.notFound('addressNotFound') : errors.internal();
}

/** Gives every failure the API's one error shape. */
export function handleError(error, request, reply) {
  const refusal = toApiError(error, request);
  const { status, retryAfter } = refusal;
  // The route's pattern, since the URL itself can hold a searched plate.
  const call = `${request.method} ${request.routeOptions.url}`;
  if (status === 429 || refusal.reason.code === 'busy') {
    request.server.countRefusal(refusal.reason.code, call);
  } else if (status >= 500) {
    request.log.error({ err: error, call, status }, 'call failed');
  }
  if (retryAfter) reply.header('retry-after', retryAfter);
  const body = refusal.bodyIn(catalogueOf(languageOf(request)));
  reply.header('cache-control', 'no-store').code(status).send(body);
}

const CONNECTION_ERRORS = {
  ERR_HTTP_REQUEST_TIMEOUT: new errors.ApiError(408, 'too_slow', message('tooSlow')),
  HPE_HEADER_OVERFLOW: new errors.ApiError(431, 'too_large', message('headersTooLarge')),
};
const NOT_HTTP = new errors.ApiError(400, 'invalid', message('notHttp'));

/** The same shape for what Node refuses before there is a request to reply to. */
export function handleConnectionError(error, socket) {
  const refusal = CONNECTION_ERRORS[error.code] ?? NOT_HTTP;
  const { status } = refusal;
  const json = JSON.stringify(refusal.bodyIn(catalogueOf(DEFAULT_LANGUAGE)));
  if (socket.writable) {
    socket.write(
      `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n` +
        `Content-Type: application/json\r\nContent-Length: ${json.length}\r\n\r\n${json}`,
    );
  }
  socket.destroy();
}
