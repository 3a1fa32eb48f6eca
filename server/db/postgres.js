import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { BARE } from './bare.js';
import { postgres as dialect } from './dialects.js';
import { BrokenReference, DatabaseUnavailable } from './errors.js';

const CONNECT_TIMEOUT_MS = 5000;
const FOREIGN_KEY_VIOLATION = '23503';
// Connection, read-only standby, sign-in, missing database, deadlock, resources, lock, shutdown, I/O.
const OUTAGE = /^(08|25006|28|3D|40|53|55|57|58)/;

// pg would turn a date into local midnight, which is the day before in UTC.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, (date) => date);

function rethrow(error) {
  if (error.code === FOREIGN_KEY_VIOLATION) throw new BrokenReference(error);
  const answered = error instanceof pg.DatabaseError && !OUTAGE.test(error.code);
  throw answered ? error : new DatabaseUnavailable(error);
}

function createPool(options) {
  const pool = new pg.Pool({ connectionTimeoutMillis: CONNECT_TIMEOUT_MS, types, ...options });
  // A lost connection fails the query that uses it and is then replaced. Unheard, these events
  // would also end the process.
  const ignore = () => {};
  return pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
}

const executeOn =
  (client) =>
  ({ name, text }, values) =>
    client.query({ name, text, values }).then(({ rows }) => rows, rethrow);

export function connectPostgres(connectionString, { queryTimeoutMs } = {}) {
  // PostgreSQL cancels a slow statement itself. The client's own limit is for a silent server.
  const pool = createPool({
    connectionString,
    statement_timeout: queryTimeoutMs,
    query_timeout: queryTimeoutMs && queryTimeoutMs + 1000,
  });
  // Migrations have a connection of their own, which no time limit cuts short.
  const migrationPool = createPool({ connectionString, max: 1 });

  async function transaction(work) {
    const client = await pool.connect().catch(rethrow);
    const execute = executeOn(client);
    let reusable = true;
    try {
      await execute({ text: 'begin' });
      const result = await work({ dialect, execute });
      await execute({ text: 'commit' });
      return result;
    } catch (error) {
      // Closing a connection rolls back too, without waiting for a server that may be gone.
      if (error instanceof DatabaseUnavailable) reusable = false;
      else await execute({ text: 'rollback' }).catch(() => (reusable = false));
      throw error;
    } finally {
      client.release(!reusable);
    }
  }

  return {
    dialect,
    [BARE]: new Kysely({ dialect: new PostgresDialect({ pool: migrationPool }) }),
    execute: executeOn(pool),
    transaction,
    // Kysely's migrator locks and opens a transaction itself, and vacuum reclaims deleted rows.
    whileMigrating: (work) => work(),
    afterMigrating: async () => {},
    emptyLog: async () => {},
    eraseDeleted: async () => {},
    close: () => Promise.all([pool.end(), migrationPool.end()]),
  };
}
