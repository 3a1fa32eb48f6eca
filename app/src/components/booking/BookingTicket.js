import * as Clipboard from 'expo-clipboard';
import { StyleSheet, View } from 'react-native';
import { isActive } from '@seberang/domain/status';
import { useText } from '../../stores/language';
import { showToast } from '../../stores/toast';
import { layout } from '../../styles/layout';
import { colours, radius, space } from '../../styles/theme';
import { TextButton } from '../kit/Button';
import { useNarrow } from '../kit/measures';
import { CappedText, Text } from '../kit/Text';
import { RouteLine } from './RouteLine';
import { StatusPill } from './StatusPill';
import { Ticket, TicketTotal, VehicleRows } from './Ticket';

function CodeBand({ booking }) {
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
          <Text testID="booking-code" selectable variant="title" colour={colours.onDark}>
            {booking.booking_code}
          </Text>
        </CappedText>
        <TextButton
          icon="content-copy"
          label={narrow ? undefined : text.detail.copy}
          spoken={text.detail.copyLabel}
          onPress={copy}
          style={styles.copy}
        />
      </View>
    </>
  );
}

export function BookingTicket({ booking }) {
  const text = useText();
  return (
    <Ticket band={<CodeBand booking={booking} />}>
      <RouteLine routeId={booking.route_id} />
      <VehicleRows
        vehicle={booking}
        before={[[text.labels.dropoff, text.date(booking.dropoff_date)]]}
      />
      <TicketTotal
        label={text.detail.quoted}
        price={booking.quoted_price_myr}
        payable={isActive(booking.status)}
      />
    </Ticket>
  );
}

const styles = StyleSheet.create({
  copy: { paddingHorizontal: space.m, borderRadius: radius.pill, backgroundColor: colours.card },
});
