import { today } from './dates.js';
import { hasMissedDropoff, isWaiting } from './expected-sailing.js';

const NONE = { kind: 'none' };

function onSailing({ previous_arrives_on: previous }, sailing, kind) {
  const date = sailing.arrives_on;
  return { kind, sailing, date, earlier: previous && previous !== date ? previous : undefined };
}

function whileWaiting(booking, day) {
  const { expected_sailing: sailing, previous_arrives_on: earlier } = booking;
  if (!sailing) return earlier ? { kind: 'no_ship', earlier } : NONE;
  return onSailing(booking, sailing, sailing.departs_on < day ? 'late_leaving' : 'expected');
}

/** The Malaysian day on which a booking reached its status, if its `events` are loaded. */
export function dayOfStatus({ status, events }) {
  const event = events?.find((each) => each.status === status);
  return event && today(Date.parse(event.created_at));
}

/**
 * What can honestly be said on `day` about when a vehicle arrives. The ship and its dates are the
 * booking's own, as the server gave them.
 *
 * | `kind`         | The vehicle                              | `date`          |
 * | -------------- | ---------------------------------------- | --------------- |
 * | `missed`       | was not dropped off on its day           | that day        |
 * | `expected`     | waits for `sailing`                      | its arrival     |
 * | `late_leaving` | waits for `sailing`, which is overdue    | its arrival     |
 * | `no_ship`      | had a ship, and waits for another        |                 |
 * | `aboard`       | is on `sailing`                          | its arrival     |
 * | `late`         | is on `sailing`, whose arrival is past   | that arrival    |
 * | `ready`        | can be collected                         | when it arrived |
 * | `none`         | has never had a ship, or needs none now  |                 |
 *
 * `earlier` is the arrival date that this customer was given before.
 */
export function arrivalOf(booking, day = today()) {
  const { status, sailing, dropoff_date } = booking;
  if (hasMissedDropoff(booking, day)) return { kind: 'missed', date: dropoff_date };
  if (isWaiting(status)) return whileWaiting(booking, day);
  if (status === 'dispatched' && sailing) {
    return onSailing(booking, sailing, sailing.arrives_on < day ? 'late' : 'aboard');
  }
  return status === 'arrived' ? { kind: 'ready', date: dayOfStatus(booking) } : NONE;
}

/** An arrival as one sentence of the catalogue `text`, or undefined when there is nothing to say. */
export const wordArrival = (text, arrival) =>
  (arrival.date ?? arrival.earlier) && text.arrival.sentences[arrival.kind](arrival);
