import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { arrivalOf } from '@seberang/domain/arrival';
import { isActive, STAGES } from '@seberang/domain/status';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { arrivalTones, vehicleIcons } from '../../styles/symbols';
import { colours, radius, space, tones } from '../../styles/theme';
import { groundOf } from '../../styles/variants';
import { cardStyle } from '../../components/kit/Card';
import { IconDisc } from '../../components/kit/Icon';
import { Hint, Text } from '../../components/kit/Text';
import { Touchable } from '../../components/kit/Touchable';
import { StatusPill } from '../../components/booking/StatusPill';

/** The one date that matters now, as `[label, value]`: first the drop-off, and then the arrival. */
function keyDate(text, booking, { kind, date, earlier, sailing }) {
  const words = text.arrival;
  if (kind === 'ready') return [words.headlines.ready, text.destination(booking.route_id)];
  if (kind === 'missed' || kind === 'late') return [words.headlines[kind], words.due(date)];
  if (kind === 'late_leaving') return [words.headlines[kind], sailing.vessel];
  if (kind === 'no_ship') return [words.headlines[kind], words.earlier(earlier)];
  if (booking.status === 'confirmed' || !isActive(booking.status)) {
    return [text.labels.dropoff, text.date(booking.dropoff_date)];
  }
  if (kind === 'none') return undefined;
  return [words.arrives, earlier ? words.changed(date, earlier) : text.date(date)];
}

function ProgressBar({ status }) {
  const reached = STAGES.indexOf(status);
  return (
    <View style={styles.bar}>
      {STAGES.map((stage, index) => (
        <View key={stage} style={[styles.segment, index <= reached && styles.passed]} />
      ))}
    </View>
  );
}

export const BookingCard = memo(function BookingCard({ booking, day, onOpen }) {
  const text = useText();
  const { status, booking_code } = booking;
  const vehicle = `${text.vehicleName(booking)} · ${booking.plate}`;
  const route = text.route(booking.route_id);
  const arrival = arrivalOf(booking, day);
  const when = keyDate(text, booking, arrival);
  const tone = tones[arrivalTones[arrival.kind]];
  const id = `${text.labels.bookingId} ${booking_code}`;
  const spoken = [vehicle, route, text.statuses[status], id, when?.join(' ')];
  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => onOpen(booking)}
      style={[cardStyle, styles.card]}
    >
      <View style={layout.row}>
        <IconDisc tile name={vehicleIcons[booking.vehicle_type]} size={44} />
        <View style={layout.fill}>
          <Text variant="strong">{vehicle}</Text>
          <Hint>{route}</Hint>
        </View>
      </View>
      {isActive(status) && <ProgressBar status={status} />}
      <View style={layout.spread}>
        <StatusPill status={status} />
        <Text variant="caption" colour={colours.secondary}>
          {text.labels.bookingId}{' '}
          <Text variant="label" colour={colours.label}>
            {booking_code}
          </Text>
        </Text>
      </View>
      {when && (
        <View style={[layout.spread, styles.when, tone && groundOf(tone.ground)]}>
          <Text variant={tone ? 'label' : 'small'} colour={tone?.ink ?? colours.secondary}>
            {when[0]}
          </Text>
          <Text variant={tone ? 'small' : 'strong'} colour={tone?.ink} style={layout.shrink}>
            {when[1]}
          </Text>
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { padding: space.l, gap: space.m },
  bar: { flexDirection: 'row', gap: space.xs },
  segment: { flex: 1, height: 6, borderRadius: 3, backgroundColor: colours.border },
  passed: { backgroundColor: colours.brand },
  when: {
    paddingHorizontal: space.m,
    paddingVertical: 10,
    borderRadius: radius.field,
    backgroundColor: colours.page,
  },
});
