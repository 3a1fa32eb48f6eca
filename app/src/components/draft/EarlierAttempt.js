import { useNavigation } from '@react-navigation/native';
import { useDraft } from '../../stores/draft';
import { useText } from '../../stores/language';
import { Banner } from '../kit/Banner';

/** Says that an earlier Confirm made one of the `active` bookings, without the edits made since. */
export function EarlierAttempt({ active }) {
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
