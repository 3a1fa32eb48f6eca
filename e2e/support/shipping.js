import { randomUUID } from 'node:crypto';
import { daysFromToday } from '../../domain/dates.js';
import { sailingDetails } from '../../server/test/support/people.js';
import { fillYard, setDropoffDate } from '../../server/test/support/yard.js';

/** What other people do to sailings and bookings, as steps of the world. */
export function shippingSteps(db, call, clerk) {
  const asClerk = (method, path, body) => call(method, path, clerk.token, body);
  const read = async ({ id }) => (await asClerk('GET', `/bookings/${id}`)).booking;
  const moveShip =
    (step) =>
    ({ id }, bookings, note) =>
      asClerk('POST', `/sailings/${id}/${step}`, {
        booking_ids: bookings?.map((each) => each.id),
        note,
      });

  return {
    /** A booking as staff now see it. */
    read,
    sailings: async () => (await asClerk('GET', '/sailings?arrived=recent')).sailings,
    addSailing: async (fields) =>
      (await asClerk('POST', '/sailings', sailingDetails(fields))).sailing,
    /** `changes` is the body of the call. */
    changeSailing: async ({ id }, changes) =>
      (await asClerk('PATCH', `/sailings/${id}`, changes)).sailing,
    removeSailing: ({ id }, note) => asClerk('DELETE', `/sailings/${id}`, { note }),
    depart: moveShip('depart'),
    /** With no bookings given, all that are aboard. */
    arrive: moveShip('arrive'),
    addNote: async ({ id }, note) =>
      (await asClerk('POST', `/bookings/${id}/notes`, { request_id: randomUUID(), note })).booking,
    /** By the clerk, unless a customer is given. */
    async change(booking, changes, customer) {
      const { id, revision } = await read(booking);
      const { token } = customer ?? clerk;
      return (await call('PATCH', `/bookings/${id}`, token, { revision, ...changes })).booking;
    },
    /** Makes a booking due today (0) or overdue (below 0), with no entry in its timeline. */
    setDropoff: ({ id }, days) => setDropoffDate(db, { id, dropoff_date: daysFromToday(days) }),
    /** Received cars with plates from YRD1001 up, each with its own customer and their `token`. */
    fillYard: (count, fields) => fillYard(db, clerk.profile.id, count, fields),
  };
}
