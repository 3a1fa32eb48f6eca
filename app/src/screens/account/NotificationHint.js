import { useText } from '../../stores/language';
import { useNotificationPermission } from '../../notifier/permission';
import { Banner } from '../../components/kit/Banner';

export function NotificationHint() {
  const text = useText();
  const { permission, enable } = useNotificationPermission();
  if (!permission || permission === 'granted') return null;
  const action = enable && { label: text.notifications.enable, onPress: enable };
  return (
    <Banner
      icon="bell-off-outline"
      title={text.notifications.hint}
      message={text.notifications[permission]}
      action={action}
    />
  );
}
