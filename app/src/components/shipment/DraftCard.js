import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../stores/language';
import { stepsToResume } from '../../shipment/steps';
import { useDraft } from '../../stores/draft';
import { layout } from '../../styles/layout';
import { colours, space } from '../../styles/theme';
import { TextButton } from '../kit/Button';
import { Card } from '../kit/Card';
import { IconDisc } from '../kit/Icon';
import { Hint, Text } from '../kit/Text';
import { DiscardSheet } from './DiscardSheet';

export function DraftCard() {
  const text = useText();
  const navigation = useNavigation();
  const draft = useDraft();
  const [discarding, setDiscarding] = useState(false);
  if (!draft) return null;

  const resume = () => stepsToResume(draft).forEach((step) => navigation.navigate(step));
  const { fields } = draft;
  const summary = [fields.route_id && text.route(fields.route_id), text.vehicleName(fields)];
  return (
    <Card style={styles.card}>
      <View style={layout.row}>
        <IconDisc tile name="pencil" size={48} />
        <View style={layout.fill}>
          <Text variant="strong">
            {draft.sentPrice ? text.review.unsureTitle : text.draft.title}
          </Text>
          <Hint numberOfLines={3}>{summary.filter(Boolean).join(' · ')}</Hint>
        </View>
      </View>
      <View style={layout.spread}>
        <TextButton icon="arrow-right-circle" label={text.draft.resume} onPress={resume} />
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
