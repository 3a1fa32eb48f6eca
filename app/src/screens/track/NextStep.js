import { isDueWhenShut } from '@seberang/domain/closed-days';
import { isVisitDue, lastVisit, nextVisit, portDetails } from '@seberang/domain/port-visit';
import { PortShut } from '../../components/dropoff/Notices';
import { Button } from '../../components/kit/Button';
import { Text } from '../../components/kit/Text';
import { PhoneLink } from '../../components/operator/ContactLinks';
import { useToday } from '../../hooks/useToday';
import { useText } from '../../stores/language';
import { PortSummary } from './PortDetails';

/** Damage is found after a collection, so an ended booking still says whom to call. */
function Ended({ booking, operator }) {
  const text = useText();
  const port = portDetails(operator, lastVisit(booking.status), booking.route_id);
  const phone = port.phone ?? operator?.phone;
  const words = text.detail.ended[booking.status];
  return (
    <>
      <Text testID="next-step" variant="label">
        {phone ? words.call(port.phone ? text.ports[port.id] : text.detail.us) : words.plain}
      </Text>
      {phone && <PhoneLink phone={phone} />}
    </>
  );
}

/** The ticket's stub: what the customer must do next, and where. */
export function NextStep({ booking, arrival, operator, onNewDate }) {
  const text = useText();
  const shut = isDueWhenShut(operator, booking, useToday());
  const { status } = booking;
  if (!nextVisit(status)) return <Ended booking={booking} operator={operator} />;
  if (arrival.kind === 'missed') {
    return <Button icon="calendar-month" label={text.arrival.newDate} onPress={onNewDate} />;
  }
  return (
    <>
      {shut ? (
        <PortShut
          booked
          trip={booking}
          action={{ label: text.arrival.newDate, onPress: onNewDate }}
        />
      ) : (
        <Text testID="next-step" variant="label">
          {text.detail.next[status](booking)}
        </Text>
      )}
      {isVisitDue(status) && <PortSummary booking={booking} operator={operator} />}
    </>
  );
}
