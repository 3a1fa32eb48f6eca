import { wordMessage } from '../../domain/language.js';
import { message } from '../../domain/rule.js';

/**
 * A refusal. `reason` and each of `fields` is a message from domain/rule.js, worded when the reply
 * is sent. `extra` is sent next to `error`.
 */
export class ApiError extends Error {
  constructor(status, code, reason, { fields, extra, retryAfter } = {}) {
    super(reason.code);
    Object.assign(this, { status, code, reason, fields, extra, retryAfter });
  }

  /** The body of the reply, in the words of the catalogue `text`. */
  bodyIn(text) {
    const wordField = ([name, reason]) => [name, wordMessage(text, reason)];
    const fields = this.fields && Object.fromEntries(Object.entries(this.fields).map(wordField));
    return {
      error: { code: this.code, message: wordMessage(text, this.reason), fields },
      ...this.extra,
    };
  }
}

export const unauthenticated = () =>
  new ApiError(401, 'unauthenticated', message('unauthenticated'));

export const accountDeleted = () =>
  new ApiError(401, 'unauthenticated', message('accountDeleted'), {
    extra: { account_deleted: true },
  });

export const badCredentials = () => new ApiError(401, 'bad_credentials', message('badCredentials'));

export const forbidden = (role) => new ApiError(403, 'forbidden', message('forbidden', { role }));

export const notFound = (messageCode) => new ApiError(404, 'not_found', message(messageCode));

export const conflict = (code, reason, details) => new ApiError(409, code, reason, details);

export const tooLarge = (kilobytes) =>
  new ApiError(413, 'too_large', message('bodyTooLarge', { kilobytes }));

export const unreadable = (messageCode) => new ApiError(422, 'invalid', message(messageCode));

export function invalid(fields) {
  const [first, second] = Object.values(fields);
  return new ApiError(422, 'invalid', second ? message('severalFields') : first, { fields });
}

export const noFare = () => new ApiError(422, 'no_fare', message('noFare'));

export function rateLimited(messageCode, waitMs, values) {
  const minutes = Math.max(1, Math.ceil(waitMs / 60_000));
  return new ApiError(429, 'rate_limited', message(messageCode, { ...values, minutes }), {
    retryAfter: Math.max(1, Math.ceil(waitMs / 1000)),
  });
}

export const internal = () => new ApiError(500, 'internal', message('internal'));

export const unavailable = () =>
  new ApiError(503, 'unavailable', message('unavailable'), { retryAfter: 5 });

export const busy = () => new ApiError(503, 'unavailable', message('busy'), { retryAfter: 5 });
