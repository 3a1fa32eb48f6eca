import { dayAtPort, hasMissedDropoff } from './expected-sailing.js';
import { SAILING_FIELDS } from './sailing.js';

// Why a booking's ship or date changed, and how. `from` is the ship as its customer knew it, and
// `to` the one that it has now. Either may be undefined.

/** An update with one of these causes comes straight after the event or correction that led to it. */
export const FOLLOWING_CAUSES = [
  'received',
  'received_early',
  'received_late',
  'other_ship',
  'unnamed_ship',
  'real_dates',
  'undone',
];

/** The ship has sailed without the vehicle. */
export const LEFT_CAUSES = ['left_behind', 'left_before_dropoff', 'missed_dropoff'];

export const CAUSES = [
  ...['postponed', 'delayed', 'brought_forward', 'vessel_changed', 'cutoff_moved', 'called_off'],
  ...LEFT_CAUSES,
  ...['earlier_ship', 'ship_found', 'new_dropoff', 'moved'],
  ...FOLLOWING_CAUSES,
];

function causeOnSameShip(from, to) {
  if (to.departs_on > from.departs_on) return 'postponed';
  if (to.arrives_on > from.arrives_on) return 'delayed';
  const isSooner = to.departs_on < from.departs_on || to.arrives_on < from.arrives_on;
  return isSooner ? 'brought_forward' : 'vessel_changed';
}

function causeOfSailingWithout(booking, today) {
  if (booking.status === 'received_at_port') return 'left_behind';
  return hasMissedDropoff(booking, today) ? 'missed_dropoff' : 'left_before_dropoff';
}

/** `left` is what has become of `from`, which is nothing if it was removed. */
function causeInTimetable({ booking, from, left, to, today }) {
  if (!from) return to ? 'ship_found' : 'called_off';
  if (from.id === to?.id) return causeOnSameShip(from, to);
  if (!left) return 'called_off';
  if (left.state !== 'planned') return causeOfSailingWithout(booking, today);
  if (left.cutoff_on < dayAtPort(booking)) return 'cutoff_moved';
  return left.departs_on > from.departs_on ? 'postponed' : 'earlier_ship';
}

function causeWithEvent({ booking, from, to }) {
  if (booking.status === 'dispatched') {
    if (!to) return 'unnamed_ship';
    return from?.id === to.id ? 'real_dates' : 'other_ship';
  }
  if (!from) return 'received';
  return from.cutoff_on < dayAtPort(booking) ? 'received_late' : 'received_early';
}

const causeWithChange = (situation) =>
  ({ confirmed: 'new_dropoff', dispatched: 'moved' })[situation.booking.status] ??
  causeInTimetable(situation);

const CAUSE_BY_STEP = {
  timetable: causeInTimetable,
  event: causeWithEvent,
  change: causeWithChange,
  undo: () => 'undone',
};

/**
 * The `changes` and `cause` of an update, or undefined if the customer has nothing to learn. `step`
 * is what happened: an `event`, a `change` or an `undo` of the booking, or else the `timetable`
 * changed. Another ship gives every field, alike or not.
 */
export function shipChange(step, situation) {
  const { booking, from, to } = situation;
  const known = { ...from, arrives_on: booking.given_arrives_on };
  const changes = SAILING_FIELDS.map((field) => [
    field,
    { from: known[field] ?? null, to: to?.[field] ?? null },
  ]).filter(([, change]) => from?.id !== to?.id || change.from !== change.to);
  if (changes.length === 0) return;
  return { changes: Object.fromEntries(changes), cause: CAUSE_BY_STEP[step](situation) };
}
