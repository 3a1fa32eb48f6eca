import { today } from './dates.js';
import { expectedSailing } from './sailing.js';

const NONE = { kind: 'none' };

function arrivalOn(sailing, kind) {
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
export function outlookOf(booking, sailings = [], day = today()) {
  const { status, sailing, dropoff_date } = booking;
  if (status === 'confirmed' && dropoff_date < day) return { kind: 'missed', date: dropoff_date };
  if (status === 'confirmed' || status === 'received_at_port') {
    const expected = expectedSailing(sailings, booking, day);
    return expected ? arrivalOn(expected, 'expected') : NONE;
  }
  if (status === 'dispatched' && sailing) {
    return arrivalOn(sailing, sailing.arrives_on < day ? 'late' : 'aboard');
  }
  if (status !== 'arrived') return NONE;
  const arrival = booking.events?.find((event) => event.status === 'arrived');
  return { kind: 'ready', date: arrival && today(Date.parse(arrival.created_at)) };
}

/** An outlook as one sentence of the catalogue `text`, or undefined when there is nothing to say. */
export const wordOutlook = (text, outlook) =>
  outlook.date && text.outlook.sentences[outlook.kind](outlook);
