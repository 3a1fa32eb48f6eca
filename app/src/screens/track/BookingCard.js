import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { arrivalOf } from '@seberang/domain/arrival';
import { isActive } from '@seberang/domain/status';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { arrivalTones, vehicleIcons } from '../../styles/symbols';
import { colours, radius, space, tones } from '../../styles/theme';
import { groundOf } from '../../styles/variants';
import { cardStyle } from '../../components/kit/Card';
import { IconDisc } from '../../components/kit/Icon';
import { Hint, Text } from '../../components/kit/Text';
import { BookingButton } from '../../components/booking/BookingButton';
import { StatusPill } from '../../components/booking/StatusPill';
import { ProgressBar } from './ProgressStrip';

/** What is known of the arrival, as `[label, value]`. */
function arrivalLine(text, booking, { kind, date, earlier, sailing }) {
  const words = text.arrival;
  if (kind === 'expected' || kind === 'aboard') {
    return [words.expected, earlier ? words.changed(date, earlier) : text.date(date)];
  }
  if (kind === 'ready') return [words.headlines.ready, text.destination(booking.route_id)];
  if (kind === 'late_leaving') return [words.headlines[kind], sailing.vessel];
  if (kind === 'no_ship') return [words.headlines[kind], words.earlier(earlier)];
  return [words.headlines[kind], words.due(date)];
}

/** The dates that matter now: first the drop-off, then the arrival, and both once that has moved. */
function keyDates(text, booking, arrival) {
  const { status, dropoff_date } = booking;
  const { kind, earlier } = arrival;
  const showsDropoff = !isActive(status) || (status === 'confirmed' && kind !== 'missed');
  const showsArrival = kind !== 'none' && (!showsDropoff || earlier || kind === 'late_leaving');
  return [
    showsDropoff && { line: [text.labels.dropoff, text.date(dropoff_date)] },
    showsArrival && { line: arrivalLine(text, booking, arrival), tone: tones[arrivalTones[kind]] },
  ].filter(Boolean);
}

const KeyDate = ({ line: [label, value], tone }) => (
  <View style={[layout.spread, styles.when, tone && groundOf(tone.ground)]}>
    <Text variant={tone ? 'label' : 'small'} colour={tone?.ink ?? colours.secondary}>
      {label}
    </Text>
    <Text variant={tone ? 'small' : 'strong'} colour={tone?.ink} style={layout.shrink}>
      {value}
    </Text>
  </View>
);

export const BookingCard = memo(function BookingCard({ booking, day, onDown, onOpen }) {
  const text = useText();
  const { status, booking_code } = booking;
  const vehicle = `${text.vehicleName(booking)} · ${booking.plate}`;
  const route = text.route(booking.route_id);
  const dates = keyDates(text, booking, arrivalOf(booking, day));
  const id = `${text.labels.bookingId} ${booking_code}`;
  const spoken = [
    vehicle,
    route,
    text.statuses[status],
    id,
    ...dates.map(({ line }) => line.join(' ')),
  ];
  return (
    <BookingButton
      aria-label={spoken.join(', ')}
      booking={booking}
      onDown={onDown}
      onOpen={onOpen}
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
      {dates.map((date) => (
        <KeyDate key={date.line[0]} {...date} />
      ))}
    </BookingButton>
  );
});

const styles = StyleSheet.create({
  card: { padding: space.l, gap: space.m },
  when: {
    paddingHorizontal: space.m,
    paddingVertical: 10,
    borderRadius: radius.field,
    backgroundColor: colours.page,
  },
});
