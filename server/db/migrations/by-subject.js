import { sql } from 'kysely';
import { TYPES } from './format-2/types.js';

/**
 * A migration of `subjects`, run in order. Each takes its database's TYPES and gives statements.
 * What SQL cannot do is a function of the database instead.
 */
export const bySubject = (format, subjects) => async (db, dialect) => {
  const names = Object.keys(subjects);
  // A new database takes no time, but years of bookings do.
  const hasBookings = await db.selectFrom('bookings').select('id').limit(1).executeTakeFirst();
  for (const [index, name] of names.entries()) {
    const step = `${name} (${index + 1} of ${names.length})`;
    if (hasBookings) console.error(`Upgrading the database to format ${format}: ${step}`);
    for (const statement of subjects[name](TYPES[dialect])) {
      await (typeof statement === 'function' ? statement(db) : sql.raw(statement).execute(db));
    }
  }
};
