import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';

const DEADLOCK = '40P01';
const CALLS_FINISH_MS = 200;

const NAMES = {
  // Without the search index's own tables, which SQLite fills from the bookings.
  sqlite: sql`select name from pragma_table_list
    where schema = 'main' and type = 'table' and name not like 'sqlite%'`,
  postgres: sql`select tablename as name from pg_tables where schemaname = current_schema()`,
};

/** The names of the tables that hold our data, as the database itself lists them. */
export async function tablesOf(qb, dialect) {
  const { rows } = await NAMES[dialect].execute(qb);
  return rows.map(({ name }) => name).filter((name) => !name.startsWith('kysely_'));
}

/** Keeps everyone else out of PostgreSQL's tables until the transaction ends. */
export async function lockTables(tx) {
  // A server that starts meanwhile reads that one, and must then wait with no time limit.
  const names = (await tablesOf(tx, 'postgres')).filter((name) => name !== 'installation');
  const tables = names.map((name) => sql.id(name));
  await sql`savepoint locking`.execute(tx);
  for (;;) {
    try {
      // Calls start by reading a session, so they gather here, where they hold no other lock.
      await sql`lock table sessions`.execute(tx);
      await sleep(CALLS_FINISH_MS);
      return await sql`lock table ${sql.join(tables)}`.execute(tx);
    } catch (error) {
      if (error.code !== DEADLOCK) throw error;
      await sql`rollback to locking`.execute(tx);
    }
  }
}
