import { bookingForm } from '@seberang/domain/booking';
import { beginAttempt } from '../stores/draft';
import { currentUserId } from '../stores/session';
import { useBookingCall } from './bookings';
import { useWrite } from './useWrite';

export const isAboutFare = (error) => ['fare_changed', 'no_fare'].includes(error?.code);

/**
 * Books `{ fields, price }`, where `price` is the one on screen. `onBooked(booking, editsIgnored)`
 * runs even if the customer has stepped back meanwhile. The flag means that an earlier attempt had
 * gone through, and the draft was changed since.
 */
export function useConfirmBooking(onBooked) {
  const post = useBookingCall();

  return useWrite(async ({ fields, price }) => {
    const attempt = await beginAttempt(price);
    const body = { ...fields, request_id: attempt.requestId, expected_price_myr: price };

    const { booking } = await post('/bookings', body).catch((error) => {
      // The server looks for the request id before it applies a rule, so nothing has been booked.
      if (isAboutFare(error) || error.fields) attempt.refused();
      else if (error.kind === 'refused') attempt.turnedAway();
      throw error;
    });

    attempt.booked(booking.plate === fields.plate);
    const editsIgnored = Object.keys(bookingForm).some((name) => booking[name] !== fields[name]);
    if (booking.user_id === currentUserId()) onBooked(booking, editsIgnored);
  });
}
