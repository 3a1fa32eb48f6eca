import { sql } from 'kysely';
import {
  MOST_WORDS,
  readCodeOrPlate,
  readCustomer,
  readDeskSearch,
} from '../../domain/booking-search.js';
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
    values: (text) => ({ pattern: `%${text}%` }),
    async findCandidates(db, text) {
      const terms = termsOfSearch(text);
      if (text.length >= ALWAYS_RARE) return terms;
      return terms && (await selectOneTooMany(db, { terms })).length === 0 ? terms : null;
    },
  };
}

/** Declares `findCandidates` for the ids that `select` finds, unless there are over `most`. */
function idsIfFew(select, most, values) {
  const selectIds = query((qb, $) =>
    select(qb, $)
      .select('id')
      .limit(sql.lit(most + 1)),
  );
  return async (db, sought) => {
    const rows = await selectIds(db, values(sought));
    return rows.length > most ? null : JSON.stringify(rows.map(({ id }) => id));
  };
}

/** A strategy that finds bookings by their customer. */
const byCustomer = ({ isMatch, values }) => ({
  isMatch: ($) => sql`(select ${isMatch($)} from users where users.id = user_id)`,
  isByCustomer: true,
  isMatchAmong: ($, { idIn }) => idIn('user_id', $.candidates),
  values,
  findCandidates: idsIfFew(
    (qb, $) => qb.selectFrom('users').where(isMatch($)),
    MOST_CUSTOMERS,
    values,
  ),
});

/** A strategy that finds bookings by who is named to collect them. */
const byCollector = ({ isMatch, values }) => ({
  // Bare, it looks so rare to PostgreSQL that it would read the whole table to sort the matches.
  isMatch: ($) => sql`coalesce(${isMatch($)}, false)`,
  isMatchAmong: ($, { idIn }) => idIn('id', $.candidates),
  values,
  findCandidates: idsIfFew(
    // The index of collectors is used only with the first condition.
    (qb, $) => qb.selectFrom('bookings').where('collector_phone', 'is not', null).where(isMatch($)),
    MOST_BOOKINGS,
    values,
  ),
});

const phoneIn = (column) => ({
  isMatch: ($) => sql`${sql.ref(column)} = ${$.phone}`,
  values: (phone) => ({ phone }),
});

// One statement serves any number of words: a slot with no word matches everything.
const WORD_SLOTS = Array.from({ length: MOST_WORDS }, (_, index) => `word${index}`);

const wordsIn = (column) => ({
  isMatch: ($) =>
    sql.join(
      WORD_SLOTS.map((slot) => sql`${sql.ref(column)} like ${$[slot]}`),
      sql` and `,
    ),
  values: (words) =>
    Object.fromEntries(WORD_SLOTS.map((slot, index) => [slot, `%${words[index] ?? ''}%`])),
});

/**
 * The search strategies, named as domain/booking-search.js names what is sought. `isMatch` is the
 * condition on a booking, which takes the `values` made from what is sought. `findCandidates`
 * resolves to the value for `isMatchAmong`, which finds the same through an index, or to null when
 * scanning is quicker.
 */
export const STRATEGIES = {
  text: byPartOf(sql`booking_code || ' ' || plate`),
  code: byPartOf(sql`booking_code`),
  phone: byCustomer(phoneIn('phone')),
  words: byCustomer(wordsIn('search_name')),
  collectorPhone: byCollector(phoneIn('collector_phone')),
  collectorWords: byCollector(wordsIn('collector_search_name')),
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
 * `{ strategy, candidates }` and the strategy's values. Only staff get `candidates`, since a
 * customer's own bookings are few.
 */
export function planSearches(db, role, filters) {
  const reading = readSearch(role, filters);
  if (!reading) return [{}];
  return Promise.all(
    Object.entries(reading)
      .filter(([, sought]) => sought)
      .map(async ([strategy, sought]) => ({
        strategy,
        ...STRATEGIES[strategy].values(sought),
        candidates: role === 'staff' ? await STRATEGIES[strategy].findCandidates(db, sought) : null,
      })),
  );
}
