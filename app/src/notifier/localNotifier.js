import { Platform } from 'react-native';
import { saveDeviceToken } from '../api/account';
import { currentText } from '../stores/language';
import { newId } from '../stores/newId';
import { useNotifications } from '../stores/notifications';
import { followStatuses } from './statusFeed';
import { raiseNotification } from './systemNotifications';

function deviceToken() {
  if (!useNotifications.getState().installId) useNotifications.setState({ installId: newId() });
  return `local:${useNotifications.getState().installId}`;
}

/**
 * A Notifier has two methods, each of which returns a function that undoes it:
 * - `register(userId)` starts notifications for that user on this device
 * - `onStatusChange(handler)` calls `handler({ booking, event })` for each new status event
 *
 * This one has no delivery service: it raises a notification when a refresh finds a new event.
 */
export function createLocalNotifier(cache) {
  const handlers = new Set();

  function announce({ booking, event }) {
    raiseNotification({
      ...currentText().notification(booking, event),
      id: event.id,
      bookingId: booking.id,
    });
    handlers.forEach((handler) => handler({ booking, event }));
  }

  return {
    register(userId) {
      // Run as a query, this waits out an offline start and tries again.
      cache.prefetchQuery({
        queryKey: ['device-token'],
        queryFn: () =>
          saveDeviceToken({ token: deviceToken(), platform: Platform.OS }).then(() => true),
        retry: 3,
      });
      return followStatuses(cache, userId, announce);
    },
    onStatusChange(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
