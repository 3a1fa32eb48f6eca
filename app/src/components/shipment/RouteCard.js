import { StyleSheet, View } from 'react-native';
import { formatPrice } from '../../../../domain/money.js';
import { text } from '../../config/text';
import { isOpen, lowestFare } from '../../shipment/tariff';
import { layout } from '../../styles/layout';
import { colours, radius, space } from '../../styles/theme';
import { RouteLine } from '../booking/RouteLine';
import { Choice, ChoiceMark } from '../kit/Choice';
import { Hint, Text } from '../kit/Text';

export function RouteCard({ tariff, routeId, chosen, onPress }) {
  const lowest = lowestFare(tariff, routeId);
  const reason = isOpen(tariff, routeId) ? text.routeStep.noFares : text.routeStep.closed;
  const lead = lowest ? `${text.routeStep.from(lowest.vehicleType)} ` : reason;
  const price = lowest ? formatPrice(lowest.price) : '';
  const state = { chosen: chosen && Boolean(lowest), disabled: !lowest };

  return (
    <Choice
      label={`${text.route(routeId)}, ${lead}${price}`}
      onPress={onPress}
      style={styles.card}
      {...state}
    >
      <RouteLine routeId={routeId} muted={!lowest} />
      <View style={layout.row}>
        <Hint colour={colours.label} style={layout.fill}>
          {lead}
          <Text variant="lead" colour={colours.accent}>
            {price}
          </Text>
        </Hint>
        <ChoiceMark {...state} />
      </View>
    </Choice>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.xs,
    paddingHorizontal: space.l,
    paddingVertical: 10,
    borderRadius: radius.card,
  },
});
