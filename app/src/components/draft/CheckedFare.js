import { StyleSheet, View } from 'react-native';
import { formatPrice } from '@seberang/domain/money';
import { fareOf, isClosed } from '@seberang/domain/tariff';
import { ownVehicle } from '@seberang/domain/shape-answer';
import { IconButton } from '../kit/Button';
import { Card } from '../kit/Card';
import { Hint, Text } from '../kit/Text';
import { VehicleDrawing } from '../vehicle/VehicleDrawing';
import { forgetCheckedFare } from '../../stores/fareCheck';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { colours, space, tones } from '../../styles/theme';

/** Today's fare for what was checked, and a `warning` if that is not what the visitor saw. */
function fareNow(text, tariff, { fields, price: seen }) {
  if (!tariff) return { price: seen };
  if (isClosed(tariff, fields)) return { warning: text.messages.routeUnavailable };
  const price = fareOf(tariff, fields.route_id, fields.size_class);
  if (!price) return { warning: text.messages.noFare };
  return { price, warning: seen && seen !== price ? text.fareCheck.moved(seen) : undefined };
}

/** The vehicle and fare that a visitor asked to book, in view until they become a draft. */
export function CheckedFare({ checked, tariff }) {
  const text = useText();
  if (!checked) return null;
  const { fields } = checked;
  const { price, warning } = fareNow(text, tariff, checked);
  const listed = ownVehicle(fields);
  const body = listed?.size_class === fields.size_class ? listed.body : undefined;
  return (
    <Card testID="checked-fare" style={styles.card}>
      <View style={layout.row}>
        <VehicleDrawing width={72} sizeClass={fields.size_class} body={body} />
        <View style={layout.fill}>
          <Hint>{text.fareCheck.carried}</Hint>
          <Text variant="strong">{text.draft.vehicle(fields)}</Text>
        </View>
        <IconButton icon="close" label={text.fareCheck.remove} onPress={forgetCheckedFare} />
      </View>
      <Hint>{text.route(fields.route_id)}</Hint>
      {price && (
        <View style={layout.spread}>
          <Text variant="label" colour={colours.label}>
            {text.size.fareFor(fields.size_class)}
          </Text>
          <Text variant="section" colour={colours.accent}>
            {formatPrice(price)}
          </Text>
        </View>
      )}
      {warning && (
        <Text role="alert" variant="label" colour={tones.warning.ink}>
          {warning}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.l, paddingVertical: space.m, gap: 2 },
});
