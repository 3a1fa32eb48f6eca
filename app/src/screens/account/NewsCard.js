import { Platform, View } from 'react-native';
import { TextButton } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { IconDisc } from '../../components/kit/Icon';
import { Hint, Text } from '../../components/kit/Text';
import { MailUpdatesRow } from '../../components/mail/MailUpdates';
import { useNotificationPermission } from '../../notifier/permission';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { tones } from '../../styles/theme';

/** When notifications come, or that they are off and how to enable them. */
function NotificationsRow() {
  const words = useText().notifications;
  const { permission, enable } = useNotificationPermission();
  const off = permission && permission !== 'granted';
  const when = Platform.OS === 'web' ? words.whenInBrowser : words.whenOnPhone;
  const { ink, ground } = tones[off ? 'warning' : 'success'];
  return (
    <View style={layout.row}>
      <IconDisc name={off ? 'bell-off-outline' : 'bell-outline'} colour={ink} ground={ground} />
      <View style={layout.fill}>
        <Text variant="strong">{off ? words.hint : words.title}</Text>
        <Hint>{off ? words[permission] : when}</Hint>
        {enable && <TextButton icon="arrow-right-circle" label={words.enable} onPress={enable} />}
      </View>
    </View>
  );
}

/** Profile's one place for the two ways that news reaches a customer. */
export const NewsCard = ({ mailWrites }) => (
  <Card testID="news-card">
    <NotificationsRow />
    <MailUpdatesRow writes={mailWrites} />
  </Card>
);
