import { NOTE_LIMIT } from '../../../../domain/booking.js';
import { text } from '../../config/text';
import { Choices } from '../kit/Choice';
import { Field } from '../kit/Field';
import { Notice } from '../kit/Notice';
import { Spotlight } from '../kit/ScrollArea';
import { TextField } from '../kit/TextField';

/** The allowed next states and a note. */
export function UpdateForm({ choices, form }) {
  const words = text.update;
  if (!choices.length) return <Notice tone="neutral" message={words.finished} />;
  const { value, error, onChangeText } = form.field('status');
  return (
    <>
      <Spotlight ref={form.anchor('status')}>
        <Field label={words.nextState} error={error}>
          <Choices
            label={words.nextState}
            options={choices.map((status) => [status, text.statuses[status]])}
            value={value}
            onChange={onChangeText}
          />
        </Field>
      </Spotlight>
      <TextField
        {...form.field('note')}
        multiline
        label={text.labels.optionalNote}
        hint={words.noteHint}
        limit={NOTE_LIMIT}
      />
    </>
  );
}
