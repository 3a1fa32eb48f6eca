import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { formatPrice } from '@seberang/domain/money';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { colours, gradients, radius, space } from '../../styles/theme';
import { Rows } from '../kit/Rows';
import { Hint, Text } from '../kit/Text';

/** An orange band over a white body. */
export const Ticket = ({ band, children }) => (
  <View style={styles.ticket}>
    <LinearGradient {...gradients.action} style={styles.band}>
      {band}
    </LinearGradient>
    <View style={styles.body}>{children}</View>
  </View>
);

export function VehicleRows({ vehicle, before = [] }) {
  const text = useText();
  return (
    <Rows
      rows={[
        ...before,
        [text.vehicleTypes[vehicle.vehicle_type], text.vehicleName(vehicle)],
        [text.labels.sizeClass, text.sizeClasses[vehicle.size_class]],
        [text.labels.plate, vehicle.plate],
        [text.labels.colour, text.colour(vehicle.colour)],
        [text.labels.note, vehicle.note],
      ]}
    />
  );
}

/** The tear line and the total below it. */
export function TicketTotal({ label, price, payable = true }) {
  const text = useText();
  return (
    <>
      <Svg height={2} width="100%" aria-hidden>
        <Line
          x1={0}
          x2="100%"
          y1={1}
          y2={1}
          stroke={colours.muted}
          strokeWidth={2}
          strokeDasharray="6 6"
        />
      </Svg>
      <View testID="ticket-total" style={layout.spread}>
        <View style={layout.shrink}>
          <Text variant="strong">{label}</Text>
          {payable && <Hint>{text.review.payAtPort}</Hint>}
        </View>
        <Text variant="total" colour={colours.accent}>
          {price ? formatPrice(price) : text.size.noFare}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  ticket: { borderRadius: radius.ticket, backgroundColor: colours.card },
  band: {
    gap: space.s,
    paddingHorizontal: space.gutter,
    paddingVertical: space.m,
    borderTopLeftRadius: radius.ticket - 1,
    borderTopRightRadius: radius.ticket - 1,
  },
  body: { gap: space.m, padding: space.gutter, paddingTop: space.l },
});
