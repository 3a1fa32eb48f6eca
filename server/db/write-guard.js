import { sql } from 'kysely';
import { tablesOf } from './tables.js';

// A server of an older release may be left running through an upgrade, and would write rows that
// the new format cannot use. So every connection names the format that it writes, and an upgrade
// gives every table a trigger that refuses an older one, or none. A new database needs no guard,
// since an older release refuses to open it.

/** A function on SQLite, and a setting on PostgreSQL. */
export const FORMAT_NAME = { sqlite: 'seberang_format', postgres: 'seberang.format' };
/** PostgreSQL's code for the refusal. Every release answers one of class 55 with a 503. */
export const OLDER_FORMAT = '55S01';

const REFUSAL = 'A newer release of Seberang has upgraded this database';

const run = (qb, statement) => sql.raw(statement).execute(qb);

/** Selects the statements that take a SQLite file's guard away. */
export const GUARD_DROPS = `select format('drop trigger if exists "%w"', name) as statement
  from sqlite_schema where type = 'trigger' and name glob 'guard_*'`;

const GUARDS = {
  async sqlite(qb, tables, format) {
    for (const { statement } of (await run(qb, GUARD_DROPS)).rows) await run(qb, statement);
    for (const table of tables) {
      for (const write of ['insert', 'update', 'delete']) {
        await run(
          qb,
          `create trigger "guard_${table}_${write}" before ${write} on "${table}"
            when ${FORMAT_NAME.sqlite}() < ${format} begin select raise(abort, '${REFUSAL}'); end`,
        );
      }
    }
  },
  async postgres(qb, tables, format) {
    await run(qb, 'drop function if exists write_guard cascade');
    await run(
      qb,
      `create function write_guard() returns trigger language plpgsql as $$ begin
        if nullif(current_setting('${FORMAT_NAME.postgres}', true), '')::integer >= ${format} then
          return null;
        end if;
        raise '${REFUSAL}' using errcode = '${OLDER_FORMAT}',
          hint = 'To write by hand, first: set ${FORMAT_NAME.postgres} = ${format}';
      end $$`,
    );
    for (const table of tables) {
      await run(
        qb,
        `create trigger write_guard before insert or update or delete on "${table}"
          for each statement execute function write_guard()`,
      );
    }
  },
};

/** Call it in the transaction that upgrades the database to `format`. */
export const guardWrites = async (qb, dialect, format) =>
  GUARDS[dialect](qb, await tablesOf(qb, dialect), format);
