import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { storeBooking } from '../api/bookingCache';
import { currentUserId } from '../stores/session';
import { createLocalNotifier } from './localNotifier';
import { clearNotifications, onNotificationTapped } from './systemNotifications';

/** Runs the Notifier for the signed-in customer. A delivery service would be swapped in here. */
export function useNotifier(navigation) {
  const cache = useQueryClient();
  const restoring = useIsRestoring();

  useEffect(() => {
    if (restoring) return undefined;
    const notifier = createLocalNotifier(cache);
    const userId = currentUserId();
    const stops = [
      notifier.onStatusChange(({ booking }) => storeBooking(cache, booking)),
      notifier.register(userId),
      onNotificationTapped((id) => navigation.navigate('BookingDetail', { id })),
    ];
    return () => {
      stops.forEach((stop) => stop());
      if (currentUserId() !== userId) clearNotifications();
    };
  }, [cache, navigation, restoring]);
}
