import { NOTE_LIMIT } from '@seberang/domain/booking';
import { View } from 'react-native';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { Banner, WriteError } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { Chip } from '../../components/kit/Chip';
import { ChoiceGroup } from '../../components/kit/Choice';
import { Field } from '../../components/kit/Field';
import { Icon } from '../../components/kit/Icon';
import { ScrollTarget } from '../../components/kit/ScrollArea';
import { TextField } from '../../components/kit/TextField';

/** Says that someone else moved the booking first, and gives back the note that was not sent. */
export function Overtaken({ status, overtaken: { wanted, note } }) {
  const words = useText().staffUpdate;
  const say = !wanted ? words.moved : wanted === status ? words.alreadyDone : words.overtaken;
  const lines = note
    ? { title: say(status), message: words.unsentNote(note) }
    : { message: say(status) };
  return <Banner urgent key={status} tone="warning" {...lines} />;
}

function NextStates({ choices, form }) {
  const text = useText();
  const { ref, value, error, onChangeText } = form.field('status');
  return (
    <ScrollTarget ref={ref}>
      <Field label={text.staffUpdate.nextState} error={error}>
        <ChoiceGroup label={text.staffUpdate.nextState}>
          <View style={layout.wrap}>
            {choices.map((status) => (
              <Chip
                key={status}
                role="radio"
                label={text.statuses[status]}
                aria-checked={status === value}
                chosen={status === value}
                before={<Icon name={status === value ? 'check-circle' : 'circle-outline'} />}
                onPress={() => onChangeText(status)}
              />
            ))}
          </View>
        </ChoiceGroup>
      </Field>
    </ScrollTarget>
  );
}

/** The allowed next states and a note, with `children` between. `update` is `useStatusUpdate`'s. */
export function UpdateForm({ update: { choices, form, note }, children }) {
  const text = useText();
  const words = text.staffUpdate;
  if (!choices.length) return <Banner tone="neutral" message={words.finished} />;
  return (
    <>
      <NextStates choices={choices} form={form} />
      {children}
      <TextField
        {...form.field('note')}
        multiline
        label={text.labels.optionalNote}
        hint={words.noteHint}
        limit={NOTE_LIMIT}
      />
      {note.ready && (
        <>
          <WriteError error={note.write.error} />
          <Button
            look="secondary"
            label={words.sendNote}
            onPress={note.send}
            {...note.write.button}
          />
        </>
      )}
    </>
  );
}
