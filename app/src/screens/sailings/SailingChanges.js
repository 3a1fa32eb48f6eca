import { useState } from 'react';
import { useText } from '../../stores/language';
import { Banner } from '../../components/kit/Banner';

const DATES = { departs_on: 'departs', arrives_on: 'arrives', cutoff_on: 'cutoff' };
const FIELDS = ['state', 'vessel', 'full', ...Object.keys(DATES)];

/**
 * Keeps a sailing as the clerk has `seen` it, and lists which of `fields` have `changed` since.
 * Nothing has while `saving`, since the change may be the clerk's own.
 */
export function useSeenSailing(sailing, { saving, fields = FIELDS }) {
  const [seen, see] = useState(sailing);
  const changed = saving ? [] : fields.filter((field) => sailing[field] !== seen[field]);
  return { sailing, seen, see, changed, unseen: changed.length > 0 };
}

function lineOf(text, field, from, to) {
  const words = text.sailings;
  if (field === 'state') return words.meanwhile.moved[to.state](to.vessel);
  if (field === 'full') return to.full ? words.meanwhile.full : words.meanwhile.notFull;
  if (field === 'vessel') return words.meanwhile.changed(words.vessel, from.vessel, to.vessel);
  const [was, now] = [from, to].map((sailing) => text.shortDate(sailing[field]));
  return words.meanwhile.changed(words[DATES[field]], was, now);
}

/** What a colleague changed, from `useSeenSailing`. Nothing is saved until it is acknowledged. */
export function SailingChanges({ meanwhile: { sailing, seen, see, changed }, onSeen }) {
  const text = useText();
  const words = text.sailings.meanwhile;
  if (!changed.length) return null;
  function acknowledge() {
    see(sailing);
    onSeen();
  }
  return (
    <Banner
      tone="warning"
      title={words.title}
      message={changed.map((field) => lineOf(text, field, seen, sailing)).join('\n')}
      action={{ label: words.action, onPress: acknowledge }}
    />
  );
}
