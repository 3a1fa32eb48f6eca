import assert from 'node:assert/strict';
import { failure } from '../../api/shapes/responses.js';
import { routeOf } from './described-api.js';

/** Holds every answer that any test receives to the shape that the API documents. */
function checkShape(method, path, { status, body }) {
  const shape = routeOf(method, path)?.schema.response[status] ?? (status >= 400 && failure);
  assert.ok(shape, `${method} ${path} does not document status ${status}`);
  const { error } = shape.safeParse(body);
  assert.ok(!error, `${method} ${path} answered ${JSON.stringify(body)}: ${error}`);
}

/** Calls resolve to `{ status, headers, body }`. A string body is sent as it is. */
export function client(url, token) {
  async function call(method, path, body, headers) {
    const response = await fetch(url + path, {
      method,
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    // Unlike `text()`, this keeps a byte-order mark.
    const text = Buffer.from(await response.arrayBuffer()).toString();
    const isJson = response.headers.get('content-type')?.includes('json');
    const answer = {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : text || undefined,
    };
    checkShape(method, path, answer);
    return answer;
  }

  return {
    token,
    call,
    get: (path, headers) => call('GET', path, undefined, headers),
    post: (path, body) => call('POST', path, body),
    patch: (path, body) => call('PATCH', path, body),
    put: (path, body) => call('PUT', path, body),
  };
}

/** "201", or "409 duplicate_plate". */
export const outcome = ({ status, body }) => `${status} ${body?.error?.code ?? ''}`.trim();

/** How many answers had each outcome. */
export function tally(answers) {
  const counts = {};
  for (const each of answers.map(outcome)) counts[each] = (counts[each] ?? 0) + 1;
  return counts;
}

/** The body of an answer that must have the given outcome. */
export async function expect(answering, expected) {
  const answer = await answering;
  assert.equal(outcome(answer), String(expected), JSON.stringify(answer.body));
  return answer.body;
}

/** The field messages of an answer that must be a 422. */
export const refusedFields = async (answering) =>
  (await expect(answering, '422 invalid')).error.fields;

export const atOnce = (count, action) =>
  Promise.all(Array.from({ length: count }, (_, n) => action(n)));

/** The header with which a proxy names the caller's address. */
export const from = (address) => ({ 'x-forwarded-for': address });
