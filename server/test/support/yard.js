import { randomUUID } from 'node:crypto';
import { ROUTE_IDS } from '../../../domain/routes.js';
import { startSession } from '../../accounts/sessions.js';
import { createUser } from '../../accounts/users.js';
import { readBooking } from '../../bookings/detail.js';
import { moveBookings } from '../../bookings/timeline.js';
import { query } from '../../db/query.js';
import { lockTimetables } from '../../sailings/locks.js';
import { assignShips } from '../../shipping/assign-ships.js';
import { createBooking } from '../../shipping/create-booking.js';
import { bookingDetails } from './people.js';

let cars = 0;

/**
 * Puts `count` received cars in a yard, each with a customer of its own, far sooner than calls
 * could. Resolves to their bookings, each with its customer's `token`.
 */
export async function fillYard(db, staffId, count, changes) {
  async function book() {
    const number = ++cars;
    const { id, role } = await createUser(db, {
      email: `${randomUUID()}@example.com`,
      password_hash: '',
      full_name: `Yard Customer ${number}`,
      phone: `+6013${2_000_000 + number}`,
      role: 'customer',
    });
    const details = bookingDetails({ plate: `YRD${1000 + number}`, ...changes });
    const booking = await createBooking(db, { user_id: id, role }, details, {});
    return { id: booking.id, token: await startSession(db, { id, role }) };
  }
  const booked = await Promise.all(Array.from({ length: count }, book));
  const ids = booked.map(({ id }) => id);
  const receipt = { status: 'received_at_port', note: null, actor_id: staffId };
  await db.transaction(async (tx) => {
    await lockTimetables(tx, ROUTE_IDS);
    await moveBookings(tx, ids, receipt);
    await assignShips(tx, { ids, step: 'event', actor_id: staffId });
  });
  return Promise.all(
    booked.map(async ({ id, token }) => ({
      ...(await readBooking(db, { role: 'staff' }, id)),
      token,
    })),
  );
}

/** Gives a booking a drop-off date that no call would, such as today or a day gone by. */
export const setDropoffDate = query((qb, $) =>
  qb.updateTable('bookings').set({ dropoff_date: $.dropoff_date }).where('id', '=', $.id),
);
