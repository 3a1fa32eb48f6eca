import { formatPrice } from '@seberang/domain/money';
import { isActive } from '@seberang/domain/status';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { colours } from '../../styles/theme';
import { Hint, Text } from '../../components/kit/Text';
import { VehicleRows } from '../../components/vehicle/VehicleRows';

const TearLine = () => (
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
);

/** What was booked, and at what price. */
export function VehicleAndFare({ booking }) {
  const text = useText();
  return (
    <>
      <VehicleRows
        vehicle={booking}
        before={[[text.labels.dropoff, text.date(booking.dropoff_date)]]}
      />
      <TearLine />
      <View testID="ticket-total" style={layout.spread}>
        <View style={layout.shrink}>
          <Text variant="strong">{text.detail.quoted}</Text>
          {isActive(booking.status) && <Hint>{text.review.payAtPort}</Hint>}
        </View>
        <Text variant="total" colour={colours.accent}>
          {formatPrice(booking.quoted_price_myr)}
        </Text>
      </View>
    </>
  );
}
