import { query, slotsFor } from '../db/query.js';

/** Copies rows of the replaced file, whose format may lack later columns. Existing ones stay. */
export async function insertRows(tx, table, rows = []) {
  const insert = query((qb) =>
    qb
      .insertInto(table)
      .values(slotsFor(Object.keys(rows[0])))
      .onConflict((conflict) => conflict.doNothing()),
  );
  for (const row of rows) await insert(tx, row);
}
