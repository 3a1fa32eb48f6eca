import { useText } from '../../stores/language';
import { NameField, PhoneField } from '../../components/account/fields';
import { TextButton } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { Hint, Text } from '../../components/kit/Text';

/** Someone else who may collect the vehicle. Autofill is off, as it would offer the customer. */
export function CollectorFields({ form, onDone }) {
  const words = useText().change.collector;
  const { collector_name, collector_phone } = form.values;
  return (
    <Card>
      <Text variant="lead" heading={2}>
        {words.title}
      </Text>
      <Hint>{words.intro}</Hint>
      <NameField
        {...form.field('collector_name')}
        label={words.name}
        autoComplete="off"
        onNext={() => form.focus('collector_phone')}
      />
      <PhoneField
        {...form.field('collector_phone')}
        label={words.phone}
        autoComplete="off"
        onDone={onDone}
      />
      {Boolean(collector_name || collector_phone) && (
        <TextButton
          icon="account-remove-outline"
          label={words.remove}
          onPress={() => form.change({ collector_name: '', collector_phone: '' })}
        />
      )}
    </Card>
  );
}
