import { z } from 'zod';
import { checkForm, message } from '../../domain/rule.js';
import { invalid, notFound, unreadable } from './errors.js';

// zod checks only the shape of a request. What a field may hold is decided by a form in domain/.

/** zod's messages are strings, so ours pass through it as JSON. */
export const issue = (code, values) => JSON.stringify(message(code, values));

export const text = z.string({
  error: ({ input }) => issue(input === undefined ? 'fieldMissing' : 'notText'),
});
export const flag = z.boolean(issue('notFlag'));
export const uuid = z.guid(issue('notUuid')).toLowerCase();
export const idParams = z.object({ id: uuid });
export const choice = (choices) => z.enum(choices, issue('notAChoice', { choices }));

const otherIssues = { error: () => issue('wrongShape') };

function shapeError(part, issues) {
  if (part === 'params') return notFound('recordNotFound');
  if (issues[0].path.length === 0) return unreadable('notJsonObject');
  return invalid(Object.fromEntries(issues.map((one) => [one.path[0], JSON.parse(one.message)])));
}

/** Fastify's validator compiler. A request with no body counts as one with no fields. */
export const compileValidator =
  ({ schema, httpPart }) =>
  (input) => {
    const { data, error } = schema.safeParse(input ?? {}, otherIssues);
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
    done(body ? unreadable('notJson') : null),
  );
}
