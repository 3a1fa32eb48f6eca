import { text } from '../config/text';

/**
 * Every failed call ends as one of three kinds:
 * - `refused`: the server said no and changed nothing; `code` and `fields` say why
 * - `unreachable`: no answer came, so a write may or may not have happened
 * - `broken`: the server failed, with the same doubt
 */
export class ApiError extends Error {
  constructor(kind, body) {
    super(kind === 'refused' ? body.error.message : text.failure[kind]);
    this.kind = kind;
    this.code = body?.error.code;
    this.fields = body?.error.fields;
    this.body = body;
  }
}

/** The failure that a response stands for, or undefined for a success. */
export function failureOf({ status, data }) {
  // Anything but our JSON came from something in between, such as a Wi-Fi sign-in page.
  const isJson = typeof data === 'object' && data !== null;
  if (status < 300 && (isJson || status > 201)) return undefined;
  if (!data?.error?.code || status > 500) return new ApiError('unreachable');
  return status === 500 ? new ApiError('broken') : new ApiError('refused', data);
}
