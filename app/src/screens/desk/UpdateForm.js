import { NOTE_LIMIT } from '@seberang/domain/booking';
import { View } from 'react-native';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { WriteError } from '../../components/kit/Banner';
import { Button } from '../../components/kit/Button';
import { Chip } from '../../components/kit/Chip';
import { ChoiceGroup } from '../../components/kit/Choice';
import { Field } from '../../components/kit/Field';
import { Icon } from '../../components/kit/Icon';
import { ScrollTarget } from '../../components/kit/ScrollArea';
import { TextField } from '../../components/kit/TextField';

function NextStatuses({ choices, form }) {
  const text = useText();
  const { ref, value, error, onChangeText } = form.field('status');
  return (
    <ScrollTarget ref={ref}>
      <Field label={text.staffUpdate.nextStatus} error={error}>
        <ChoiceGroup label={text.staffUpdate.nextStatus}>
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

/** The allowed next statuses and a note, with `children` between. `update` is `useStatusUpdate`'s. */
export function UpdateForm({ update: { choices, form, note }, children }) {
  const text = useText();
  const words = text.staffUpdate;
  if (!choices.length) return null;
  return (
    <>
      <NextStatuses choices={choices} form={form} />
      {children}
      <TextField
        {...form.field('note')}
        multiline
        label={text.labels.optionalNote}
        hint={form.values.status === 'received_at_port' ? words.damageHint : words.noteHint}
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
