import { message } from '@seberang/domain/rule';

// The server has worded its refusals in the language that the call asked for.
const asWorded = (words) => message('asWorded', { words });

/**
 * Every failed call ends as one of three kinds:
 * - `refused`: the server said no and changed nothing; `code` and `fields` say why
 * - `unreachable`: no answer came, so a write may or may not have happened
 * - `broken`: the server failed, with the same doubt
 *
 * A write (see useWrite.js) adds `unknown`, while it is finding out, and `unsaved`.
 * `reason` and each of `fields` is a message to show.
 */
export class ApiError extends Error {
  constructor(kind, body) {
    super(body?.error.code ?? kind);
    const { code, message: words, fields } = body?.error ?? {};
    this.kind = kind;
    this.code = code;
    this.reason = words ? asWorded(words) : message(kind);
    this.fields =
      fields &&
      Object.fromEntries(Object.entries(fields).map(([name, fault]) => [name, asWorded(fault)]));
    this.body = body;
  }

  get leavesDoubt() {
    return this.kind === 'unreachable' || this.kind === 'broken';
  }
}

/** The failure that a response stands for, or undefined for a success. */
export function failureOf({ status, headers, data }, type) {
  if (type && status === 200 && headers['content-type']?.startsWith(type)) return undefined;
  // Anything but our JSON came from something in between, such as a Wi-Fi sign-in page.
  const isJson = typeof data === 'object' && data !== null;
  if (status < 300 && (isJson || status > 201)) return undefined;
  if (!data?.error?.code || status > 500) return new ApiError('unreachable');
  return status === 500 ? new ApiError('broken') : new ApiError('refused', data);
}
