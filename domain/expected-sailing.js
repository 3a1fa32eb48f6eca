/** The statuses in which a booking waits for a ship. */
export const WAITING_STATUSES = ['confirmed', 'received_at_port'];

export const isWaiting = (status) => WAITING_STATUSES.includes(status);

/** The day by which a vehicle meets a cut-off or not. */
export const dayAtPort = ({ status, dropoff_date, received_on }) =>
  (status === 'received_at_port' && received_on) || dropoff_date;

export const hasMissedDropoff = ({ status, dropoff_date }, today) =>
  status === 'confirmed' && dropoff_date < today;

const order = ({ departs_on, id }) => `${departs_on} ${id}`;

const plannedOn = (sailings, route_id) =>
  sailings
    .filter((sailing) => sailing.route_id === route_id && sailing.state === 'planned')
    .sort((one, other) => (order(one) < order(other) ? -1 : 1));

const takesNewBookings = ({ full, departs_on }, today) => !full && departs_on >= today;

/** A route's sailings that take bookings, by departure: planned, and neither full nor late. */
export const openSailings = (sailings, route_id, today) =>
  plannedOn(sailings, route_id).filter((sailing) => takesNewBookings(sailing, today));

/**
 * The ship that a waiting booking is expected on, or undefined: its route's first planned sailing
 * whose cut-off it meets. One that is full or late leaving counts only if it is the booking's
 * `expected_sailing` already, and after a missed drop-off no other counts. So the answer never
 * changes merely because a day has passed.
 *
 * A booking that is not made yet needs only `route_id` and `dropoff_date`.
 */
export function expectedSailing(sailings, booking, today) {
  const isOwn = ({ id }) => Boolean(id) && id === booking.expected_sailing?.id;
  const takesIt = (sailing) =>
    isOwn(sailing) || (takesNewBookings(sailing, today) && !hasMissedDropoff(booking, today));
  return plannedOn(sailings, booking.route_id).find(
    (sailing) => sailing.cutoff_on >= dayAtPort(booking) && takesIt(sailing),
  );
}
