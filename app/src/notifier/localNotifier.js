import { Platform } from 'react-native';
import { saveDeviceToken } from '../api/account';
import { newId } from '../stores/newId';
import { useNotifications } from '../stores/notifications';
import { currentUserId } from '../stores/session';
import { onAnnounced } from './announce';
import { startBackgroundCheck, stopBackgroundCheck } from './backgroundCheck';
import { startForegroundCheck } from './foregroundCheck';
import { clearNotifications } from './systemNotifications';

function deviceToken() {
  if (!useNotifications.getState().installId) useNotifications.setState({ installId: newId() });
  return `local:${useNotifications.getState().installId}`;
}

/**
 * A Notifier has two methods, each of which returns a function that undoes it:
 * - `register(userId)` starts notifications for that user on this device
 * - `onStatusChange(handler)` calls `handler({ booking, event })` for each new entry of a timeline.
 *   A status event's `kind` is 'status'.
 *
 * This one has no delivery service: it raises a notification when a check finds a new entry.
 */
export const createLocalNotifier = (cache) => ({
  register(userId) {
    // Run as a query, this waits out an offline start and tries again.
    cache.prefetchQuery({
      queryKey: ['device-token'],
      queryFn: () =>
        saveDeviceToken({ token: deviceToken(), platform: Platform.OS }).then(() => true),
      retry: 3,
    });
    startBackgroundCheck();
    const stopForegroundCheck = startForegroundCheck(cache, userId);

    return () => {
      stopForegroundCheck();
      // Still signed in means that the app is closing, which is when the background check is needed.
      if (currentUserId() === userId) return;
      stopBackgroundCheck();
      clearNotifications();
    };
  },
  onStatusChange: onAnnounced,
});
