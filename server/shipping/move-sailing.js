import { sql } from 'kysely';
import { lockAboard, lockBookings } from '../bookings/locks.js';
import { moveBookings } from '../bookings/timeline.js';
import { query } from '../db/query.js';
import { instant } from '../db/values.js';
import { lockSailingOrThrow, wrongState } from '../sailings/queries.js';

const updateState = query((qb, $) =>
  qb
    .updateTable('sailings')
    .set({ state: $.state, arrived_at: sql`coalesce(arrived_at, ${$.arrived_at})` })
    .where('id', '=', $.id),
);

const DEPARTURE = {
  state: 'departed',
  status: 'dispatched',
  refusals: { arrived: 'sailingArrived' },
  reasonToSkip(booking, sailing) {
    if (booking.route_id !== sailing.route_id) return 'other_route';
    if (booking.sailing_id === sailing.id) return 'already_moved';
    return booking.status === 'received_at_port' ? null : 'wrong_status';
  },
};

const ARRIVAL = {
  state: 'arrived',
  status: 'arrived',
  refusals: { planned: 'sailingNotDeparted' },
  reasonToSkip(booking, sailing) {
    if (booking.sailing_id !== sailing.id) return 'not_aboard';
    return booking.status === 'dispatched' ? null : 'already_moved';
  },
};

/** Makes the call that takes a ship and its vehicles through `step`. */
const moveSailing =
  (step) =>
  async (tx, session, id, { booking_ids, note }) => {
    const sailing = await lockSailingOrThrow(tx, id);
    const refusal = step.refusals[sailing.state];
    if (refusal) throw wrongState(refusal, sailing);

    const bookings = await (booking_ids ? lockBookings(tx, booking_ids) : lockAboard(tx, id));
    const byId = new Map(bookings.map((booking) => [booking.id, booking]));
    const [moved, skipped] = [[], []];
    for (const each of new Set(booking_ids ?? byId.keys())) {
      const reason = byId.has(each) ? step.reasonToSkip(byId.get(each), sailing) : 'not_found';
      if (reason) skipped.push({ id: each, reason });
      else moved.push(each);
    }
    // A list with none of this ship's vehicles was meant for another, and there is no way back.
    const isAllWrong =
      skipped.length > 0 && skipped.every(({ reason }) => reason !== 'already_moved');
    if (moved.length === 0 && isAllWrong) return { moved, skipped };

    const { state, status } = step;
    await moveBookings(tx, moved, { status, note, sailing_id: id, actor_id: session.user_id });
    const arrived_at = state === 'arrived' ? instant() : null;
    await updateState(tx, { id, state, arrived_at });
    return { moved, skipped };
  };

export const depart = moveSailing(DEPARTURE);

/** Without `booking_ids`, everything aboard arrives. */
export const arrive = moveSailing(ARRIVAL);
