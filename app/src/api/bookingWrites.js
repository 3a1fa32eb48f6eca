import { changesBetween } from '@seberang/domain/booking-change';
import { storeBooking } from './bookingCache';
import { call } from './client';
import { sailingKeys } from './sailings';
import { correctFare } from './tariff';
import { useWrite } from './useWrite';

/** What a refusal says of the booking, its fare or its sailing is on screen before it is reported. */
const useBookingWrite = (booking, declared) =>
  useWrite({
    ...declared,
    store: (cache, answer) => answer && storeBooking(cache, answer.booking),
    async storeFailure(cache, error, body) {
      correctFare(cache, { ...booking, ...body }, error);
      if (error.fields?.sailing_id) cache.invalidateQueries({ queryKey: sailingKeys.all });
      if (error.body?.booking) await storeBooking(cache, error.body.booking);
    },
  });

export const useCancelBooking = (booking) =>
  useBookingWrite(booking, {
    request: (body) => call('post', `/bookings/${booking.id}/cancel`, { body }),
    subject: (_, text) => text.cancel.subject(booking),
  });

/**
 * Sends `body` with the revision that was `seen`. A note or a sailing's new date raises the revision
 * too, and is no reason to ask again.
 */
function sendAsSeen(method, path, seen, body) {
  return call(method, path, { body: { ...body, revision: seen.revision } }).catch((error) => {
    const now = error.code === 'stale' && error.body.booking;
    if (!now || Object.keys(changesBetween(seen, now)).length > 0) throw error;
    return sendAsSeen(method, path, now, body);
  });
}

/** A status that is already set is a refusal, even if this account set it from another device. */
export const useAddEvent = (booking) =>
  useBookingWrite(booking, {
    request: (body) => sendAsSeen('post', `/bookings/${booking.id}/events`, booking, body),
    subject: ({ status }, text) => text.staffUpdate.subject(booking.plate, status),
  });

export const useAddNote = (booking) =>
  useBookingWrite(booking, {
    request: (body) => call('post', `/bookings/${booking.id}/notes`, { body }),
    subject: (_, text) => text.staffUpdate.noteSubject(booking.plate),
  });

export const useWithdrawNote = (booking, { sequence }) =>
  useBookingWrite(booking, {
    request: (body) => call('delete', `/bookings/${booking.id}/notes/${sequence}`, { body }),
    subject: (_, text) => text.staffUpdate.withdrawal.subject(booking.plate),
  });

let lastChanged;

/** Whether `booking` is as this device's last change left it. */
export const isOwnChange = ({ id, revision }) =>
  id === lastChanged?.id && revision === lastChanged.revision;

async function changeBooking(booking, body) {
  const answer = await sendAsSeen('patch', `/bookings/${booking.id}`, booking, body);
  lastChanged = { id: booking.id, revision: answer.booking.revision };
  return answer;
}

/** Takes the changed fields, with `expected_price_myr` beside a new class. */
export const useChangeBooking = (booking) =>
  useBookingWrite(booking, {
    request: (body) => changeBooking(booking, body),
    subject: (_, text) => text.change.subject(booking),
  });
