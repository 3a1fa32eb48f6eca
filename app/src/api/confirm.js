import { arrivalChange } from '@seberang/domain/ship-choice';
import { isActive } from '@seberang/domain/status';
import { allMissed, withAttempt } from '../draft/attempts';
import { arrivalShownFor, shownOf } from '../draft/dropoff';
import { bookingFields, holdsFields } from '../draft/edit';
import { discardDraft, savedDraft, saveDraft } from '../stores/draft';
import { newId } from '../stores/newId';
import { currentUserId } from '../stores/session';
import { askUntilAnswered } from './askUntilAnswered';
import { storeBooking } from './bookingCache';
import { call } from './client';
import { sailingKeys } from './sailings';

// Confirming a draft, and finding out how an unanswered Confirm ended. Each resolves with
// `{ booking, draftKept, moved }`. `moved` is how its arrival differs from the one shown, if it does.

/** Changes the draft that `requestId` belongs to, whoever is signed in by now. */
function record(userId, requestId, change) {
  const draft = savedDraft(userId);
  return draft?.requestId === requestId && saveDraft(userId, { ...draft, ...change });
}

/** A draft goes only when all of it is in a booking that is under way. Otherwise it starts anew. */
async function finish(cache, booking, requestId) {
  const userId = booking.user_id;
  if (userId === currentUserId()) await storeBooking(cache, booking);

  const draft = savedDraft(userId);
  const shown = booking.status === 'confirmed' && arrivalShownFor(draft?.shown, booking);
  const moved = arrivalChange(shown, booking.expected_sailing);
  if (moved) cache.invalidateQueries({ queryKey: sailingKeys.list });
  if (draft?.requestId === requestId) {
    if (isActive(booking.status) && holdsFields(booking, draft.fields)) discardDraft(userId);
    else record(userId, requestId, { attempts: [], requestId: newId(), bookedAs: booking.id });
  }
  return { booking, draftKept: Boolean(savedDraft(userId)), moved };
}

/**
 * Books the `fields` and `price` that were `shown` with `sailing`. Its ending also has `asShown`, when the booking
 * is under way and is exactly that, and `earlier`, another vehicle that turned out to be booked.
 */
export async function confirmDraft(cache, shown) {
  const { price } = shown;
  const fields = bookingFields(shown.fields);
  const userId = currentUserId();
  const before = savedDraft(userId);
  const requestId = before.requestId ?? newId();
  await saveDraft(userId, {
    ...before,
    requestId,
    shown: shownOf(fields, shown.sailing),
    attempts: withAttempt(before.attempts, { fields, price }),
  });

  const body = { ...fields, request_id: requestId, expected_price_myr: price };
  const { booking, error: repeated } = await call('post', '/bookings', { body }).catch((error) => {
    if (error.code === 'duplicate_request') return error.body;
    // The id and the earlier attempts stay, since one may still be on its way to the server.
    if (!error.leavesDoubt) record(userId, requestId, { attempts: before.attempts });
    throw error;
  });
  const ending = await finish(cache, booking, requestId);
  const active = isActive(booking.status);

  // The id was spent on another vehicle, or on a booking that has ended, so this one is still to do.
  const spent = repeated && !(active && booking.plate === fields.plate);
  if (spent && ending.draftKept && userId === currentUserId()) {
    return { ...(await confirmDraft(cache, shown)), earlier: active ? booking : undefined };
  }
  const asShown = active && holdsFields(booking, fields) && booking.quoted_price_myr === price;
  return { ...ending, asShown };
}

/** Asks what became of the draft's attempts. Resolves with nothing if they have booked nothing. */
export async function settleDraft(cache, wanted) {
  const userId = currentUserId();
  const { requestId, attempts } = savedDraft(userId);
  const check = async () => (await call('get', `/booking-requests/${requestId}`)).booking;
  const asked = await askUntilAnswered(check, wanted);
  if (!asked || !wanted()) return undefined;

  if (asked.reply) return finish(cache, asked.reply, requestId);
  // Another tab may have sent one since, of which this answer says nothing.
  if (JSON.stringify(savedDraft(userId)?.attempts) === JSON.stringify(attempts)) {
    record(userId, requestId, { attempts: allMissed(attempts) });
  }
  return undefined;
}
