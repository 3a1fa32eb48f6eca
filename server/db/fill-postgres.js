import { sql } from 'kysely';
import { OperatorError } from '../operator-error.js';
import { kyselyOf } from './bare.js';
import { lockTables, tablesOf } from './tables.js';

// Copies a SQLite database into PostgreSQL. Tables and columns are those that the two databases
// list, so one that a later format adds is copied too, or else stops the copy.

/** The tables that have rows after "init", or after "serve" has merely been started. */
const PREFILLED = ['routes', 'mail_lease', 'lineage', 'installation'];
const ROWS_AT_ONCE = 100;
const ROWS_A_REPORT = 100_000;

const rowsOf = async (qb, statement) => (await statement.execute(qb)).rows;
const whole = (number) => number.toLocaleString('en');

async function refuseData(qb) {
  for (const table of await tablesOf(qb, 'postgres')) {
    if (PREFILLED.includes(table)) continue;
    if ((await rowsOf(qb, sql`select 1 from ${sql.id(table)} limit 1`)).length === 0) continue;
    throw new OperatorError(
      `the PostgreSQL database already has data, in "${table}", and was left untouched. Name an empty one in DATABASE_URL.`,
    );
  }
}

export const requireEmpty = (db) => refuseData(kyselyOf(db));

/** Resolves to a map from each table to its columns. */
async function schemaOf(qb, dialect) {
  const columnsOf = {
    sqlite: (table) => sql`select name from pragma_table_xinfo(${table})`,
    postgres: (table) => sql`select attname as name from pg_attribute
      where attrelid = quote_ident(${table})::regclass and attnum > 0 and not attisdropped`,
  }[dialect];
  const schema = new Map();
  for (const table of (await tablesOf(qb, dialect)).sort()) {
    schema.set(
      table,
      (await rowsOf(qb, columnsOf(table))).map(({ name }) => name),
    );
  }
  return schema;
}

function requireSame(ours, theirs) {
  const namesIn = (schema) =>
    [...schema].flatMap(([table, columns]) => columns.map((name) => `${table}.${name}`));
  const [inSqlite, inPostgres] = [namesIn(ours), namesIn(theirs)];
  const odd = [...inSqlite, ...inPostgres].filter(
    (name) => inSqlite.includes(name) !== inPostgres.includes(name),
  );
  if (odd.length > 0) throw new OperatorError(`only one of the databases has ${odd.join(', ')}.`);
}

// These are made afresh after the copy, which is far quicker, and lets tables go in any order.
const KEYS_AND_INDEXES = sql`
  select format('alter table %s drop constraint %I', conrelid::regclass, conname) as "drop",
    format('alter table %s add constraint %I %s',
      conrelid::regclass, conname, pg_get_constraintdef(oid)) as "create"
  from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace
  union all
  select format('drop index %I', indexname), indexdef from pg_indexes
  where schemaname = current_schema() and indexname not in (select conname from pg_constraint)`;

const COUNTERS = sql`
  select format('select setval(%L, max(%I)) from %I',
    pg_get_serial_sequence(quote_ident(table_name), column_name), column_name, table_name) as "set"
  from information_schema.columns where table_schema = current_schema() and is_identity = 'YES'`;

/** Yields a table's rows as JSON, a few at a time. */
async function* batchesOf(source, table, columns) {
  const fields = columns.flatMap((name) => [sql.lit(name), sql.id(name)]);
  const rows = source.selectFrom(table).select(sql`json_object(${sql.join(fields)})`.as('json'));
  let batch = [];
  for await (const { json } of rows.stream()) {
    if (batch.push(json) < ROWS_AT_ONCE) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

async function copyTable(tx, source, [table, columns], report) {
  const name = sql.id(table);
  const [{ total }] = await rowsOf(source, sql`select count(*) as total from ${name}`);
  await sql`delete from ${name}`.execute(tx);
  let done = 0;
  for await (const batch of batchesOf(source, table, columns)) {
    await sql`insert into ${name}
      select * from json_populate_recordset(null::${name}, ${`[${batch}]`})`.execute(tx);
    done += batch.length;
    if (done % ROWS_A_REPORT === 0 || done === total) {
      report(`Copying ${table}: ${whole(done)} of ${whole(total)}`);
    }
  }
}

/** Fills the empty `db` from the open SQLite database `from`, all or nothing. */
export const fillPostgres = (db, from, report) =>
  kyselyOf(db)
    .transaction()
    .execute(async (tx) => {
      const source = kyselyOf(from);
      await lockTables(tx);
      await refuseData(tx);
      const schema = await schemaOf(source, 'sqlite');
      requireSame(schema, await schemaOf(tx, 'postgres'));

      const later = await rowsOf(tx, KEYS_AND_INDEXES);
      for (const { drop } of later) await sql.raw(drop).execute(tx);
      for (const table of schema) await copyTable(tx, source, table, report);
      for (const [index, { create }] of later.entries()) {
        report(`Building indexes and checking references: ${index + 1} of ${later.length}`);
        await sql.raw(create).execute(tx);
      }
      for (const { set } of await rowsOf(tx, COUNTERS)) await sql.raw(set).execute(tx);
      await sql`analyze ${sql.join([...schema.keys()].map((table) => sql.id(table)))}`.execute(tx);
    });
