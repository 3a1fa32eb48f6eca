import { Kysely, PostgresDialect, sql, SqliteDialect } from 'kysely';
import {
  jsonArrayFrom as postgresJsonRows,
  jsonObjectFrom as postgresJsonObject,
} from 'kysely/helpers/postgres';
import {
  jsonArrayFrom as sqliteJsonRows,
  jsonBuildObject as sqliteJsonOf,
  jsonObjectFrom as sqliteJsonObject,
} from 'kysely/helpers/sqlite';

// All the SQL that differs between the databases, migrations aside. A `builder` only compiles.

export const sqlite = {
  name: 'sqlite',
  builder: new Kysely({ dialect: new SqliteDialect({}) }),
  jsonRows: sqliteJsonRows,
  jsonObject: sqliteJsonObject,
  jsonWithFlag: (rows, columns, flag) =>
    sql`${rows.select(
      sqliteJsonOf({
        ...Object.fromEntries(columns.map((name) => [name, sql.ref(name)])),
        [flag]: sql`json(iif(${sql.ref(flag)}, 'true', 'false'))`,
      }).as('json'),
    )}`,
  anyOf: (jsonArray) => sql`in (select value from json_each(${jsonArray}))`,
  idIn: (column, jsonArray) =>
    sql`${sql.ref(column)} in (select value from json_each(${jsonArray}))`,
  randomId: sql`printf('%08x-%04x-4%03x-8%03x-%012x', random() & 0xffffffff, random() & 0xffff,
    random() & 0xfff, random() & 0xfff, random() & 0xffffffffffff)`,
  // A transaction here is already the only writer.
  locked: (rows) => rows,
  activeBookings: (userId) => sql`(select count(*) from bookings
    where user_id = ${userId} and status not in ('collected', 'cancelled'))`,
  // When the booking was made that has so many `newer` ones from the same customer.
  bookedAt: (userId, newer) => sql`(select created_at from bookings
    where user_id = ${userId} order by serial desc limit 1 offset ${newer})`,
  holdTimetable: () => sql`null`,
  shareTimetable: (routeId) => sql`(select timetable_revision from routes where id = ${routeId})`,
  insertsInWith: false,
  // In upper case, AND, OR and NOT would be operators.
  hasSearchTerms: (terms) =>
    sql`serial in (select rowid from booking_search where booking_search match lower(${terms}))`,
};

export const postgres = {
  name: 'postgres',
  builder: new Kysely({ dialect: new PostgresDialect({}) }),
  jsonRows: (rows) => sql`${postgresJsonRows(rows)}::text`,
  jsonObject: (row) => sql`${postgresJsonObject(row)}::text`,
  // A flag is stored as 0 or 1, and shown as false or true.
  jsonWithFlag: (rows, columns, flag) =>
    postgres.jsonObject(
      rows.select(
        columns.map((name) => (name === flag ? sql`${sql.ref(name)} = 1`.as(name) : name)),
      ),
    ),
  anyOf: (jsonArray) => sql`= any (array(select json_array_elements_text(${jsonArray})))`,
  idIn: (column, jsonArray) =>
    sql`${sql.ref(column)} = any (array(select json_array_elements_text(${jsonArray})::uuid))`,
  randomId: sql`gen_random_uuid()`,
  locked: (rows) => rows.forNoKeyUpdate(),
  // Locks the customer and then counts afresh. A subquery would miss what was booked meanwhile.
  activeBookings: (userId) => sql`active_bookings(${userId})`,
  bookedAt: (userId, newer) => sql`booked_at(${userId}, ${newer})`,
  holdTimetable: (routeId) => sql`hold_timetable(${routeId})`,
  // Waits for whoever holds the timetable, and then gives its revision afresh.
  shareTimetable: (routeId) => sql`share_timetable(${routeId})`,
  insertsInWith: true,
  hasSearchTerms: (terms) =>
    sql`string_to_array(search_terms, ' ') @> string_to_array(${terms}, ' ')`,
};
