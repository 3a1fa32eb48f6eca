import { query, queryOne } from '../db/query.js';

const selectDetails = queryOne((qb) => qb.selectFrom('operator').select('details'));
const upsertDetails = query((qb, $) =>
  qb
    .insertInto('operator')
    .values({ id: 1, details: $.details })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ details: $.details })),
);

/** Resolves to the operator's details, or to null when there are none. */
export const findOperator = async (db) => JSON.parse((await selectDetails(db))?.details ?? 'null');

export const setOperator = (db, details) => upsertDetails(db, { details: JSON.stringify(details) });
