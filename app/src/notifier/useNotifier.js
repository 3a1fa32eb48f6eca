import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { bookingKeys, isNewer, storeBooking } from '../api/bookingCache';
import { keepCopiesTrue } from '../api/savedCopies';
import { currentUserId } from '../stores/session';
import { createLocalNotifier } from './localNotifier';
import { onNotificationTapped } from './systemNotifications';

/** Shows what the background check loaded. `storeBooking` cancels other loads, so only if newer. */
function showNews(cache, booking) {
  const held = cache.getQueryData(bookingKeys.detail(booking.id));
  if (!held || isNewer(booking, held)) storeBooking(cache, booking);
}

/** Runs the Notifier for the signed-in customer. A delivery service would be swapped in here. */
export function useNotifier(navigation) {
  const cache = useQueryClient();
  const restoring = useIsRestoring();

  useEffect(() => {
    if (restoring) return undefined;
    const notifier = createLocalNotifier(cache);
    const stops = [
      notifier.onStatusChange(({ booking }) => showNews(cache, booking)),
      keepCopiesTrue(cache),
      notifier.register(currentUserId()),
      onNotificationTapped((id) => navigation.navigate('BookingDetail', { id })),
    ];
    return () => stops.forEach((stop) => stop());
  }, [cache, navigation, restoring]);
}
