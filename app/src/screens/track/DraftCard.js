import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../stores/language';
import { useDraft } from '../../stores/draft';
import { layout } from '../../styles/layout';
import { colours, space } from '../../styles/theme';
import { Button, TextButton } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { IconDisc } from '../../components/kit/Icon';
import { Sheet } from '../../components/kit/Sheet';
import { Hint, Text } from '../../components/kit/Text';
import { DiscardSheet } from '../../components/draft/DiscardSheet';
import { EarlierAttempt } from '../../components/draft/EarlierAttempt';

const summaryOf = (text, { fields }) =>
  [fields.route_id && text.route(fields.route_id), text.vehicleName(fields)]
    .filter(Boolean)
    .join(' · ');

function titleOf(text, draft) {
  if (draft.sentPrice) return text.review.unsureTitle;
  return draft.missed ? text.review.missedTitle : text.draft.title;
}

/** Asks whether New shipment means the draft that is waiting, or a fresh start. */
export function DraftSheet({ onResume, onStartAfresh, onClose }) {
  const text = useText();
  const draft = useDraft();
  if (!draft) return null;
  return (
    <Sheet title={titleOf(text, draft)} subtitle={summaryOf(text, draft)} onClose={onClose}>
      <Text colour={colours.label}>{text.draft.waiting}</Text>
      <Button look="cautious" label={text.draft.afresh} onPress={onStartAfresh} />
      <Button label={text.draft.resume} onPress={onResume} />
    </Sheet>
  );
}

export function DraftCard({ active, onResume }) {
  const text = useText();
  const draft = useDraft();
  const [discarding, setDiscarding] = useState(false);
  if (!draft) return null;

  return (
    <Card style={styles.card}>
      <View style={layout.row}>
        <IconDisc tile name="pencil" size={48} />
        <View style={layout.fill}>
          <Text variant="strong">{titleOf(text, draft)}</Text>
          <Hint numberOfLines={3}>{summaryOf(text, draft)}</Hint>
        </View>
      </View>
      <EarlierAttempt active={active} />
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

const styles = StyleSheet.create({
  card: { padding: space.l, paddingBottom: space.xs, gap: space.xs },
});
