import { currentUserId } from '../stores/session';
import { useBookingCall } from './bookings';
import { useWrite } from './useWrite';

// When a reply is lost, the retry is refused because the change has been made. That is a success.

export function useAddEvent(id) {
  const post = useBookingCall();
  return useWrite(async (body) => {
    const { booking, refusal } = await post(`/bookings/${id}/events`, body);
    const event = booking.events.find(({ status }) => status === body.status);
    if (refusal && (event?.actor_id !== currentUserId() || event.note !== body.note)) throw refusal;
  });
}
