import { formatPrice } from '@seberang/domain/money';
import { ROUTE_IDS } from '@seberang/domain/routes';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { isOpen, lowestFares } from '../../shipment/tariff';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { vehicleIcons } from '../../styles/symbols';
import { colours, radius, space } from '../../styles/theme';
import { Choice, ChoiceGroup, ChoiceMark } from '../kit/Choice';
import { Icon } from '../kit/Icon';
import { Hint, Text } from '../kit/Text';

/** The origin above the destination, a line each, joined by a rail. */
export function RoutePorts({ routeId, muted }) {
  const text = useText();
  return (
    <View style={[layout.fill, styles.ports]}>
      <View style={styles.rail}>
        <View style={[styles.dot, muted && styles.muted]} />
        <View style={[styles.link, muted && styles.muted]} />
        <Icon name="map-marker" size={16} colour={muted ? colours.fieldBorder : colours.brand} />
      </View>
      <View style={layout.fill}>
        <Text variant="strong">{text.origin(routeId)}</Text>
        <Text variant="strong">{text.destination(routeId)}</Text>
      </View>
    </View>
  );
}

const RouteCard = memo(function RouteCard({ tariff, routeId, chosen, onChoose }) {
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
        <RoutePorts routeId={routeId} muted={disabled} />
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
});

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
  ports: { flexDirection: 'row', gap: 10 },
  rail: { alignItems: 'center', paddingTop: 6, paddingBottom: 3, width: 16 },
  dot: { width: 10, height: 10, borderRadius: 5, borderWidth: 2, borderColor: colours.brand },
  link: { flex: 1, borderLeftWidth: 2, borderColor: colours.brand },
  muted: { borderColor: colours.fieldBorder },
  fares: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.l },
});
