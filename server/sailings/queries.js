import { message } from '../../domain/rule.js';
import { query, queryOne } from '../db/query.js';
import { DAY, instant } from '../db/values.js';
import { conflict, invalid, notFound } from '../http/errors.js';

/** A sailing as the API shows it. */
export const SAILING = [
  'id',
  'route_id',
  'vessel',
  'departs_on',
  'arrives_on',
  'state',
  'previous_departs_on',
  'previous_arrives_on',
];

export const RECENT_DAYS = 14;

/** A query for the bookings that name the sailing in the query around it. */
export const bookingsOnSailing = (qb) =>
  qb.selectFrom('bookings').select('status').whereRef('sailing_id', '=', 'sailings.id');

const sailings = (qb) => qb.selectFrom('sailings').select(SAILING);
const byDeparture = (qb) => sailings(qb).orderBy('departs_on').orderBy('id');

const selectSailing = queryOne((qb, $) => sailings(qb).where('id', '=', $.id));
const selectLocked = queryOne((qb, $, { locked }) => locked(sailings(qb).where('id', '=', $.id)));
const selectWithRecent = query((qb, $) =>
  byDeparture(qb).where(({ eb, or, exists }) =>
    or([
      eb('state', '<>', 'arrived'),
      eb('arrived_at', '>', $.since),
      exists(bookingsOnSailing(qb).where('status', '=', 'dispatched')),
    ]),
  ),
);

/** Those planned or at sea. */
export const listSailings = query((qb) => byDeparture(qb).where('state', '<>', 'arrived'));

/** The same, with those that arrived lately or still have vehicles aboard. */
export const listWithRecent = (db) => selectWithRecent(db, { since: instant(-RECENT_DAYS * DAY) });

function found(sailing) {
  if (!sailing) throw notFound('sailingNotFound');
  return sailing;
}

export const readSailing = async (db, id) => found(await selectSailing(db, { id }));

/** Holds the sailing, if there is one, until the transaction ends. Take it before its bookings. */
export const lockSailing = (tx, id) => selectLocked(tx, { id });

export const lockSailingOrThrow = async (tx, id) => found(await lockSailing(tx, id));

/** The refusal of something that a sailing's state rules out. */
export const wrongState = (messageCode, sailing) =>
  conflict('invalid_transition', message(messageCode), { extra: { sailing } });

/** Refuses a `sailing_id` that cannot carry this booking. */
export function requireBoardable(sailing, { route_id }) {
  const refuse = (messageCode) => invalid({ sailing_id: message(messageCode) });
  if (!sailing) throw refuse('sailingNotFound');
  if (sailing.route_id !== route_id) throw refuse('sailingOtherRoute');
  if (sailing.state === 'arrived') throw refuse('sailingArrived');
}
