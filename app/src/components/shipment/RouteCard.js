import { StyleSheet, View } from 'react-native';
import { formatPrice } from '@seberang/domain/money';
import { useText } from '../../stores/language';
import { isOpen, lowestFare } from '../../shipment/tariff';
import { layout } from '../../styles/layout';
import { colours, radius, space } from '../../styles/theme';
import { RouteLine } from '../booking/RouteLine';
import { Choice, ChoiceMark } from '../kit/Choice';
import { Hint, Text } from '../kit/Text';

export function RouteCard({ tariff, routeId, chosen, onPress }) {
  const text = useText();
  const lowest = lowestFare(tariff, routeId);
  const reason = isOpen(tariff, routeId) ? text.routeStep.noFares : text.routeStep.closed;
  const lead = lowest ? text.routeStep.from(lowest.vehicleType) : reason;
  const price = lowest ? formatPrice(lowest.price) : '';
  const state = { chosen: chosen && Boolean(lowest), disabled: !lowest };

  return (
    <Choice
      label={`${text.route(routeId)}, ${lead} ${price}`.trim()}
      onPress={onPress}
      style={styles.card}
      {...state}
    >
      <RouteLine routeId={routeId} muted={!lowest} />
      <View style={layout.row}>
        <View style={[layout.fill, styles.fare]}>
          <Hint colour={colours.label} style={layout.shrink}>
            {lead}
          </Hint>
          {lowest && (
            <Text variant="lead" colour={colours.accent}>
              {price}
            </Text>
          )}
        </View>
        <ChoiceMark {...state} />
      </View>
    </Choice>
  );
}

const styles = StyleSheet.create({
  fare: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  card: {
    gap: space.xs,
    paddingHorizontal: space.l,
    paddingVertical: 10,
    borderRadius: radius.card,
  },
});
