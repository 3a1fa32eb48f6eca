import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { attemptNews } from '../../draft/attempts';
import { useConfirming, useDraft } from '../../stores/draft';
import { useText } from '../../stores/language';
import { tones } from '../../styles/theme';
import { Banner } from '../kit/Banner';
import { Text } from '../kit/Text';

function Sent({ fields, price, colour }) {
  const words = useText().review;
  return (
    <View testID="attempt">
      <Text variant="label" colour={colour}>
        {words.sentVehicle(fields)}
      </Text>
      <Text variant="small" colour={colour}>
        {words.sentTrip(fields, price)}
      </Text>
    </View>
  );
}

function Unanswered({ active, urgent }) {
  const words = useText().review;
  const attempts = useDraft((draft) => draft.attempts);
  const sending = useConfirming();
  const news = attemptNews(attempts, active);
  if (!news || sending) return null;
  const tone = news.missed ? 'danger' : 'warning';
  return (
    <Banner
      urgent={urgent}
      tone={tone}
      title={news.missed ? words.missedTitle : words.unsureTitle}
      message={news.missed ? words.missed : words.unsure}
    >
      {news.attempts.map(
        (sent, index) => sent.fields && <Sent key={index} {...sent} colour={tones[tone].ink} />,
      )}
    </Banner>
  );
}

function BookedWithoutEdits({ active }) {
  const words = useText().review;
  const navigation = useNavigation();
  const id = useDraft((draft) => draft.bookedAs);
  const booking = active?.find((one) => one.id === id);
  if (!booking) return null;
  return (
    <Banner
      tone="warning"
      title={words.earlierTitle}
      message={words.earlier(booking)}
      action={{
        label: words.viewEarlier,
        onPress: () => navigation.navigate('BookingDetail', { id }),
      }}
    />
  );
}

/**
 * What became of the draft's earlier Confirms. Each message names the vehicle that was sent,
 * whatever the draft holds by now. `active` is the customer's active bookings.
 */
export const Attempts = ({ active, urgent }) => (
  <>
    <Unanswered active={active} urgent={urgent} />
    <BookedWithoutEdits active={active} />
  </>
);
