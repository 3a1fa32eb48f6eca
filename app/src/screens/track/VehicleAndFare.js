import { StyleSheet, View } from 'react-native';
import { mayChange } from '@seberang/domain/booking-change';
import { formatPrice } from '@seberang/domain/money';
import { isActive } from '@seberang/domain/status';
import { Button } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { Hint, Text } from '../../components/kit/Text';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { colours, space } from '../../styles/theme';

/** What was booked, and at what price. */
export function VehicleAndFare({ booking, onChange }) {
  const text = useText();
  const { status, note } = booking;
  return (
    <Card style={styles.card}>
      <View testID="booked-vehicle">
        <Text variant="lead" heading={2}>
          {`${text.vehicleName(booking)} · ${booking.plate}`}
        </Text>
        <Hint>{text.detail.particulars(booking)}</Hint>
        {note && <Hint>{text.detail.ownNote(note)}</Hint>}
      </View>
      <View testID="ticket-total" style={layout.spread}>
        <View style={layout.shrink}>
          <Text variant="strong">{text.detail.quoted}</Text>
          {isActive(status) && <Hint>{text.review.payAtPort}</Hint>}
        </View>
        <Text variant="total" colour={colours.accent}>
          {formatPrice(booking.quoted_price_myr)}
        </Text>
      </View>
      {mayChange('customer', status, 'plate') && (
        <Button look="secondary" icon="pencil" label={text.change.action} onPress={onChange} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.m, paddingVertical: space.l } });
