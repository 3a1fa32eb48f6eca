import { query, queryOne, slotsFor } from './query.js';
import { fingerprint, instant } from './values.js';

// A record of each account that was removed, which names nobody. By it a restore removes the
// account again, and SQLite's file is cleared of what the account left.

const insertRemoval = query((qb) =>
  qb
    .insertInto('removed_users')
    .values(slotsFor(['id_hash', 'removed_at']))
    .onConflict((conflict) => conflict.doNothing()),
);

export const recordRemoval = (tx, userId) =>
  insertRemoval(tx, { id_hash: fingerprint(userId), removed_at: instant() });

/** When the first and last removals that may have left something were made; nulls for none. */
export const findUnerased = queryOne((qb) =>
  qb
    .selectFrom('removed_users')
    .select(({ fn }) => [fn.min('removed_at').as('first'), fn.max('removed_at').as('last')])
    .where('erased_at', 'is', null),
);

export const markErased = query((qb, $) =>
  qb
    .updateTable('removed_users')
    .set({ erased_at: $.now })
    .where('erased_at', 'is', null)
    .where('removed_at', '<=', $.last),
);
