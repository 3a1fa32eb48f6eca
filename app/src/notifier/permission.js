import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from '@react-navigation/native';
import { useNotices } from '../stores/notices';
import { askNoticePermission, noticePermission, openNoticeSettings } from './systemNotices';

/** Asks once on this device, after the first booking, when the reason for asking is plain. */
export async function askAfterBooking() {
  if (useNotices.getState().asked || (await noticePermission()) !== 'unasked') return;
  useNotices.setState({ asked: true });
  await askNoticePermission();
}

/** The permission, read again on return from the settings, with `enable` where there is a way. */
export function useNoticePermission() {
  const { data: permission, refetch } = useQuery({
    queryKey: ['notice-permission'],
    queryFn: noticePermission,
    networkMode: 'always',
    meta: { fleeting: true },
    subscribed: useIsFocused(),
  });
  const ask = () => askNoticePermission().then(() => refetch());
  return { permission, enable: { unasked: ask, denied: openNoticeSettings }[permission] };
}
