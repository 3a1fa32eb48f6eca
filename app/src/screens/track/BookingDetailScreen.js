import { useRef } from 'react';
import { arrivalOf } from '@seberang/domain/arrival';
import { useBooking } from '../../api/bookings';
import { useOperator } from '../../api/operator';
import { BookingFrame } from '../../components/booking/BookingFrame';
import { Timeline } from '../../components/booking/Timeline';
import { ArrivalChanged } from '../../components/dropoff/Notices';
import { Placeholder } from '../../components/kit/EmptyState';
import { Later } from '../../components/kit/Later';
import { ScrollTarget } from '../../components/kit/ScrollArea';
import { useToday } from '../../hooks/useToday';
import { useText } from '../../stores/language';
import { BookingActions } from './BookingActions';
import { CancelBooking } from './CancelBooking';
import { StatusTicket } from './StatusTicket';
import { VehicleAndFare } from './VehicleAndFare';

export function BookingDetailScreen({ route, navigation }) {
  const text = useText();
  // `moved` comes from Confirm, when the arrival is not the one that Review showed.
  const { id, moved } = route.params;
  const resource = useBooking(id);
  const operator = useOperator().data;
  const top = useRef(null);
  const day = useToday();
  const arrival = resource.data && arrivalOf(resource.data, day);
  const change = (part) => navigation.navigate('ChangeBooking', { id, part });
  const title = resource.data ? text.detail.titleFor(resource.data) : text.detail.title;

  return (
    <BookingFrame title={title} resource={resource}>
      {(booking) => (
        <>
          {moved && booking.status === 'confirmed' && moved.now === (arrival.date ?? null) && (
            <ArrivalChanged change={moved} />
          )}
          <ScrollTarget ref={top}>
            <StatusTicket {...{ booking, arrival, operator }} onNewDate={() => change('date')} />
          </ScrollTarget>
          {booking.events ? (
            <Timeline booking={booking} />
          ) : (
            <Placeholder resource={resource} cards={1} />
          )}
          <VehicleAndFare booking={booking} onChange={() => change()} />
          <Later>
            <BookingActions
              {...{ booking, arrival, operator }}
              onCollector={() => change('collector')}
            />
            <CancelBooking booking={booking} onDone={() => top.current?.focus()} />
          </Later>
        </>
      )}
    </BookingFrame>
  );
}
