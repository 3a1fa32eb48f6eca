import { useBookingCall } from './bookings';
import { useWrite } from './useWrite';

/** Someone else may have cancelled first, and then the customer's reason was not recorded. */
function isOwnCancellation({ events, user_id }, { reason }) {
  const { status, actor_id, note } = events.at(-1);
  return status === 'cancelled' && actor_id === user_id && note === reason;
}

export function useCancelBooking(booking) {
  const request = useBookingCall();
  const path = `/bookings/${booking?.id}`;
  return useWrite(
    async (body) => {
      const { booking: now, refusal } = await request(`${path}/cancel`, body);
      if (refusal && !isOwnCancellation(now, body)) throw refusal;
      return now;
    },
    {
      async check(body) {
        const { booking: now } = await request(path, undefined, 'get');
        return isOwnCancellation(now, body) && now;
      },
      subject: (_, text) => text.cancel.subject(booking),
    },
  );
}
