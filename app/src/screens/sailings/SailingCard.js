import { troubleWith } from '@seberang/domain/sailing-desk';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/useToday';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { sailingLooks } from '../../styles/symbols';
import { colours, radius, shadows, space } from '../../styles/theme';
import { RouteLine } from '../../components/booking/RouteLine';
import { Gradient } from '../../components/kit/Gradient';
import { Pill } from '../../components/kit/Pill';
import { Text } from '../../components/kit/Text';
import { Touchable } from '../../components/kit/Touchable';

/** What is wrong with a sailing, whether it is full, and its load where that is known, as pills. */
export function useSailingMarks(sailing) {
  const words = useText().sailings;
  const trouble = troubleWith(sailing, useToday());
  const { state, full, cutoff_on, waiting, aboard } = sailing;
  const planned = state === 'planned';
  const plain = (label) => ({ label, tone: 'neutral' });
  return [
    trouble && { label: words.troubles[trouble](aboard), icon: 'alert', tone: 'warning' },
    planned && (full ? { label: words.full, tone: 'warning' } : plain(words.cutoffOn(cutoff_on))),
    waiting > 0 && plain(words.waiting(waiting)),
    aboard > 0 && state !== 'arrived' && plain(words.aboard(aboard)),
  ].filter(Boolean);
}

/**
 * A sailing's ticket: its vessel on an orange band, over its ports and their dates, and its marks.
 * With `button`, a Touchable's props, all but the marks can be tapped.
 */
export function SailingTicket({ sailing, button }) {
  const text = useText();
  const { vessel, state } = sailing;
  const marks = useSailingMarks(sailing);
  const Face = button ? Touchable : View;
  return (
    <View style={styles.ticket}>
      <Face style={styles.face} {...button}>
        <Gradient name="action" style={[layout.spread, styles.band]}>
          <Text variant="lead" colour={colours.onDark} style={layout.shrink}>
            {vessel}
          </Text>
          <Pill
            label={text.sailings.states[state]}
            ground={colours.card}
            {...sailingLooks[state]}
          />
        </Gradient>
        <View style={styles.body}>
          <RouteLine routeId={sailing.route_id} />
          <View style={layout.spread}>
            <Pill label={text.date(sailing.departs_on)} />
            <Pill label={text.date(sailing.arrives_on)} tone="success" />
          </View>
        </View>
      </Face>
      {marks.length > 0 && (
        <View style={[layout.wrap, styles.marks]}>
          {marks.map((mark) => (
            <Pill key={mark.label} {...mark} />
          ))}
        </View>
      )}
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
  const button = { 'aria-label': spoken.join(', '), onPress: () => onOpen(sailing) };
  return <SailingTicket sailing={sailing} button={button} />;
});

const styles = StyleSheet.create({
  // The keyboard's ring is drawn beneath the ticket, so it has to stand clear of it.
  face: { borderRadius: radius.card, outlineOffset: 2 },
  ticket: { borderRadius: radius.card, backgroundColor: colours.card, ...shadows.card },
  band: {
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  marks: { paddingHorizontal: space.l, paddingBottom: space.m },
  body: { gap: space.s, paddingHorizontal: space.l, paddingVertical: space.m },
});
