import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { sailingLooks } from '../../styles/symbols';
import { colours, radius, shadows, space } from '../../styles/theme';
import { RouteLine } from '../../components/booking/RouteLine';
import { Gradient } from '../../components/kit/Gradient';
import { Pill } from '../../components/kit/Pill';
import { Text } from '../../components/kit/Text';
import { Touchable } from '../../components/kit/Touchable';

/** A sailing's ticket: its vessel on an orange band, over its ports and their dates. */
export function SailingTicket({ sailing }) {
  const text = useText();
  const { vessel, state } = sailing;
  return (
    <View style={styles.ticket}>
      <Gradient name="action" style={[layout.spread, styles.band]}>
        <Text variant="lead" colour={colours.onDark} style={layout.shrink}>
          {vessel}
        </Text>
        <Pill label={text.sailings.states[state]} ground={colours.card} {...sailingLooks[state]} />
      </Gradient>
      <View style={styles.body}>
        <RouteLine routeId={sailing.route_id} />
        <View style={layout.spread}>
          <Pill label={text.date(sailing.departs_on)} />
          <Pill label={text.date(sailing.arrives_on)} tone="success" />
        </View>
      </View>
    </View>
  );
}

export const SailingCard = memo(function SailingCard({ sailing, onOpen }) {
  const text = useText();
  const spoken = [
    sailing.vessel,
    text.sailings.states[sailing.state],
    text.labels.from,
    text.origin(sailing.route_id),
    text.labels.to,
    text.destination(sailing.route_id),
    text.date(sailing.departs_on),
    text.date(sailing.arrives_on),
  ];
  return (
    <Touchable aria-label={spoken.join(', ')} onPress={() => onOpen(sailing)} style={styles.card}>
      <SailingTicket sailing={sailing} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  // The keyboard's ring is drawn beneath the ticket, so it has to stand clear of it.
  card: { borderRadius: radius.card, outlineOffset: 2 },
  ticket: { borderRadius: radius.card, backgroundColor: colours.card, ...shadows.card },
  band: {
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  body: { gap: space.s, paddingHorizontal: space.l, paddingVertical: space.m },
});
