import { LogController } from 'fastify';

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
