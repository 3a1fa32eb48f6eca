import { Platform, View } from 'react-native';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { Card } from '../kit/Card';
import { IconDisc } from '../kit/Icon';
import { Hint, Text } from '../kit/Text';
import { MailUpdatesRow } from './MailUpdates';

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
