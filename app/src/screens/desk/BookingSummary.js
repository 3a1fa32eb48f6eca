import { formatPhone } from '@seberang/domain/phone';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { colours, space } from '../../styles/theme';
import { BookingCode } from '../../components/booking/BookingCode';
import { StatusPill } from '../../components/booking/StatusPill';
import { Rows } from '../../components/kit/Rows';
import { Text } from '../../components/kit/Text';

/** What a clerk compares with the vehicle at the counter. */
export function BookingSummary({ booking }) {
  const text = useText();
  const vehicle = [
    text.vehicleName(booking),
    text.paint(booking.colour),
    text.sizeClasses[booking.size_class],
  ];
  return (
    <View style={styles.summary}>
      <View testID="current-status" style={layout.spread}>
        <Text variant="total" heading={2} style={styles.plate}>
          {booking.plate}
        </Text>
        <StatusPill status={booking.status} />
      </View>
      <Text variant="small" colour={colours.label}>
        {vehicle.join(' · ')}
      </Text>
      <Text variant="small" colour={colours.label}>
        {text.route(booking.route_id)}
      </Text>
      <BookingCode testID="booking-code" selectable variant="label" code={booking.booking_code} />
    </View>
  );
}

const person = (name, phone) => name && `${name}, ${formatPhone(phone)}`;

/** The people to whom the vehicle may be handed. */
export function MayCollect({ booking: { customer, collector_name, collector_phone } }) {
  const text = useText();
  return (
    <View style={layout.tightStack}>
      <Text variant="label">{text.staffUpdate.mayCollect}</Text>
      <Rows
        rows={[
          [text.queue.customer, person(customer?.full_name, customer?.phone)],
          [text.staffUpdate.representative, person(collector_name, collector_phone)],
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ plate: { maxWidth: '100%' }, summary: { gap: space.xs } });
