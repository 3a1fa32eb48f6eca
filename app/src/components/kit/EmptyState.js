import { wordMessage } from '@seberang/domain/language';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { colours, radius, space } from '../../styles/theme';
import { Button } from './Button';
import { Card } from './Card';
import { IconDisc } from './Icon';
import { Hint, Text } from './Text';

/** A card with an `icon`, a `title`, a `body` and an optional `action`, a Button's props. */
export const EmptyState = ({ icon, title, body, action }) => (
  <Card style={styles.card}>
    <IconDisc name={icon} size={72} />
    <Text variant="section" heading={2} style={layout.centreText}>
      {title}
    </Text>
    <Hint style={layout.centreText}>{body}</Hint>
    {action && <Button look="secondary" {...action} />}
  </Card>
);

const Block = ({ style }) => <View style={[styles.block, style]} />;

/** What stands in for a `resource` that has no data: this many blank `cards`, or why it failed. */
export function Placeholder({ resource, cards = 2 }) {
  const text = useText();
  if (resource.failure) {
    const retry = { label: text.retry, icon: 'refresh', onPress: resource.refresh };
    return (
      <EmptyState
        icon="cloud-alert"
        title={text.failure.title}
        body={wordMessage(text, resource.failure)}
        action={retry}
      />
    );
  }
  return (
    <View role="progressbar" aria-label={text.loading} accessible style={layout.stack}>
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index}>
          <View style={layout.row}>
            <Block style={styles.tile} />
            <Block style={layout.fill} />
          </View>
          <Block style={styles.inset} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.m, paddingVertical: 28 },
  block: { height: 20, borderRadius: radius.field, backgroundColor: colours.track },
  tile: { width: 44, height: 44 },
  inset: { height: 64 },
});
