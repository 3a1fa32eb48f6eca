import { formatPrice } from '@seberang/domain/money';
import { ROUTE_IDS } from '@seberang/domain/routes';
import { StyleSheet, View } from 'react-native';
import { isOpen, lowestFares } from '@seberang/domain/tariff';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { vehicleIcons } from '../../styles/symbols';
import { colours, radius, space } from '../../styles/theme';
import { Choice, ChoiceGroup, ChoiceMark } from '../../components/kit/Choice';
import { Icon } from '../../components/kit/Icon';
import { Hint, Text } from '../../components/kit/Text';
import { RoutePorts } from './RoutePorts';

function RouteCard({ tariff, routeId, chosen, onChoose }) {
  const text = useText();
  const words = text.routeStep;
  const fares = lowestFares(tariff, routeId);
  const disabled = !fares.length;
  const reason = isOpen(tariff, routeId) ? words.noFares : words.closed;
  const spoken = disabled ? [reason] : fares.map(words.lowest);
  const state = { chosen: chosen && !disabled, disabled };

  return (
    <Choice
      label={[text.route(routeId), ...spoken].join(', ')}
      onPress={() => onChoose(routeId)}
      style={styles.card}
      {...state}
    >
      <View style={layout.row}>
        <RoutePorts routeId={routeId} />
        <ChoiceMark {...state} />
      </View>
      <View style={styles.fares}>
        {disabled && <Hint colour={colours.label}>{reason}</Hint>}
        {fares.map(({ vehicleType, price }) => (
          <View key={vehicleType} style={layout.tightRow}>
            <Icon name={vehicleIcons[vehicleType]} colour={colours.label} />
            <Text variant="label" colour={colours.accent} style={layout.shrink}>
              {words.from(formatPrice(price))}
            </Text>
          </View>
        ))}
      </View>
    </Choice>
  );
}

/** The four routes, each with its lowest fares or why it takes no bookings. */
export function RouteCards({ tariff, value, onChoose }) {
  return (
    <ChoiceGroup label={useText().labels.route}>
      {ROUTE_IDS.map((routeId) => (
        <RouteCard key={routeId} chosen={routeId === value} {...{ tariff, routeId, onChoose }} />
      ))}
    </ChoiceGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingHorizontal: space.l, paddingVertical: 10, borderRadius: radius.card },
  fares: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.l },
});
