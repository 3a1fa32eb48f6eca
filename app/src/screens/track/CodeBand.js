import * as Clipboard from 'expo-clipboard';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../stores/language';
import { showToast } from '../../stores/toast';
import { layout } from '../../styles/layout';
import { colours, radius, space } from '../../styles/theme';
import { TextButton } from '../../components/kit/Button';
import { CappedText, Text } from '../../components/kit/Text';
import { useNarrow } from '../../components/kit/measures';
import { BookingCode } from '../../components/booking/BookingCode';
import { StatusPill } from '../../components/booking/StatusPill';

/** A ticket's band: the status, and the booking ID with its Copy button. */
export function CodeBand({ booking }) {
  const text = useText();
  const narrow = useNarrow();
  async function copy() {
    if (await Clipboard.setStringAsync(booking.booking_code)) showToast(text.detail.copied);
  }
  return (
    <>
      <View testID="current-status" style={layout.spread}>
        <Text variant="label" colour={colours.onDark}>
          {text.labels.bookingId}
        </Text>
        <StatusPill status={booking.status} ground={colours.card} />
      </View>
      <View style={layout.spread}>
        <CappedText>
          <BookingCode
            testID="booking-code"
            code={booking.booking_code}
            variant={narrow ? 'total' : 'title'}
            colour={colours.onDark}
          />
        </CappedText>
        <TextButton
          icon="content-copy"
          spoken={text.detail.copyLabel}
          onPress={copy}
          style={styles.copy}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  copy: {
    paddingHorizontal: space.m + 1,
    borderRadius: radius.pill,
    backgroundColor: colours.card,
  },
});
