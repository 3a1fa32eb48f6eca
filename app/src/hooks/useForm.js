import { useEffect, useState } from 'react';
import { checkForm } from '@seberang/domain/rule';
import { useWording } from '../stores/language';
import { useDated } from './useToday';

// React Compiler skips a hook that has a function written out as a parameter's default.
const asIs = (values) => values;
const editAlone = (_, edit) => edit;

function focusFirst(inputs, errors) {
  const first = [...inputs].find(([name, input]) => input && errors[name]);
  first?.[1].focus();
}

/**
 * Binds inputs to a form of rules. A field's error shows once it has been left or the form
 * submitted, and goes as soon as it is put right; an `eager` field's shows whenever it has a value.
 * The server's word on a field stands until the field changes. `refusal`, `{ fields, values }`,
 * is such a word that was received on another screen.
 */
export function useFields(form, values, change, { refusal, eager = [] } = {}) {
  const [inputs] = useState(() => new Map(Object.keys(form).map((name) => [name, null])));
  const [checked, setChecked] = useState({});
  const [ownRefusal, setOwnRefusal] = useState();
  const word = useWording();
  const refused = ownRefusal ?? refusal;
  const { errors } = useDated(() => checkForm(form, values));

  useEffect(() => {
    if (refused) focusFirst(inputs, refused.fields);
  }, [inputs, refused]);

  function errorOf(name) {
    const due = checked[name] || (eager.includes(name) && values[name]);
    if (due && errors?.[name]) return word(errors[name]);
    return refused?.values[name] === values[name] ? word(refused?.fields[name]) : undefined;
  }

  /** Calls `proceed` with the tidied values, or shows every error and goes to the first. */
  function submit(proceed) {
    const result = checkForm(form, values);
    if (!result.errors) return proceed(result.values);
    setChecked(Object.fromEntries(Object.keys(form).map((name) => [name, true])));
    return focusFirst(inputs, result.errors);
  }

  /** The `ref` of whatever takes the focus for a field. */
  const anchor = (name) => (input) => void inputs.set(name, input);

  return {
    values,
    change,
    anchor,
    errorOf,
    submit,
    hideErrors: () => setChecked({}),
    focus: (name) => inputs.get(name)?.focus(),
    field: (name) => ({
      ref: anchor(name),
      value: values[name],
      error: errorOf(name),
      onChangeText: (typed) => change({ [name]: typed }),
      onBlur: () => values[name] && setChecked((before) => ({ ...before, [name]: true })),
    }),
    /**
     * A press handler that sends the tidied values, or `toBody` of them, to a write, and shows its
     * refusals at their fields.
     */
    sender:
      (write, onSent, { toBody = asIs, onError } = {}) =>
      () =>
        submit((tidied) =>
          write.send(toBody(tidied), {
            onSuccess: (answer) => onSent?.(tidied, answer),
            onError(error) {
              if (error.fields) setOwnRefusal({ fields: error.fields, values });
              onError?.(error);
            },
          }),
        ),
  };
}

/** The same, for a form that keeps its own values. Fields start empty unless `initial` has them. */
export function useForm(form, initial) {
  const [typed, setTyped] = useState({});
  const blank = Object.fromEntries(Object.keys(form).map((name) => [name, '']));
  const change = (edit) => setTyped((before) => ({ ...before, ...edit }));
  const fields = useFields(form, { ...blank, ...initial, ...typed }, change);
  function clear() {
    setTyped({});
    fields.hideErrors();
  }
  return { ...fields, clear };
}

const only = (fields, test) =>
  Object.fromEntries(Object.entries(fields).filter(([name, value]) => test(name, value)));

/**
 * A form for changing what is `saved`. A field that has not been edited follows it and is not sent,
 * so it cannot undo someone else's change. `saving` is the write's `pending`. `widen(values, edit)`
 * gives an edit with all that follows from it. The other options are those of `useFields`.
 */
export function useEditForm(rules, saved, { saving, widen = editAlone, ...options }) {
  const [edits, setEdits] = useState({});
  const keepEdits = (test) => setEdits((before) => only(before, test));

  function change(edit) {
    setEdits((before) => ({ ...before, ...widen({ ...saved, ...before }, edit) }));
    // A field typed back to what is saved is still an edit while a save may be changing that.
    if (!saving) keepEdits((name, typed) => typed !== saved[name]);
  }
  const form = useFields(rules, { ...saved, ...edits }, change, options);

  const sender = (write, onSent, { toBody = asIs, onError } = {}) =>
    form.sender(
      write,
      (tidied, answer) => {
        // What was typed while the save was under way is still an edit.
        keepEdits((name, typed) => typed !== edits[name]);
        onSent(tidied, answer);
      },
      { toBody: (tidied) => toBody(only(tidied, (name) => name in edits)), onError },
    );

  return { ...form, sender, keepEdits, edited: Object.keys(edits).length > 0 };
}
