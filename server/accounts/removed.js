import { sql } from 'kysely';
import { query } from '../db/query.js';
import { fingerprint } from '../db/values.js';

const selectRemoved = query((qb, $, { anyOf }) =>
  qb
    .selectFrom('removed_users')
    .select('id_hash')
    .where(sql`id_hash ${anyOf($.hashes)}`),
);

/** Resolves to those of the `userIds` whose accounts have been removed. */
export async function findRemoved(db, userIds) {
  const idOf = new Map(userIds.map((id) => [fingerprint(id), id]));
  const removed = await selectRemoved(db, { hashes: JSON.stringify([...idOf.keys()]) });
  return removed.map(({ id_hash }) => idOf.get(id_hash));
}
