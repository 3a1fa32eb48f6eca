import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { unbroken } from '@seberang/domain/text';
import { timelineOf, wordEntry } from '@seberang/domain/timeline';
import { useText } from '../../stores/language';
import { useProfile } from '../../stores/session';
import { layout } from '../../styles/layout';
import { statusLooks, updateLooks } from '../../styles/symbols';
import { colours, space, tones } from '../../styles/theme';
import { Card } from '../kit/Card';
import { IconDisc } from '../kit/Icon';
import { Hint, Text } from '../kit/Text';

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

function Entry({ entry, author, newest, last, noteAction }) {
  const text = useText();
  const { title, changes } = wordEntry(text, entry);
  const { icon, tone } = statusLooks[entry.status] ?? updateLooks[entry.kind] ?? updateLooks.note;
  const { ink, ground } = tones[newest ? tone : 'neutral'];
  const action = entry.note && entry.by === 'port' && noteAction?.(entry);
  return (
    <View role="listitem" testID="timeline-entry" accessible={!action} style={styles.entry}>
      <View>
        <IconDisc name={icon} size={DISC} colour={ink} ground={ground} />
        {!last && <Dashes />}
      </View>
      <View style={[layout.fill, !last && styles.gapBelow]}>
        <Text variant="strong">{title}</Text>
        <Hint>{`${text.instant(entry.created_at)} · ${unbroken(author)}`}</Hint>
        {changes.map((line) => (
          <Text key={line} variant="label" colour={colours.label} style={styles.change}>
            {line}
          </Text>
        ))}
        {entry.note && (
          <Text variant="small" colour={colours.label} style={styles.note}>
            {entry.note}
          </Text>
        )}
        {action}
      </View>
    </View>
  );
}

/**
 * What has happened, newest first: status events and updates, and who made each.
 * `noteAction(entry)` gives a control to put under each note that the port wrote.
 */
export function Timeline({ booking, noteAction }) {
  const text = useText();
  const { by } = text.timeline;
  const own = useProfile()?.id === booking.user_id;
  const authors = { customer: own ? by.you : by.customer, port: by.port };
  const entries = timelineOf(booking).reverse();
  return (
    <Card style={styles.card}>
      <View style={layout.spread}>
        <Text variant="lead" heading={2}>
          {text.detail.timeline}
        </Text>
        <Hint>{text.detail.timeZone}</Hint>
      </View>
      <View role="list">
        {entries.map((entry, index) => (
          <Entry
            key={entry.id}
            entry={entry}
            author={authors[entry.by]}
            noteAction={noteAction}
            newest={index === 0}
            last={index === entries.length - 1}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.m, paddingTop: space.l },
  entry: { flexDirection: 'row', gap: space.m },
  gapBelow: { paddingBottom: space.l },
  change: { marginTop: 2 },
  note: { marginTop: 6, padding: space.s, borderRadius: space.s, backgroundColor: colours.page },
});
