import { RouteLine } from '../../components/booking/RouteLine';
import { Ticket } from '../../components/booking/Ticket';
import { Arrival } from './Arrival';
import { CodeBand } from './CodeBand';
import { NextStep } from './NextStep';
import { ProgressStrip } from './ProgressStrip';

/** The top of Booking Detail: where the vehicle is, when it arrives and what to do next. */
export const StatusTicket = ({ booking, arrival, operator, onNewDate }) => (
  <Ticket
    band={<CodeBand booking={booking} />}
    stub={<NextStep {...{ booking, arrival, operator, onNewDate }} />}
  >
    <RouteLine routeId={booking.route_id} muted={booking.status === 'cancelled'} />
    <Arrival booking={booking} arrival={arrival} />
    <ProgressStrip status={booking.status} />
  </Ticket>
);
