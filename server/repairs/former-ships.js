import { sql } from 'kysely';
import { WAITING_STATUSES } from '../../domain/expected-sailing.js';
import { FOLLOWING_CAUSES, LEFT_CAUSES } from '../../domain/ship-change.js';
import { literals } from '../bookings/columns.js';
import { query } from '../db/query.js';

// A full or late ship takes no new bookings, so the rule alone would not give back a place that a
// slip took away. The update that told the customer says which ship that was.

const updates = (qb) => qb.selectFrom('booking_updates').select(['booking_id', 'changes']);

const selectFollowing = query((qb, $, { idIn }) =>
  updates(qb)
    .where(idIn('booking_id', $.ids))
    .where('cause', 'in', literals(FOLLOWING_CAUSES))
    .where(
      'sequence',
      '=',
      sql`(select max(sequence) + 1 from status_events
        where status_events.booking_id = booking_updates.booking_id)`,
    ),
);

/** The changes of ship that came with these bookings' newest events. */
export const changesWithEvents = (tx, ids) => selectFollowing(tx, { ids: JSON.stringify(ids) });

/** The changes of ship of those whom a ship on `route_id` has sailed without, `since` an instant. */
export const changesOfLeftBehind = query((qb, $) =>
  updates(qb)
    .where(
      'booking_id',
      'in',
      qb
        .selectFrom('bookings')
        .select('id')
        .where('route_id', '=', $.route_id)
        .where('status', 'in', literals(WAITING_STATUSES)),
    )
    .where('cause', 'in', literals(LEFT_CAUSES))
    .where('created_at', '>=', $.since),
);

/** Maps a booking's id to the id of the one of `sailings` that its change took it off. */
export function formerShips(shipChanges, sailings) {
  const found = new Map();
  for (const { booking_id, changes } of shipChanges) {
    const { vessel, departs_on } = JSON.parse(changes);
    const ship = sailings.find(
      (each) => each.vessel === vessel?.from && each.departs_on === departs_on?.from,
    );
    if (ship) found.set(booking_id, ship.id);
  }
  return found;
}
