import { StyleSheet, View } from 'react-native';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { radius, space, tones } from '../../styles/theme';
import { Icon } from '../kit/Icon';
import { Text } from '../kit/Text';

const { ink, ground } = tones.info;

/** The `sailing` that a vehicle would go on, if there is one. */
export function ExpectedSailing({ sailing }) {
  const text = useText();
  if (!sailing) return null;
  return (
    <View testID="expected-sailing" aria-live="polite" style={styles.line}>
      <Icon name="ferry" colour={ink} />
      <Text variant="small" colour={ink} style={layout.fill}>
        {text.arrival.sentences.expected({ sailing })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    gap: space.s,
    padding: space.m,
    borderRadius: radius.field,
    backgroundColor: ground,
  },
});
