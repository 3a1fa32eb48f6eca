import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { query } from '../db/query.js';

// Where a file's data came from, by which a restore judges what the replaced file can vouch for.
// The `lineage` table has one row:
//
// - `id` names one unbroken record of removals. Backups share it, and so does a restored file if
//   the replaced one could vouch for it.
// - `copied_at` is set in a backup, which knows nothing after that moment.
// - `rebuilt_from` is the moment of the latest backup that was restored with a warning.

const LATEST_ENTRIES = [
  'select max(created_at) as at from users',
  'select max(updated_at) as at from bookings',
  'select max(removed_at) as at from removed_users',
];

const latestOf = (instants) => instants.filter(Boolean).sort().at(-1) ?? '';

/** `read(sql)` gives a file's rows, or undefined for a table that is damaged or not in its format. */
export const readLineage = (read) => ({
  ...read('select * from lineage')?.[0],
  latestEntry: latestOf(LATEST_ENTRIES.map((text) => read(text)?.[0].at)),
});

const momentOf = (backup) => backup.copied_at ?? backup.latestEntry;
const isLive = ({ id, copied_at }) => Boolean(id) && !copied_at;

/** Whether the replaced file has kept the backup's record of removals ever since. */
export const continues = (replaced, backup) => isLive(replaced) && replaced.id === backup.id;

/** Whether what the two disagree on was chosen after the backup, and not before it. */
export function isLater(replaced, backup) {
  if (continues(replaced, backup)) return true;
  const knowsUpTo = replaced.copied_at ?? replaced.rebuilt_from;
  return knowsUpTo ? knowsUpTo >= momentOf(backup) : replaced.latestEntry >= backup.latestEntry;
}

/** The lineage of a file that was restored with a warning. No earlier backup shares its record. */
export const freshLineage = (replaced, backup) => ({
  id: randomUUID(),
  rebuilt_from: latestOf([replaced.copied_at, replaced.rebuilt_from, momentOf(backup)]),
});

/** A backup that is served as it is, with no restore, starts a record of its own. */
export const startOwnRecord = query((qb, $, { randomId }) =>
  qb
    .updateTable('lineage')
    .set({ id: randomId, rebuilt_from: sql.ref('copied_at'), copied_at: null })
    .where('copied_at', 'is not', null),
);
