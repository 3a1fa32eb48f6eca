import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { STAGES } from '@seberang/domain/status';
import { useText } from '../../stores/language';
import { layout } from '../../styles/layout';
import { statusLooks } from '../../styles/symbols';
import { colours, radius, space, tones } from '../../styles/theme';
import { Card } from '../kit/Card';
import { IconDisc } from '../kit/Icon';
import { Pill } from '../kit/Pill';
import { Hint, Text } from '../kit/Text';
import { ProgressStrip } from './ProgressStrip';

const DISC = 32;

const Dashes = () => (
  <View style={layout.fill}>
    <Svg width={DISC} height="100%" style={StyleSheet.absoluteFill} aria-hidden>
      <Line
        x1={DISC / 2}
        x2={DISC / 2}
        y1={4}
        y2="100%"
        stroke={colours.muted}
        strokeWidth={2}
        strokeDasharray="4 4"
      />
    </Svg>
  </View>
);

function Entry({ event, current, last }) {
  const text = useText();
  const { icon, tone } = statusLooks[event.status];
  const { ink, ground } = tones[current ? tone : 'neutral'];
  return (
    <View role="listitem" testID="timeline-entry" accessible style={styles.entry}>
      <View>
        <IconDisc name={icon} size={DISC} colour={ink} ground={ground} />
        {!last && <Dashes />}
      </View>
      <View style={[layout.fill, styles.words, !last && styles.gapBelow]}>
        <View style={layout.spread}>
          <Text variant="strong">{text.statuses[event.status]}</Text>
          {current && <Pill label={text.detail.current} tone={tone} />}
        </View>
        <Hint>{text.instant(event.created_at)}</Hint>
        {event.note && (
          <Text variant="small" colour={colours.label} style={styles.note}>
            {event.note}
          </Text>
        )}
      </View>
    </View>
  );
}

/** What has happened, newest first, under the progress strip and the `next` line. */
export function Timeline({ booking, next }) {
  const text = useText();
  return (
    <Card>
      <View style={layout.spread}>
        <Text variant="section" heading={2}>
          {text.detail.timeline}
        </Text>
        <Hint>{text.detail.timeZone}</Hint>
      </View>
      {STAGES.includes(booking.status) && <ProgressStrip status={booking.status} />}
      {next && (
        <Text variant="label" style={styles.next}>
          {next}
        </Text>
      )}
      <View role="list">
        {[...booking.events].reverse().map((event, index, all) => (
          <Entry
            key={event.id}
            event={event}
            current={index === 0}
            last={index === all.length - 1}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: space.m },
  words: { paddingTop: 3 },
  gapBelow: { paddingBottom: space.l },
  note: { marginTop: 6, padding: space.s, borderRadius: space.s, backgroundColor: colours.page },
  next: { padding: space.m, borderRadius: radius.field, backgroundColor: colours.tint },
});
