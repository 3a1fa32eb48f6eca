import { sql } from 'kysely';
import { accounts } from './accounts.js';
import { desk } from './desk.js';
import { limit } from './limit.js';
import { removals } from './removals.js';
import { sailings } from './sailings.js';
import { timeline } from './timeline.js';
import { TYPES } from './types.js';

/** One file a subject, run in this order. Each takes its database's TYPES and gives statements. */
const SUBJECTS = {
  accounts,
  timeline,
  sailings,
  desk,
  limit,
  removals,
};

export async function format2(db, dialect) {
  const subjects = Object.entries(SUBJECTS);
  // A new database takes no time, but years of bookings do.
  const hasBookings = await db.selectFrom('bookings').select('id').limit(1).executeTakeFirst();
  for (const [index, [name, statementsFor]] of subjects.entries()) {
    if (hasBookings) {
      console.error(
        `Upgrading the database to format 2: ${name} (${index + 1} of ${subjects.length})`,
      );
    }
    for (const statement of statementsFor(TYPES[dialect])) await sql.raw(statement).execute(db);
  }
}
