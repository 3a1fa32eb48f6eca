import { NavigationContainerRefContext } from '@react-navigation/native';
import { isActive } from '@seberang/domain/status';
import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import * as Haptics from 'expo-haptics';
import { useContext, useEffect } from 'react';
import { useNewestActiveId } from '../../api/bookings';
import { confirmDraft, settleDraft } from '../../api/confirm';
import { correctFare } from '../../api/tariff';
import { useWriteWithoutId } from '../../api/useWrite';
import { askAfterBooking } from '../../notifier/permission';
import { inDoubt } from '../../draft/attempts';
import { isInSteps } from '../../draft/steps';
import { useConfirming, useDraft } from '../../stores/draft';
import { currentText } from '../../stores/language';
import { currentUserId } from '../../stores/session';
import { showToast } from '../../stores/toast';

/** Tells the customer of their booking, and opens it if they are still in the steps of its draft. */
function announce(navigation, { booking, earlier, asShown, draftKept, moved }) {
  if (booking.user_id !== currentUserId()) return;
  const { review: words, shipChoice } = currentText();
  const opening = !draftKept && isInSteps(navigation);
  if (opening) {
    navigation.reset({
      routes: [{ name: 'Tabs' }, { name: 'BookingDetail', params: { id: booking.id, moved } }],
    });
  }
  if (!isActive(booking.status)) return;
  if (earlier) showToast(words.bothBooked(booking, earlier));
  else if (moved && !opening)
    showToast(`${words.bookedFor(booking)}. ${shipChoice.changed(moved)}`);
  else showToast(opening && asShown ? words.booked : words.bookedFor(booking));
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  askAfterBooking();
}

/**
 * The write that books `{ fields, price, sailing }`. Its ending is announced even if Review has gone.
 * Its request id is kept in the draft, so that it can be settled after a restart too.
 */
export function useConfirm() {
  const navigation = useContext(NavigationContainerRefContext);
  const cache = useQueryClient();
  return useWriteWithoutId({
    request(shown) {
      useConfirming.setState(true);
      return confirmDraft(cache, shown)
        .then((ending) => announce(navigation, ending))
        .catch((error) => {
          correctFare(cache, shown.fields, error);
          throw error;
        })
        .finally(() => useConfirming.setState(false));
    },
    subject: ({ fields }, text) => text.review.subject(fields.plate),
  });
}

/**
 * Finds out by itself how an unanswered Confirm ended, on any screen. One that was missed can still
 * arrive, so it asks again at each start, and whenever a new booking shows among the customer's.
 */
export function useSettleDraft(navigation) {
  const cache = useQueryClient();
  const restoring = useIsRestoring();
  const confirming = useConfirming();
  const unsettled = useDraft((draft) => draft.attempts?.length > 0 && draft.requestId);
  const doubts = useDraft((draft) => inDoubt(draft.attempts).length);
  const newest = useNewestActiveId();
  useEffect(() => {
    if (!unsettled || confirming || restoring) return undefined;
    let wanted = true;
    settleDraft(cache, () => wanted).then((ending) => ending && announce(navigation, ending));
    return () => void (wanted = false);
  }, [cache, navigation, unsettled, doubts, newest, confirming, restoring]);
}
