import { datesFrom } from '@seberang/domain/sailing-desk';
import { useState } from 'react';
import { useFields } from '../../hooks/useForm';

const DATES = ['departs_on', 'arrives_on', 'cutoff_on'];

/**
 * A form of a sailing's fields and a note, which start as `startOf(edits)`. The arrival and the
 * cut-off move with the departure until they are edited.
 */
export function useSailingFields(rules, startOf) {
  const [edits, setEdits] = useState({});
  const start = { note: '', ...startOf(edits) };
  const values = { ...start, ...datesFrom(start, edits.departs_on ?? start.departs_on), ...edits };
  const change = (edit) => setEdits((before) => ({ ...before, ...edit }));
  const form = useFields(rules, values, change, { eager: DATES });
  const changed = Object.keys(edits).some((name) => edits[name] !== start[name]);
  return { ...form, rules, changed };
}
