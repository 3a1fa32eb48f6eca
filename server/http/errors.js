import { messages } from '../../domain/messages.js';

/** A refusal, with a message fit to show to the user. `beside` is sent next to `error`. */
export class ApiError extends Error {
  constructor(status, code, message, { fields, beside, retryAfter } = {}) {
    super(message);
    Object.assign(this, { status, code, fields, beside, retryAfter });
  }

  get body() {
    return {
      error: { code: this.code, message: this.message, fields: this.fields },
      ...this.beside,
    };
  }
}

export const unauthenticated = () =>
  new ApiError(401, 'unauthenticated', 'Please sign in to continue');

export const badCredentials = () =>
  new ApiError(401, 'bad_credentials', 'The e-mail or password is not right');

export const forbidden = (role) =>
  new ApiError(403, 'forbidden', `Only a ${role} account can do this`);

export const notFound = (what) => new ApiError(404, 'not_found', `That ${what} was not found`);

export const conflict = (code, message, details) => new ApiError(409, code, message, details);

export const tooLarge = (limit) =>
  new ApiError(413, 'too_large', `That is too much to send at once: the limit is ${limit}`);

export const unreadable = (message) => new ApiError(422, 'invalid', message);

export function invalid(fields) {
  const [first, second] = Object.values(fields);
  return new ApiError(422, 'invalid', second ? 'Some details need correcting' : first, { fields });
}

export const noFare = () => new ApiError(422, 'no_fare', messages.noFare);

export function rateLimited(what, waitMs) {
  const minutes = Math.ceil(waitMs / 60_000);
  const message = `Too many ${what}. Try again in ${minutes > 1 ? `${minutes} minutes` : 'a minute'}`;
  return new ApiError(429, 'rate_limited', message, {
    retryAfter: Math.max(1, Math.ceil(waitMs / 1000)),
  });
}

export const internal = () =>
  new ApiError(500, 'internal', 'Something went wrong on our side. Please try again');

export const unavailable = () =>
  new ApiError(503, 'unavailable', 'The service is unavailable just now. Try again shortly', {
    retryAfter: 5,
  });
