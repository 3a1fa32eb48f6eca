import { text } from '../../config/text';
import { useNoticePermission } from '../../notifier/permission';
import { Notice } from '../kit/Notice';

export function NoticeHint() {
  const { permission, enable } = useNoticePermission();
  if (!permission || permission === 'granted') return null;
  const action = enable && { label: text.notices.enable, onPress: enable };
  return (
    <Notice
      icon="bell-off-outline"
      title={text.notices.hint}
      message={text.notices[permission]}
      action={action}
    />
  );
}
