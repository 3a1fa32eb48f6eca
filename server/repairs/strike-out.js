import { previousStatus } from '../../domain/status.js';
import { addUpdate } from '../bookings/timeline.js';
import { query } from '../db/query.js';

const deleteEvents = query((qb, $, { idIn }) =>
  qb.deleteFrom('status_events').where(idIn('booking_id', $.ids)).where('status', '=', $.status),
);

/** What each status set on the booking, which goes with it. */
const SET_BY = {
  received_at_port: { received_on: null },
  dispatched: { sailing_id: null },
  arrived: {},
  collected: {},
  cancelled: { cancelled_reason: null },
};

const PUT_BACK = Object.fromEntries(
  Object.entries(SET_BY).map(([status, cleared]) => [
    status,
    query((qb, $, { idIn }) =>
      qb
        .updateTable('bookings')
        .set({ ...cleared, status: previousStatus(status) })
        .where(idIn('id', $.ids)),
    ),
  ]),
);

/**
 * Strikes out `events`, each the newest of a locked booking that is in `status`, and adds the update
 * that says so. An event is `{ booking_id, actor_name }`. Its unsent mail then has nothing to tell,
 * and is dropped. The caller must go on to give the bookings their ships.
 */
export async function strikeOut(tx, status, events, reason) {
  const idsOf = (some) => some.map(({ booking_id }) => booking_id);
  const ids = JSON.stringify(idsOf(events));
  await deleteEvents(tx, { ids, status });
  await PUT_BACK[status](tx, { ids });

  const changes = { status: { from: status, to: previousStatus(status) } };
  for (const entered_by of new Set(events.map(({ actor_name }) => actor_name))) {
    const theirs = idsOf(events.filter(({ actor_name }) => actor_name === entered_by));
    await addUpdate(tx, theirs, {
      kind: 'undone',
      changes,
      note: reason,
      entered_by,
      actor_id: null,
    });
  }
}
