import { today } from './dates.js';
import { expectedSailing } from './sailing.js';

const NONE = { kind: 'none' };

function onSailing(sailing, kind) {
  const { arrives_on: date, previous_arrives_on: previous } = sailing;
  return { kind, sailing, date, earlier: previous && previous !== date ? previous : undefined };
}

/**
 * What can honestly be said about when a vehicle arrives, given the timetable `sailings`.
 *
 * | `kind`     | The vehicle                             | `date`            |
 * | ---------- | --------------------------------------- | ----------------- |
 * | `missed`   | was not dropped off on its day          | that day          |
 * | `expected` | should go on the planned `sailing`      | its arrival       |
 * | `aboard`   | is on `sailing`                         | its arrival       |
 * | `late`     | is on `sailing`, whose arrival is past  | that arrival      |
 * | `ready`    | can be collected                        | when it arrived, if `events` are loaded |
 * | `none`     | has no known sailing, or needs none now |                   |
 *
 * `earlier` is the arrival date that was given before the present one.
 */
export function arrivalOf(booking, sailings = [], day = today()) {
  const { status, sailing, dropoff_date } = booking;
  if (status === 'confirmed' && dropoff_date < day) return { kind: 'missed', date: dropoff_date };
  if (status === 'confirmed' || status === 'received_at_port') {
    const expected = expectedSailing(sailings, booking, day);
    return expected ? onSailing(expected, 'expected') : NONE;
  }
  if (status === 'dispatched' && sailing) {
    return onSailing(sailing, sailing.arrives_on < day ? 'late' : 'aboard');
  }
  if (status !== 'arrived') return NONE;
  const arrived = booking.events?.find((event) => event.status === 'arrived');
  return { kind: 'ready', date: arrived && today(Date.parse(arrived.created_at)) };
}

/** An arrival as one sentence of the catalogue `text`, or undefined when there is nothing to say. */
export const wordArrival = (text, arrival) =>
  arrival.date && text.arrival.sentences[arrival.kind](arrival);
