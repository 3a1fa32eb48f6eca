// The real library, which also reports a query that nobody has decided whether to save.
const library = jest.requireActual('@tanstack/react-query');

/** The starts of the keys that are deliberately not in SAVED_QUERIES. */
const UNSAVED = [
  // These can hold customers' names and numbers.
  ['bookings', 'search'],
  ['sailings', 'vehicles'],
  ['deletion-requests'],
  // These are asked again at every start.
  ['device-token'],
  ['ended-bookings'],
  ['notification-permission'],
  ['removed-accounts'],
  ['sailings', 'reach'],
];

class QueryCache extends library.QueryCache {
  add(query) {
    const saved = require('../../src/api/savedQueries').SAVED_QUERIES.map(([start]) => start);
    if (![...saved, ...UNSAVED].some((start) => library.partialMatchKey(query.queryKey, start))) {
      // The library would swallow a throw, and phoneTests fails on any logged error.
      console.error(`List ${query.queryHash} in api/savedQueries.js, or in ${__filename}`);
    }
    super.add(query);
  }
}

module.exports = { ...library, QueryCache };
