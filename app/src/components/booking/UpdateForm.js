import { NOTE_LIMIT } from '@seberang/domain/booking';
import { useText } from '../../stores/language';
import { Choices } from '../kit/Choice';
import { Field } from '../kit/Field';
import { Banner } from '../kit/Banner';
import { ScrollTarget } from '../kit/ScrollArea';
import { TextField } from '../kit/TextField';

/** The allowed next states and a note. */
export function UpdateForm({ choices, form }) {
  const text = useText();
  const words = text.update;
  if (!choices.length) return <Banner tone="neutral" message={words.finished} />;
  const { value, error, onChangeText } = form.field('status');
  return (
    <>
      <ScrollTarget ref={form.anchor('status')}>
        <Field label={words.nextState} error={error}>
          <Choices
            label={words.nextState}
            options={choices.map((status) => [status, text.statuses[status]])}
            value={value}
            onChange={onChangeText}
          />
        </Field>
      </ScrollTarget>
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
