import { isOpenOn, lastOpenDay } from './closed-days.js';
import { expectedSailing, openSailings } from './expected-sailing.js';

const SHIPS_SHOWN = 3;

const earlierOf = (one, other) => (one < other ? one : other);
const byDeparture = (one, other) => one.sailing.departs_on.localeCompare(other.sailing.departs_on);

/** The last open day on or before a ship's cut-off, unless that is before `today`. */
const lastDropoffDay = (closed, { cutoff_on }, today) =>
  lastOpenDay(closed, { earliest: today, latest: cutoff_on });

/**
 * The ships to show beside a `trip`, which is `{ route_id, dropoff_date }`. `window` holds the days
 * that can be booked, and `booking` is the stored one whose date is being changed, if any.
 *
 * - `ships`: the next three that can still be made, and the trip's own, by departure. Each has its
 *   `sailing`, its `lastDay` for a drop-off, and the `date` that picking it sets: an open day for
 *   which the rule gives that very ship. Only the trip's own can be without those two.
 * - `chosen`: the trip's own sailing, if it has one
 * - `full`: the sailings that would be among them if they had room
 */
export function shipChoice({ sailings, closed, trip, booking, today, window }) {
  const { route_id, dropoff_date } = trip;
  const own = booking?.expected_sailing;
  // A booking is refreshed more often than the timetable, so its copy of its ship is the newer.
  const others = sailings.filter(({ id }) => id !== own?.id);
  const known = own ? [own, ...others] : others;
  const shipOn = (date) =>
    expectedSailing(known, { route_id, dropoff_date: date, expected_sailing: own }, today);
  const isBookable = (date) => date >= window.earliest && date <= window.latest;
  const isKept = (date) => date === booking?.dropoff_date;

  function shipOfTrip() {
    if (isKept(dropoff_date)) return own ?? undefined;
    return isBookable(dropoff_date) ? shipOn(dropoff_date) : undefined;
  }

  function offer(sailing) {
    const latest = earlierOf(sailing.cutoff_on, window.latest);
    const wanted = [
      dropoff_date,
      booking?.dropoff_date,
      lastOpenDay(closed, { ...window, latest }),
    ];
    const isUsable = (date) => isBookable(date) || (isKept(date) && date === today);
    const gives = (date) => (isKept(date) ? own : shipOn(date))?.id === sailing.id;
    const date = wanted.find((day) => day && isUsable(day) && isOpenOn(closed, day) && gives(day));
    return { sailing, date, lastDay: lastDropoffDay(closed, sailing, today) };
  }

  const ships = [];
  const withOwnRoom = own ? [{ ...own, full: false }, ...others] : others;
  for (const { id } of openSailings(withOwnRoom, route_id, today)) {
    const ship = offer(known.find((sailing) => sailing.id === id));
    if (ship.date && ships.push(ship) === SHIPS_SHOWN) break;
  }
  const lastOffered = ships.at(-1)?.sailing;
  const chosen = shipOfTrip();
  for (const sailing of [chosen, own]) {
    if (sailing && !ships.some((ship) => ship.sailing.id === sailing.id))
      ships.push(offer(sailing));
  }
  ships.sort(byDeparture);

  const isPassedOver = (sailing) =>
    sailing.full &&
    sailing.route_id === route_id &&
    sailing.state === 'planned' &&
    sailing.cutoff_on >= window.earliest &&
    sailing.departs_on <= (lastOffered?.departs_on ?? window.latest);
  return { ships, chosen, full: others.filter(isPassedOver) };
}

/** A booking's or a trip's arrival, where it is not the one that was `shown`. Null is no ship. */
export function arrivalChange(shown, sailing) {
  const now = sailing?.arrives_on ?? null;
  return shown && shown !== now ? { was: shown, now } : undefined;
}
