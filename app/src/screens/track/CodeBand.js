import * as Clipboard from 'expo-clipboard';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BookingCode } from '../../components/booking/BookingCode';
import { StatusPill } from '../../components/booking/StatusPill';
import { IconButton } from '../../components/kit/Button';
import { useNarrow } from '../../components/kit/measures';
import { CappedText, Text } from '../../components/kit/Text';
import { useText } from '../../stores/language';
import { showToast } from '../../stores/toast';
import { layout } from '../../styles/layout';
import { colours } from '../../styles/theme';
import { QrSheet } from './QrSheet';

const ON_BAND = { colour: colours.accent, ground: colours.card };

/** A ticket's band: the status, and the booking ID with its QR code and Copy. */
export function CodeBand({ booking }) {
  const text = useText();
  const narrow = useNarrow();
  const [showsQr, setShowsQr] = useState(false);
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
      <View style={[layout.spread, styles.code]}>
        <CappedText>
          <BookingCode
            testID="booking-code"
            code={booking.booking_code}
            variant={narrow ? 'lead' : 'total'}
            colour={colours.onDark}
          />
        </CappedText>
        <View style={layout.tightRow}>
          <IconButton
            icon="qrcode"
            label={text.detail.qr.show}
            onPress={() => setShowsQr(true)}
            {...ON_BAND}
          />
          <IconButton
            icon="content-copy"
            label={text.detail.copyLabel}
            onPress={copy}
            {...ON_BAND}
          />
        </View>
      </View>
      {showsQr && <QrSheet booking={booking} onClose={() => setShowsQr(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ code: { columnGap: 0 } });
