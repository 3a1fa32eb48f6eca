import { isActive } from '@seberang/domain/status';
import { useText } from '../../stores/language';
import { TicketTotal, VehicleRows } from './Ticket';

/** What was booked, and at what price. */
export function VehicleAndFare({ booking }) {
  const text = useText();
  return (
    <>
      <VehicleRows
        vehicle={booking}
        before={[[text.labels.dropoff, text.date(booking.dropoff_date)]]}
      />
      <TicketTotal
        label={text.detail.quoted}
        price={booking.quoted_price_myr}
        payable={isActive(booking.status)}
      />
    </>
  );
}
