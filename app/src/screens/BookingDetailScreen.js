import { useBooking } from '../api/bookings';
import { useCancelBooking } from '../api/statusChanges';
import { BookingFrame } from '../components/booking/BookingFrame';
import { BookingTicket } from '../components/booking/BookingTicket';
import { CancelBooking } from '../components/booking/CancelBooking';
import { Timeline } from '../components/booking/Timeline';
import { Placeholder } from '../components/kit/EmptyState';
import { Banner } from '../components/kit/Banner';
import { useText } from '../stores/language';

export function BookingDetailScreen({ route }) {
  const text = useText();
  const { id, editsIgnored } = route.params;
  const resource = useBooking(id);
  const cancel = useCancelBooking(id);

  return (
    <BookingFrame title={text.detail.title} resource={resource}>
      {(booking) => (
        <>
          {editsIgnored && (
            <Banner
              tone="warning"
              title={text.review.editsIgnoredTitle}
              message={text.review.editsIgnored}
            />
          )}
          <BookingTicket booking={booking} />
          {booking.events ? (
            <Timeline booking={booking} next={text.detail.next[booking.status](booking)} />
          ) : (
            <Placeholder resource={resource} cards={1} />
          )}
          <CancelBooking booking={booking} write={cancel} />
        </>
      )}
    </BookingFrame>
  );
}
