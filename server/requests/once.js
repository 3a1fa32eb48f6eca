import { sql } from 'kysely';
import { message } from '../../domain/rule.js';
import { lockUser } from '../accounts/users.js';
import { keepNewest } from '../db/newest.js';
import { query, slotsFor } from '../db/query.js';
import { DAY, HOUR, instant } from '../db/values.js';
import { conflict } from '../http/errors.js';

// A row says that the `request_id` of a user has made a `call`, such as "PATCH /bookings/:id", on
// the record `target`. `ids` is what the call's answer needs besides. A row with no call says that
// the id is closed: its user has been told that it saved nothing.

const KEPT = { made: 7 * DAY, closed: HOUR };
/** Past these an account's oldest ids are forgotten. A refusal could keep it from cancelling. */
export const MOST_IDS = { made: 2000, closed: 200 };
const CLOSED = { call: '', target: '', ids: '{}' };

const selectUses = query((qb, $) =>
  qb
    .selectFrom('requests')
    .select(['call', 'target', 'ids'])
    .where('user_id', '=', $.user_id)
    .where('request_id', '=', $.request_id)
    .orderBy('expires_at', 'desc'),
);
const insertUse = query((qb) =>
  qb
    .insertInto('requests')
    .values(slotsFor(['user_id', 'request_id', 'call', 'target', 'ids', 'expires_at'])),
);

const MAKE_ROOM = {
  made: keepNewest('requests', MOST_IDS.made - 1, sql`call <> ''`),
  closed: keepNewest('requests', MOST_IDS.closed - 1, sql`call = ''`),
};

async function record(tx, kind, use) {
  await MAKE_ROOM[kind](tx, use);
  await insertUse(tx, { ...use, expires_at: instant(KEPT[kind]) });
}

const isClosed = ({ call }) => call === CLOSED.call;

/** Resolves to the `ids` that were kept, if this very call has been made. Refuses a closed id. */
export async function findRepeat(db, request) {
  if (!request.request_id) return;
  const uses = await selectUses(db, request);
  if (uses.some(isClosed)) throw conflict('abandoned', message('abandoned'));
  const same = uses.find(({ call, target }) => call === request.call && target === request.target);
  return same && JSON.parse(same.ids);
}

/**
 * Runs `write()` in `tx`, unless `{ user_id, request_id, call, target }` is a repeat. Resolves to
 * the ids that `write` resolved to, now or the first time.
 */
export async function once(tx, request, write) {
  if (!request.request_id) return write();
  // A repeat or a settling that arrives meanwhile waits here.
  await lockUser(tx, { id: request.user_id });
  const kept = await findRepeat(tx, request);
  if (kept) return kept;
  const ids = await write();
  await record(tx, 'made', { ...request, ids: JSON.stringify(ids) });
  return ids;
}

/** Resolves to the `{ call, target, ids }` that an id made. If it made none, it now never will. */
export const settle = (db, request) =>
  db.transaction(async (tx) => {
    await lockUser(tx, { id: request.user_id });
    const [use] = await selectUses(tx, request);
    if (!use) await record(tx, 'closed', { ...request, ...CLOSED });
    else if (!isClosed(use)) return { ...use, ids: JSON.parse(use.ids) };
  });
