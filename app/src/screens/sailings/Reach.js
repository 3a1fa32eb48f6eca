import { View } from 'react-native';
import { useText, useWording } from '../../stores/language';
import { layout } from '../../styles/layout';
import { colours, tones } from '../../styles/theme';
import { Icon } from '../../components/kit/Icon';
import { Text } from '../../components/kit/Text';

/** How many customers will be told, from `useReach`. Nothing while there is nothing to count. */
export function Reach({ reach: { customers, counting, failed, refusal } }) {
  const words = useText().sailings.reach;
  const word = useWording();
  const counted = customers ? words.told(customers) : customers === 0 && words.nobody;
  const line = word(refusal) || counted || (counting && words.counting) || (failed && words.failed);
  if (!line) return null;
  const ink = customers || failed ? tones.warning.ink : colours.secondary;
  return (
    <View aria-live="polite" style={layout.tightRow}>
      <Icon name="bell-outline" colour={ink} />
      <Text variant="label" colour={ink} style={layout.fill}>
        {line}
      </Text>
    </View>
  );
}
