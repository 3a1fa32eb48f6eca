import { z } from 'zod';
import { checkForm } from '../../domain/rule.js';
import { invalid, notFound, unreadable } from './errors.js';

// zod checks only the shape of a request. What a field may hold is decided by a form in domain/.

export const text = z.string({
  error: ({ input }) =>
    input === undefined ? 'This field is required' : 'Send this once, as text',
});

export const uuid = z.guid('Send a UUID').toLowerCase();

export const idParams = z.object({ id: uuid });

export const choice = (values) => z.enum(values, `Use one of: ${values.join(', ')}`);

function shapeError(part, issues) {
  if (part === 'params') return notFound('record');
  if (issues[0].path.length === 0) return unreadable('Send the details as a JSON object');
  return invalid(Object.fromEntries(issues.map(({ path, message }) => [path[0], message])));
}

/** Fastify's validator compiler. A request with no body counts as one with no fields. */
export const compileValidator =
  ({ schema, httpPart }) =>
  (input) => {
    const { data, error } = schema.safeParse(input ?? {});
    return error ? { error: shapeError(httpPart, error.issues) } : { value: data };
  };

/** The tidied values of a form, or a 422 naming each field that it refuses. */
export function accepted(form, input) {
  const { values, errors } = checkForm(form, input);
  if (errors) throw invalid(errors);
  return values;
}

/** Reads JSON only. Fastify's own parser refuses the empty body that clients send with logout. */
export function readJsonBodies(app) {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body ? parse(request, body, done) : done(null),
  );
  app.addContentTypeParser('*', { parseAs: 'string' }, (request, body, done) =>
    done(body ? unreadable('Send the details as JSON, with the type application/json') : null),
  );
}
