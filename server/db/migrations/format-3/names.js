import { sql } from 'kysely';

const fold = (name) =>
  name
    .replace(/['‘’`´ʼ]/g, '')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** SQL folds the plain names all at once, and the rest are then folded one by one. */
const fill = (table, from, to) => async (db) => {
  const isNamed = sql`${sql.ref(from)} is not null`;
  const update = (value) => db.updateTable(table).set({ [to]: value });
  await update(sql`lower(${sql.ref(from)})`)
    .where(isNamed)
    .execute();
  for (const row of await db.selectFrom(table).select(['id', from, to]).where(isNamed).execute()) {
    const folded = fold(row[from]);
    if (folded !== row[to]) await update(folded).where('id', '=', row.id).execute();
  }
};

export const names = ({ ascii }) => [
  'drop index users_by_phone',
  `alter table users add column search_name ${ascii} not null default ''`,
  fill('users', 'full_name', 'search_name'),
  `alter table bookings add column collector_search_name ${ascii}`,
  fill('bookings', 'collector_name', 'collector_search_name'),
  // A search for part of a name reads these too, which are far smaller than their tables.
  'create index users_by_phone on users (phone, search_name, id)',
  `create index bookings_by_collector on bookings (collector_phone, collector_search_name, id)
    where collector_phone is not null`,
];
