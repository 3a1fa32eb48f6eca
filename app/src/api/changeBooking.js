import { useQueryClient } from '@tanstack/react-query';
import { CHANGEABLE_FIELDS, describeChanges } from '@seberang/domain/booking-change';
import { useBookingCall } from './bookings';
import { correctFare } from './tariff';
import { useWrite } from './useWrite';

const valueOf = (booking, field) =>
  field === 'sailing_id' ? booking.sailing?.id : (booking[field] ?? null);

/** What someone about to change a booking should know has changed in it: `{ field: { from, to } }`. */
export const changesBetween = (before, after) =>
  describeChanges(
    before,
    after,
    [...CHANGEABLE_FIELDS, 'quoted_price_myr', 'status'].filter(
      (field) => valueOf(before, field) !== valueOf(after, field),
    ),
  );

const holds = (booking, body) =>
  CHANGEABLE_FIELDS.every((field) => !(field in body) || body[field] === valueOf(booking, field));

/**
 * Changes `booking`. Send it `{ revision, ...tidied fields, expected_price_myr? }`; it resolves
 * with the changed booking. A refusal's newer copy is on screen by the time that it is reported.
 */
export function useChangeBooking(booking) {
  const cache = useQueryClient();
  const request = useBookingCall();
  const path = `/bookings/${booking?.id}`;

  // A note or a ship's new date moves the revision too, and is no reason to ask again.
  const onlyNewsSince = ({ revision }, now) =>
    revision === booking.revision && Object.keys(changesBetween(booking, now)).length === 0;

  const patch = (body) =>
    request(path, body, 'patch').catch((error) => {
      correctFare(cache, { ...booking, ...body }, error);
      throw error;
    });

  async function perform(body) {
    let answer = await patch(body);
    if (answer.refusal?.code === 'stale' && onlyNewsSince(body, answer.booking)) {
      answer = await patch({ ...body, revision: answer.booking.revision });
    }
    if (answer.refusal) throw answer.refusal;
    return answer.booking;
  }

  return useWrite(perform, {
    async check(body) {
      const { booking: now } = await request(path, undefined, 'get');
      return holds(now, body) && now;
    },
    subject: (_, text) => text.change.subject(booking),
  });
}
