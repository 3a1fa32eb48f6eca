import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { vehicleIcons } from '../../styles/symbols';
import { space } from '../../styles/theme';
import { cardStyle } from '../kit/Card';
import { IconDisc } from '../kit/Icon';
import { Rows } from '../kit/Rows';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';
import { StatusPill } from './StatusPill';

export const BookingCard = memo(function BookingCard({ booking, onOpen }) {
  const text = useText();
  const route = text.route(booking.route_id);
  const rows = [
    [text.labels.bookingId, booking.booking_code],
    [text.labels.vehicle, `${text.vehicleName(booking)} · ${booking.plate}`],
    [text.labels.dropoff, text.date(booking.dropoff_date)],
  ];
  const spoken = [route, text.statuses[booking.status], ...rows.map((row) => row.join(' '))];
  return (
    <Touchable
      aria-label={spoken.join(', ')}
      onPress={() => onOpen(booking)}
      style={[cardStyle, styles.card]}
    >
      <View style={layout.row}>
        <IconDisc tile name={vehicleIcons[booking.vehicle_type]} size={48} />
        <View style={[layout.fill, styles.heading]}>
          <Text variant="strong">{route}</Text>
          <StatusPill status={booking.status} />
        </View>
      </View>
      <Rows rows={rows} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { padding: space.l, gap: space.m },
  heading: { alignItems: 'flex-start', gap: space.xs },
});
