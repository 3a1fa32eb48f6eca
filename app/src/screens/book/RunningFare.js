import { formatPrice } from '@seberang/domain/money';
import { View } from 'react-native';
import { fareOf, isClosed } from '@seberang/domain/tariff';
import { fareCheckedFor } from '../../draft/checkedFare';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { colours, tones } from '../../styles/theme';
import { Text } from '../../components/kit/Text';

/**
 * The fare for the chosen route and class, to stand above a screen's main button. It says so when
 * that differs from what it `was` on this screen, or from the visitor's `checked` fare.
 */
export function RunningFare({ tariff, fields, checked, was }) {
  const text = useText();
  if (!tariff || !fields.route_id || !fields.size_class) return null;
  const price = fareOf(tariff, fields.route_id, fields.size_class);
  const before = was ?? fareCheckedFor(checked, fields);
  const lacking = isClosed(tariff, fields) ? text.fareCheck.closed : text.size.noFare;
  return (
    <View testID="running-fare" aria-live="polite" accessible>
      {price && before && before !== price && (
        <Text variant="label" colour={tones.warning.ink}>
          {text.fareCheck.moved(before)}
        </Text>
      )}
      <View style={layout.spread}>
        <Text variant="label" colour={colours.label}>
          {text.size.fareFor(fields.size_class)}
        </Text>
        <Text variant="section" colour={price ? colours.accent : colours.danger}>
          {price ? formatPrice(price) : lacking}
        </Text>
      </View>
    </View>
  );
}
