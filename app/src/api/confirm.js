import { isActive } from '@seberang/domain/status';
import { holdsFields } from '../draft/edit';
import { discardDraft, savedDraft, saveDraft } from '../stores/draft';
import { newId } from '../stores/newId';
import { currentUserId } from '../stores/session';
import { askUntilAnswered } from './askUntilAnswered';
import { storeBooking } from './bookingCache';
import { call } from './client';

// Confirming a draft, and finding out how an unanswered Confirm ended. Each resolves with
// `{ booking, asShown, draftKept }`. `asShown` means that the booking is under way and is exactly
// what was on screen, price included.

/** Changes the draft that `requestId` belongs to, whoever is signed in by now. */
function record(userId, requestId, change) {
  const draft = savedDraft(userId);
  return draft?.requestId === requestId && saveDraft(userId, { ...draft, ...change });
}

const SETTLED = { sentPrice: null, missed: false };

/** A draft goes only when all of it is in a booking that is under way. Otherwise it starts anew. */
async function finish(cache, booking, { requestId, fields, price }) {
  const userId = booking.user_id;
  const active = isActive(booking.status);
  if (userId === currentUserId()) await storeBooking(cache, booking);

  const draft = savedDraft(userId);
  if (draft?.requestId === requestId) {
    if (active && holdsFields(booking, draft.fields)) discardDraft(userId);
    else record(userId, requestId, { ...SETTLED, requestId: newId(), bookedAs: booking.id });
  }
  return {
    booking,
    asShown: active && holdsFields(booking, fields) && booking.quoted_price_myr === price,
    draftKept: Boolean(savedDraft(userId)),
  };
}

/** Books the draft's `fields` at `price`, both as they stand on screen. */
export async function confirmDraft(cache, { fields, price }) {
  const userId = currentUserId();
  const before = savedDraft(userId);
  const requestId = before.requestId ?? newId();
  await saveDraft(userId, { ...before, requestId, sentPrice: price, missed: false });

  const body = { ...fields, request_id: requestId, expected_price_myr: price };
  const { booking, error: repeated } = await call('post', '/bookings', { body }).catch((error) => {
    if (error.code === 'duplicate_request') return error.body;
    // The id stays, since an earlier attempt may still be on its way to the server.
    record(userId, requestId, { sentPrice: error.leavesDoubt ? price : before.sentPrice });
    throw error;
  });
  const ending = await finish(cache, booking, { requestId, fields, price });

  // The id was spent on another vehicle, or on a booking that has ended, so this one is still to do.
  const spent = repeated && !(isActive(booking.status) && booking.plate === fields.plate);
  const stillWanted = ending.draftKept && userId === currentUserId();
  return spent && stillWanted ? confirmDraft(cache, { fields, price }) : ending;
}

/** Asks what became of the draft's unanswered attempt. Resolves with nothing if it booked nothing. */
export async function settleDraft(cache, wanted) {
  const userId = currentUserId();
  const { requestId, fields, sentPrice: price } = savedDraft(userId);
  const check = async () => (await call('get', `/booking-requests/${requestId}`)).booking;
  const asked = await askUntilAnswered(check, wanted);
  if (!asked || !wanted()) return undefined;

  if (asked.reply) return finish(cache, asked.reply, { requestId, fields, price });
  record(userId, requestId, { ...SETTLED, missed: true });
  return undefined;
}
