import { StyleSheet, View } from 'react-native';
import { unbroken } from '@seberang/domain/text';
import { saysNothing, timelineOf, wordEntry } from '@seberang/domain/timeline';
import { useText } from '../../stores/language';
import { useProfile } from '../../stores/session';
import { layout } from '../../styles/layout';
import { statusLooks, updateLooks } from '../../styles/symbols';
import { colours, space, tones } from '../../styles/theme';
import { Card } from '../kit/Card';
import { IconDisc } from '../kit/Icon';
import { Hint, Text } from '../kit/Text';

const DISC = 32;

function Entry({ entry, author, newest, last, noteAction }) {
  const text = useText();
  const { title, changes } = wordEntry(text, entry);
  const { icon, tone } = statusLooks[entry.status] ?? updateLooks[entry.kind] ?? updateLooks.note;
  const { ink, ground } = tones[newest ? tone : 'neutral'];
  const facts = entry.entered_by ? [...changes, text.detail.enteredBy(entry.entered_by)] : changes;
  const action = entry.note && entry.by === 'port' && noteAction?.(entry);
  return (
    <View
      role="listitem"
      testID="timeline-entry"
      accessible={!action}
      style={[styles.entry, !last && styles.linked]}
    >
      <IconDisc name={icon} size={DISC} colour={ink} ground={ground} style={styles.disc} />
      <Text variant="strong">{title}</Text>
      <Hint>{`${text.instant(entry.created_at)} · ${author}`}</Hint>
      {facts.length > 0 && (
        <Text variant="label" colour={colours.label} style={styles.change}>
          {facts.join('\n')}
        </Text>
      )}
      {entry.note && (
        <Text variant="small" colour={colours.label} style={styles.note}>
          {entry.note}
        </Text>
      )}
      {action}
    </View>
  );
}

/**
 * What has happened, newest first: status events and updates, and who made each. Only staff are
 * sent a clerk's name. `noteAction(entry)` gives a control to put under each of the port's notes.
 */
export function Timeline({ booking, noteAction }) {
  const text = useText();
  const { by } = text.timeline;
  const own = useProfile()?.id === booking.user_id;
  const entries = timelineOf(booking)
    .filter((entry) => !saysNothing(entry))
    .reverse();
  function authorOf({ by: side, actor_name }) {
    if (side === 'customer') return unbroken(own ? by.you : by.customer);
    return actor_name ? text.detail.byClerk(actor_name) : by.port;
  }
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
            author={authorOf(entry)}
            noteAction={noteAction}
            newest={index === 0}
            last={index === entries.length - 1}
          />
        ))}
      </View>
    </Card>
  );
}

const RAIL = 2;

const styles = StyleSheet.create({
  card: { gap: space.s, paddingTop: space.m, paddingBottom: space.l },
  // An entry's left border is the rail that joins its disc to the next.
  entry: {
    marginLeft: (DISC - RAIL) / 2,
    paddingLeft: DISC / 2 + space.m,
    borderLeftWidth: RAIL,
    borderLeftColor: colours.card,
  },
  linked: { paddingBottom: space.m, borderLeftColor: colours.border },
  disc: { position: 'absolute', top: 0, left: -(DISC + RAIL) / 2 },
  change: { marginTop: 2 },
  note: { marginTop: 6, padding: space.s, borderRadius: space.s, backgroundColor: colours.page },
});
