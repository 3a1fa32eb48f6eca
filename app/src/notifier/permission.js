import { useQuery } from '@tanstack/react-query';
import { useResource } from '../api/resource';
import { useNotifications } from '../stores/notifications';
import {
  askNotificationPermission,
  notificationPermission,
  openNotificationSettings,
} from './systemNotifications';

/** Asks once on this device, after the first booking, when the reason for asking is plain. */
export async function askAfterBooking() {
  if (useNotifications.getState().asked || (await notificationPermission()) !== 'unasked') return;
  useNotifications.setState({ asked: true });
  await askNotificationPermission();
}

/** The permission, read again on return from the settings, with `enable` where there is a way. */
export function useNotificationPermission() {
  const query = useQuery({
    queryKey: ['notification-permission'],
    queryFn: notificationPermission,
    networkMode: 'always',
  });
  const permission = useResource(query).data;
  const ask = () => askNotificationPermission().then(() => query.refetch());
  return { permission, enable: { unasked: ask, denied: openNotificationSettings }[permission] };
}
