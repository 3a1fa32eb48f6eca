import { Platform, View } from 'react-native';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { Card } from '../../components/kit/Card';
import { IconDisc } from '../../components/kit/Icon';
import { Hint, Text } from '../../components/kit/Text';
import { MailUpdatesRow } from '../../components/mail/MailUpdates';

/** The two ways that news reaches a customer, and when each arrives. */
export function NewsCard({ mailWrites }) {
  const words = useText().notifications;
  return (
    <Card>
      <MailUpdatesRow writes={mailWrites} />
      <View style={layout.row}>
        <IconDisc name="bell-outline" />
        <View style={layout.fill}>
          <Text variant="strong">{words.title}</Text>
          <Hint>{Platform.OS === 'web' ? words.whenInBrowser : words.whenOnPhone}</Hint>
        </View>
      </View>
    </Card>
  );
}
