// What a clerk adds to one booking's timeline.
import { useQueryClient } from '@tanstack/react-query';
import { currentUserId } from '../stores/session';
import { useBookingCall } from './bookings';
import { sailingKeys } from './sailings';
import { useWrite } from './useWrite';

/** `isDone(booking, body)` tells, after a lost reply, whether the booking shows this very write. */
function useBookingWrite({ id }, { path, isDone, subject }) {
  const cache = useQueryClient();
  const send = useBookingCall();
  function reloadIfSailingGone(error) {
    if (error.fields?.sailing_id) cache.invalidateQueries({ queryKey: sailingKeys.all });
    throw error;
  }
  async function perform(body) {
    const { booking, refusal } = await send(`/bookings/${id}/${path}`, body).catch(
      reloadIfSailingGone,
    );
    if (refusal) throw refusal;
    return booking;
  }
  async function check(body) {
    const { booking } = await send(`/bookings/${id}`, undefined, 'get');
    return isDone(booking, body) && booking;
  }
  return useWrite(perform, { check, subject });
}

const isMine = (entry, note) => entry.actor_id === currentUserId() && entry.note === note;

/** A state that is already set is a refusal, even if this account set it from another device. */
export const useAddEvent = (booking) =>
  useBookingWrite(booking, {
    path: 'events',
    isDone: ({ events }, { status, note }) =>
      events.some((event) => event.status === status && isMine(event, note)),
    subject: ({ status }, text) => text.staffUpdate.subject(booking.plate, status),
  });

export const useAddNote = (booking) =>
  useBookingWrite(booking, {
    path: 'notes',
    isDone: ({ updates }, { note }) =>
      updates.some((update) => update.sequence > booking.revision && isMine(update, note)),
    subject: (_, text) => text.staffUpdate.noteSubject(booking.plate),
  });
