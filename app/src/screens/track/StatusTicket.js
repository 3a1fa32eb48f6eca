import { StyleSheet } from 'react-native';
import { useText } from '../../stores/language';
import { colours, radius, space } from '../../styles/theme';
import { Button } from '../../components/kit/Button';
import { Text } from '../../components/kit/Text';
import { CodeBand } from './CodeBand';
import { Arrival } from './Arrival';
import { ProgressStrip } from './ProgressStrip';
import { RouteLine } from '../../components/booking/RouteLine';
import { Ticket } from '../../components/booking/Ticket';

/** The top of Booking Detail: where the vehicle is, when it arrives and what to do next. */
export function StatusTicket({ booking, arrival, onNewDate }) {
  const text = useText();
  return (
    <Ticket band={<CodeBand booking={booking} />}>
      <RouteLine routeId={booking.route_id} muted={booking.status === 'cancelled'} />
      <Arrival arrival={arrival} />
      <ProgressStrip status={booking.status} />
      {arrival.kind === 'missed' ? (
        <Button icon="calendar-month" label={text.arrival.newDate} onPress={onNewDate} />
      ) : (
        <Text testID="next-step" variant="label" style={styles.next}>
          {text.detail.next[booking.status](booking)}
        </Text>
      )}
    </Ticket>
  );
}

const styles = StyleSheet.create({
  next: { padding: space.m, borderRadius: radius.field, backgroundColor: colours.tint },
});
