/** Something to tell a person, which `wordMessage` puts into their language when it is shown. */
export const message = (code, values) => ({ code, values });

/**
 * A rule takes what someone typed and returns `{ value }`, tidied, or `{ error }`, a message.
 * Its second argument is the whole input, for rules that depend on another field.
 */
export const accept = (value) => ({ value });
export const refuse = (code, values) => ({ error: message(code, values) });

/** Lets a field be left out, as in a partial update. */
export const ifGiven = (rule) => (typed, input) =>
  typed === undefined ? accept(undefined) : rule(typed, input);

export const oneOf = (choices, code) => (choice) =>
  choices.includes(choice) ? accept(choice) : refuse(code);

/** Applies a form's rules. `errors` maps each refused field to its message, or is null. */
export function checkForm(form, input) {
  const values = {};
  let errors = null;
  for (const field in form) {
    const { value, error } = form[field](input[field], input);
    if (error) (errors ??= {})[field] = error;
    else if (value !== undefined) values[field] = value;
  }
  return { values, errors };
}
