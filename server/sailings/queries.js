import { sql } from 'kysely';
import { WAITING_STATUSES } from '../../domain/expected-sailing.js';
import { message } from '../../domain/rule.js';
import { query } from '../db/query.js';
import { DAY, instant } from '../db/values.js';
import { conflict, invalid, notFound } from '../http/errors.js';

/** A sailing as the API shows it. */
export const SAILING = [
  'id',
  'route_id',
  'vessel',
  'departs_on',
  'arrives_on',
  'cutoff_on',
  'full',
  'state',
  'revision',
  'previous_departs_on',
  'previous_arrives_on',
];

export const RECENT_DAYS = 14;

/** Like `query`, for rows with `full`, which is stored as 0 or 1. */
export function querySailings(build) {
  const run = query(build);
  return async (db, values) =>
    (await run(db, values)).map((sailing) => ({ ...sailing, full: Boolean(sailing.full) }));
}

const sailings = (qb) => qb.selectFrom('sailings').select(SAILING);
const byDeparture = (qb) => sailings(qb).orderBy('departs_on').orderBy('id');

/** The bookings in `statuses` whose `column` names the sailing in the query around it. */
const bookingsBy = (qb, column, statuses) =>
  qb
    .selectFrom('bookings')
    .whereRef(column, '=', 'sailings.id')
    .where('status', 'in', statuses.map(sql.lit));
const aboard = (qb) => bookingsBy(qb, 'sailing_id', ['dispatched']);
const waiting = (qb) => bookingsBy(qb, 'given_sailing_id', WAITING_STATUSES);
const count = (rows) => rows.select(sql`cast(count(*) as integer)`.as('count'));

const selectSailing = querySailings((qb, $) => sailings(qb).where('id', '=', $.id));
const selectWithRecent = querySailings((qb, $) =>
  byDeparture(qb)
    .select([count(waiting(qb)).as('waiting'), count(aboard(qb)).as('aboard')])
    .where(({ eb, or, exists }) =>
      or([
        eb('state', '<>', 'arrived'),
        eb('arrived_at', '>', $.since),
        exists(aboard(qb).select('status')),
      ]),
    ),
);
const selectPlannedAnd = querySailings((qb, $, { anyOf, idIn }) =>
  sailings(qb)
    .where(sql`route_id ${anyOf($.routeIds)}`)
    .where('state', '=', 'planned')
    .union(sailings(qb).where(idIn('id', $.ids))),
);

/** Those planned or at sea. */
export const listSailings = querySailings((qb) => byDeparture(qb).where('state', '<>', 'arrived'));

/** The same, with those that arrived lately or still have vehicles aboard, and with counts. */
export const listWithRecent = (db) => selectWithRecent(db, { since: instant(-RECENT_DAYS * DAY) });

const distinct = (values) => JSON.stringify([...new Set(values)].filter(Boolean));

/** Those planned on some routes, and those with `ids`, in no order. */
export const listPlannedAnd = (db, { routeIds, ids = [] }) =>
  selectPlannedAnd(db, { routeIds: distinct(routeIds), ids: distinct(ids) });

export async function readSailing(db, id) {
  const [sailing] = await selectSailing(db, { id });
  if (!sailing) throw notFound('sailingNotFound');
  return sailing;
}

/** The refusal of something that a sailing's state rules out. */
export const wrongState = (messageCode, sailing) =>
  conflict('invalid_transition', message(messageCode), { extra: { sailing } });

/** Refuses a caller who says that they saw another revision. */
export function requireRevision(sailing, { revision }) {
  if ((revision ?? sailing.revision) === sailing.revision) return;
  throw conflict('stale', message('sailingStale'), { extra: { sailing } });
}

/** Refuses a `sailing_id` that cannot carry this booking. */
export async function requireBoardable(db, id, { route_id }) {
  const [sailing] = await selectSailing(db, { id });
  const refuse = (messageCode) => invalid({ sailing_id: message(messageCode) });
  if (!sailing) throw refuse('sailingNotFound');
  if (sailing.route_id !== route_id) throw refuse('sailingOtherRoute');
  if (sailing.state === 'arrived') throw refuse('sailingArrived');
}
