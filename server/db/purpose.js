import { OperatorError } from '../operator-error.js';
import { query, queryOne } from './query.js';

// A database serves either trials or real customers, for good: a trial's sample fares and its
// printed staff password must never meet real bookings.

const findPurpose = queryOne((qb) => qb.selectFrom('installation').select('purpose'));
const findAnyEntry = queryOne((qb) =>
  qb
    .selectFrom('users')
    .select('role')
    .unionAll(qb.selectFrom('fares').select('size_class'))
    .limit(1),
);
const insertPurpose = query((qb, $) =>
  qb
    .insertInto('installation')
    .values({ id: 1, purpose: $.purpose })
    .onConflict((conflict) => conflict.doNothing())
    .returning('purpose'),
);

const REFUSALS = {
  trial:
    'This database is in real use, so the trial leaves it alone. Unset DATABASE_URL to give the trial its own.',
  live: 'This database belongs to a trial and holds sample fares. Set DATABASE_URL to another one.',
};

/** Refuses a database that has the other purpose. Fares or staff added by command mean real use. */
export async function requirePurpose(db, purpose) {
  const found = (await findPurpose(db))?.purpose ?? ((await findAnyEntry(db)) ? 'live' : purpose);
  if (found !== purpose) throw new OperatorError(REFUSALS[purpose]);
}

/** Records the purpose. Resolves to true if the database had none. */
export async function claim(db, purpose) {
  const inserted = await insertPurpose(db, { purpose });
  await requirePurpose(db, purpose);
  return inserted.length > 0;
}
