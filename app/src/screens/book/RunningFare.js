import { formatPrice } from '@seberang/domain/money';
import { View } from 'react-native';
import { fareOf } from '@seberang/domain/tariff';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { colours } from '../../styles/theme';
import { Text } from '../../components/kit/Text';

/** The fare for the chosen route and class, to stand above a screen's main button. */
export function RunningFare({ tariff, fields }) {
  const text = useText();
  if (!tariff || !fields.route_id || !fields.size_class) return null;
  const price = fareOf(tariff, fields.route_id, fields.size_class);
  return (
    <View testID="running-fare" aria-live="polite" accessible style={layout.spread}>
      <Text variant="label" colour={colours.label}>
        {text.size.fareFor(fields.size_class)}
      </Text>
      <Text variant="section" colour={price ? colours.accent : colours.danger}>
        {price ? formatPrice(price) : text.size.noFare}
      </Text>
    </View>
  );
}
