import { View } from 'react-native';
import { formatPrice } from '@seberang/domain/money';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { colours } from '../../styles/theme';
import { Hint, Text } from '../../components/kit/Text';

/** The running fare: the `quoted` one, until a change of class gives a `newPrice`. */
export function ChangedFare({ quoted, newPrice }) {
  const words = useText().change;
  return (
    <View testID="changed-fare" accessible aria-live="polite" style={layout.row}>
      <Hint style={layout.fill}>{newPrice ? words.fareWas(quoted) : words.fareKept}</Hint>
      <Text variant="total" colour={colours.accent}>
        {formatPrice(newPrice ?? quoted)}
      </Text>
    </View>
  );
}
