import { STATUS_CODES } from 'node:http';
import { BrokenReference, DatabaseUnavailable } from '../db/errors.js';
import * as errors from './errors.js';
import { BODY_LIMIT_KB } from './limits.js';

function toApiError(error) {
  if (error instanceof errors.ApiError) return error;
  if (error instanceof DatabaseUnavailable) return errors.unavailable();
  // What a call writes refers to its caller, whose account or session has just been removed.
  if (error instanceof BrokenReference) return errors.unauthenticated();
  if (error.statusCode === 413) return errors.tooLarge(`${BODY_LIMIT_KB} KB`);
  if (error.code?.startsWith?.('FST_ERR_CTP_')) {
    return errors.unreadable('Send the details as JSON, with the type application/json');
  }
  // The rest are addresses that cannot be decoded or name no file.
  return error.statusCode < 500 ? errors.notFound('address') : errors.internal();
}

/** Gives every failure the API's one error shape. */
export function handleError(error, request, reply) {
  const { status, retryAfter, body } = toApiError(error);
  if (status >= 500) {
    // The route's pattern, since the URL itself can hold a searched plate.
    const call = `${request.method} ${request.routeOptions.url}`;
    request.log.error({ err: error, call, status }, 'call failed');
  }
  if (retryAfter) reply.header('retry-after', retryAfter);
  reply.header('cache-control', 'no-store').code(status).send(body);
}

const CONNECTION_ERRORS = {
  ERR_HTTP_REQUEST_TIMEOUT: new errors.ApiError(
    408,
    'too_slow',
    'The request took too long to send',
  ),
  HPE_HEADER_OVERFLOW: new errors.ApiError(431, 'too_large', 'The address or headers are too long'),
};
const NOT_HTTP = new errors.ApiError(400, 'invalid', 'The request is not valid HTTP');

/** The same shape for what Node refuses before there is a request to reply to. */
export function handleConnectionError(error, socket) {
  const { status, body } = CONNECTION_ERRORS[error.code] ?? NOT_HTTP;
  const json = JSON.stringify(body);
  if (socket.writable) {
    socket.write(
      `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n` +
        `Content-Type: application/json\r\nContent-Length: ${json.length}\r\n\r\n${json}`,
    );
  }
  socket.destroy();
}
