import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { isLoopback } from '../addresses.js';
import { BARE } from './bare.js';
import { postgres as dialect } from './dialects.js';
import { BrokenReference, DatabaseUnavailable } from './errors.js';
import { FORMAT } from './migrate.js';
import { MINUTE } from './values.js';
import { FORMAT_NAME, OLDER_FORMAT } from './write-guard.js';

const CONNECT_TIMEOUT_MS = 5000;
// A frozen process would otherwise keep its rows locked until the calls that wait for them fail.
const IDLE_TRANSACTION_MS = 5000;
const FOREIGN_KEY_VIOLATION = '23503';
const DISK_FULL = '53100';
// The error codes that mean "try later": connection, read-only standby, idle transaction, sign-in,
// missing database, deadlock, resources, lock, shutdown, I/O.
const OUTAGE = /^(08|25006|25P03|28|3D|40|53|55|57|58)/;

// pg would turn a date into local midnight, which is the day before in UTC.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, (date) => date);

function rethrow(error) {
  if (error.code === FOREIGN_KEY_VIOLATION) throw new BrokenReference(error);
  const answered = error instanceof pg.DatabaseError && !OUTAGE.test(error.code);
  throw answered ? error : new DatabaseUnavailable(error);
}

/** The address as pg reads it, without the password. */
export function describePostgres(url) {
  const { host, port, database } = new pg.Client(connectionOptions(url));
  return `postgres://${host}:${port}/${database}`;
}

/** pg takes these modes for `verify-full`, unless it is asked to read them as PostgreSQL does. */
function namesLibpqMode(url) {
  const query = new URLSearchParams(url.split('?')[1]);
  const mode = query.get('sslmode');
  return mode === 'require' || (mode === 'verify-ca' && query.has('sslrootcert'));
}

/** pg's options. What leaves this machine goes over verified TLS, unless the URL says otherwise. */
export function connectionOptions(url) {
  const connectionString = url + (namesLibpqMode(url) ? '&uselibpqcompat=true' : '');
  const { host } = new pg.Client(connectionString);
  const local = host.startsWith('/') || isLoopback(host);
  return { connectionString, ...(!local && !process.env.PGSSLMODE && { ssl: true }) };
}

function createPool(url, options) {
  const pool = new pg.Pool({
    ...connectionOptions(url),
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    types,
    // Dates are passed on as the database writes them.
    onConnect: (client) =>
      client.query(`set datestyle = ISO; set ${FORMAT_NAME.postgres} = ${FORMAT}`),
    ...options,
  });
  // A lost connection fails the query that uses it and is then replaced. With no listener, these
  // events would also end the process.
  const ignore = () => {};
  return pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
}

export function connectPostgres(url, { queryTimeoutMs } = {}) {
  let refusedAt = 0;
  function fail(error) {
    if ([DISK_FULL, OLDER_FORMAT].includes(error.code)) refusedAt = Date.now();
    rethrow(error);
  }
  const executeOn =
    (client) =>
    ({ name, text }, values) =>
      client.query({ name, text, values }).then(({ rows }) => rows, fail);

  // PostgreSQL cancels a slow statement itself. The client's own limit is for a silent server.
  const pool = createPool(url, {
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_MS,
    statement_timeout: queryTimeoutMs,
    query_timeout: queryTimeoutMs && queryTimeoutMs + 1000,
  });
  // Migrations have a connection of their own, which no time limit cuts short.
  const migrationPool = createPool(url, { max: 1 });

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

  async function isWritable() {
    const [setting] = await executeOn(pool)({ text: 'show transaction_read_only' });
    return setting.transaction_read_only === 'off' && Date.now() - refusedAt > MINUTE;
  }

  return {
    dialect,
    [BARE]: new Kysely({ dialect: new PostgresDialect({ pool: migrationPool }) }),
    execute: executeOn(pool),
    transaction,
    isWritable,
    // Kysely's migrator locks and opens a transaction itself, and vacuum reclaims deleted rows.
    whileMigrating: (work) => work(),
    afterMigrating: async () => {},
    checkIntegrity: async () => {},
    eraseDeleted: async () => {},
    finishErasing: async () => {},
    close: () => Promise.all([pool.end(), migrationPool.end()]),
  };
}
