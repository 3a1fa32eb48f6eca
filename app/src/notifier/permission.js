import { useQuery } from '@tanstack/react-query';
import { useResource } from '../api/resource';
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
  const query = useQuery({
    queryKey: ['notice-permission'],
    queryFn: noticePermission,
    networkMode: 'always',
    meta: { fleeting: true },
  });
  const permission = useResource(query).data;
  const ask = () => askNoticePermission().then(() => query.refetch());
  return { permission, enable: { unasked: ask, denied: openNoticeSettings }[permission] };
}
