import { sql } from 'kysely';
import { readCodeOrPlate, readCustomer, readDeskSearch } from '../../domain/booking-search.js';
import { tidyPlate } from '../../domain/plate.js';
import { message } from '../../domain/rule.js';
import { tidy } from '../../domain/text.js';
import { query } from '../db/query.js';
import { invalid } from '../http/errors.js';
import { termsOfSearch } from './search-terms.js';

// An index costs a row read for every match, so past these numbers a page is found sooner by
// scanning from the newest booking.
const MOST_BOOKINGS = 4000;
const MOST_CUSTOMERS = 1000;

/** Text this long is most of a plate or an ID. */
const ALWAYS_RARE = 6;

const selectOneTooMany = query(
  (qb, $, { hasSearchTerms }) =>
    qb
      .selectFrom('bookings')
      .select('serial')
      .where(hasSearchTerms($.terms))
      .limit(1)
      .offset(MOST_BOOKINGS),
  { replan: true },
);

/** A strategy that finds bookings by a part of `column`. */
function byPartOf(column) {
  const isMatch = ($) => sql`${column} like ${$.pattern}`;
  return {
    isMatch,
    isMatchAmong: ($, { hasSearchTerms }) => sql`${hasSearchTerms($.candidates)} and ${isMatch($)}`,
    pattern: (text) => `%${text}%`,
    async findCandidates(db, text) {
      const terms = termsOfSearch(text);
      if (text.length >= ALWAYS_RARE) return terms;
      return terms && (await selectOneTooMany(db, { terms })).length === 0 ? terms : null;
    },
  };
}

/** A strategy that finds bookings by their customer. */
function byCustomer(isCustomer, pattern) {
  const selectCustomers = query((qb, $, dialect) =>
    qb
      .selectFrom('users')
      .select('id')
      .where(isCustomer($, dialect))
      .limit(sql.lit(MOST_CUSTOMERS + 1)),
  );
  return {
    isMatch: ($, dialect) =>
      sql`(select ${isCustomer($, dialect)} from users where users.id = user_id)`,
    isByCustomer: true,
    isMatchAmong: ($, { idIn }) => idIn('user_id', $.candidates),
    pattern,
    async findCandidates(db, sought) {
      const customers = await selectCustomers(db, { pattern: pattern(sought) });
      return customers.length > MOST_CUSTOMERS
        ? null
        : JSON.stringify(customers.map(({ id }) => id));
    },
  };
}

/**
 * The search strategies, named as domain/booking-search.js names what is sought. `isMatch` is the
 * condition on a booking. `findCandidates` resolves to the value for `isMatchAmong`, which finds
 * the same through an index, or to null when scanning is quicker.
 */
export const STRATEGIES = {
  text: byPartOf(sql`booking_code || ' ' || plate`),
  code: byPartOf(sql`booking_code`),
  phone: byCustomer(
    ($) => sql`phone = ${$.pattern}`,
    (phone) => phone,
  ),
  words: byCustomer(
    ($, { likeAnyCase }) => likeAnyCase('full_name', $.pattern),
    (words) => `%${words.join('%')}%`,
  ),
};

/** What the filters ask for, by strategy; undefined when they ask for no search. */
function readSearch(role, { q, customer, search }) {
  const readings = [
    tidyPlate(q) && readCodeOrPlate(q),
    tidy(customer) && readCustomer(customer),
    tidy(search) && (role === 'staff' ? readDeskSearch : readCodeOrPlate)(search),
  ].filter(Boolean);
  if (readings.length > 1)
    throw invalid({ [search ? 'search' : 'customer']: message('oneSearch') });
  return readings[0];
}

/**
 * Resolves to the searches whose results together answer the filters, each as
 * `{ strategy, pattern, candidates }`. A customer's bookings are few, and need no other index.
 */
export function planSearches(db, role, filters) {
  const reading = readSearch(role, filters);
  if (!reading) return [{}];
  return Promise.all(
    Object.entries(reading)
      .filter(([, sought]) => sought)
      .map(async ([strategy, sought]) => ({
        strategy,
        pattern: STRATEGIES[strategy].pattern(sought),
        candidates: role === 'staff' ? await STRATEGIES[strategy].findCandidates(db, sought) : null,
      })),
  );
}
