import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCarriedFare } from '../../api/tariff';
import { useText } from '../../stores/language';
import { useDraft } from '../../stores/draft';
import { layout } from '../../styles/layout';
import { colours, space } from '../../styles/theme';
import { Banner } from '../../components/kit/Banner';
import { Button, TextButton } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { IconDisc } from '../../components/kit/Icon';
import { Sheet } from '../../components/kit/Sheet';
import { Hint, Text } from '../../components/kit/Text';
import { DiscardSheet } from '../../components/draft/DiscardSheet';
import { Attempts } from '../../components/draft/Attempts';
import { CheckedFare } from '../../components/draft/CheckedFare';

const summaryOf = (text, { fields }) =>
  [fields.route_id && text.route(fields.route_id), text.vehicleName(fields)]
    .filter(Boolean)
    .join(' · ');

/** Asks whether to go on with the waiting draft, or start afresh, from a `checked` fare if any. */
export function DraftSheet({ checked, onResume, onStartAfresh, onClose }) {
  const text = useText();
  const words = text.draft;
  const draft = useDraft();
  if (!draft) return null;
  const labels = checked
    ? { afresh: words.bookInstead(checked.fields), resume: words.resumeWith(draft.fields) }
    : words;
  return (
    <Sheet
      title={checked ? words.which : words.title}
      subtitle={checked ? undefined : summaryOf(text, draft)}
      onClose={onClose}
    >
      <Text colour={colours.label}>
        {checked ? words.waitingOrChecked(draft.fields, checked) : words.waiting}
      </Text>
      {draft.attempts?.length > 0 && (
        <Banner tone="warning" message={words.staysBooked(draft.attempts)} />
      )}
      <Button look="cautious" label={labels.afresh} onPress={onStartAfresh} />
      <Button label={labels.resume} onPress={onResume} />
    </Sheet>
  );
}

function Draft({ active, onResume }) {
  const text = useText();
  const draft = useDraft();
  const [discarding, setDiscarding] = useState(false);
  if (!draft) return null;

  return (
    <Card style={styles.card}>
      <View style={layout.row}>
        <IconDisc tile name="pencil" size={48} />
        <View style={layout.fill}>
          <Text variant="strong">{text.draft.title}</Text>
          <Hint numberOfLines={3}>{summaryOf(text, draft)}</Hint>
        </View>
      </View>
      <Attempts active={active} />
      <View style={layout.spread}>
        <TextButton icon="arrow-right-circle" label={text.draft.resume} onPress={onResume} />
        <TextButton
          label={text.draft.discard}
          colour={colours.secondary}
          onPress={() => setDiscarding(true)}
        />
      </View>
      {discarding && <DiscardSheet onClose={() => setDiscarding(false)} />}
    </Card>
  );
}

/** What is waiting to be booked: a draft, and a checked fare that has not been chosen or removed. */
export const DraftCard = (props) => (
  <>
    <Draft {...props} />
    <CheckedFare {...useCarriedFare()} />
  </>
);

const styles = StyleSheet.create({
  card: { padding: space.l, paddingBottom: space.xs, gap: space.xs },
});
