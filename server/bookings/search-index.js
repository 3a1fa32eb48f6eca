import { query } from '../db/query.js';

const MOST_MATCHES = 4000;

const selectOneTooMany = query(
  (db, $, { hasSearchTerms }) =>
    db
      .selectFrom('bookings')
      .select('serial')
      .where(hasSearchTerms($.terms))
      .limit(1)
      .offset(MOST_MATCHES),
  { replan: true },
);

/** The index costs a row read for every match, so what is common is found sooner by scanning. */
export const isWorthIndex = async (db, terms) =>
  terms !== '' && (await selectOneTooMany(db, { terms })).length === 0;
