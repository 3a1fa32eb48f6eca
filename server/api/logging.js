import { LogController } from 'fastify';
import pino from 'pino';

const UNREAD_LOG_BYTES = 4 * 2 ** 20;

/**
 * A log that the server never waits for. Lines that cannot be written are held, up to a limit, and
 * later ones are dropped. After `stopWaiting()`, those that are held no longer keep the process.
 */
export function standardOutputLog() {
  let waiting = true;
  const stream = pino.destination({
    sync: false,
    maxLength: UNREAD_LOG_BYTES,
    retryEAGAIN: () => waiting,
  });
  stream.on('error', () => {});
  // After a failure, such as a full disk, only a line that fits makes it try again.
  stream.on('drop', () => stream.write(''));
  // pino would try to write what is held at exit, for ever.
  process.prependListener('exit', () => stream.destroy());
  return { stream, stopWaiting: () => setTimeout(() => (waiting = false), 1000).unref() };
}

/** Messages from drivers and mail servers quote what they were given, so only the rest is kept. */
const describeError = (error) => ({
  type: error.constructor?.name,
  code: error.code,
  smtp_status: error.responseCode,
  stack: error.stack?.split('\n').filter((line) => /^ {4}at /.test(line)),
});

/** Fastify's options for logs that hold no personal data: no URLs, bodies or error messages. */
export const loggingOptions = (stream, level = 'info') => ({
  logger: stream ? { stream, level, serializers: { err: describeError } } : false,
  logController: new LogController({ disableRequestLogging: true }),
});

/** Records what the caller did, by ids only, if they are staff. */
export function logStaffAction({ log, session: { role, user_id } }, action, ids) {
  if (role === 'staff') log.info({ staff_id: user_id, action, ...ids }, 'staff action');
}

export const logSignIn = ({ log }, { id, role }) =>
  logStaffAction({ log, session: { role, user_id: id } }, 'sign_in');
