import { partialMatchKey } from '@tanstack/react-query';
import { formatOf, migrate } from '../stores/migrations';
import { accountKeys } from './account';
import { bookingKeys, LARGEST_PAGE } from './bookingCache';
import { operatorKey } from './operator';
import { sailingKeys } from './sailings';
import { tariffKey } from './tariff';

/** What is kept for offline use: the start of a query key, and how many such queries at most. */
export const SAVED_QUERIES = [
  [bookingKeys.active, 1],
  [bookingKeys.lists, 12],
  [bookingKeys.details, 150],
  [accountKeys.me, 1],
  [tariffKey, 1],
  [sailingKeys.list, 2],
  [operatorKey, 1],
];

const CUSTOMER_DETAILS = new Set(['customer', 'collector_name', 'collector_phone']);

// The persister's own rule drops a query whose refresh failed, which is when its copy is needed.
export const isSaved = ({ queryKey, state }) =>
  state.data !== undefined && SAVED_QUERIES.some(([start]) => partialMatchKey(queryKey, start));

/** Forgets the oldest queries of each kind that are over its limit and not on a screen. */
export function trimSaved(queries) {
  for (const [queryKey, limit] of SAVED_QUERIES) {
    queries
      .findAll({ queryKey })
      .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
      .slice(limit)
      .filter((query) => query.getObserversCount() === 0 && query.state.fetchStatus === 'idle')
      .forEach((query) => queries.remove(query));
  }
}

// The cursor pointed past rows that are cut, so it goes too. The next refresh brings a new one.
const cutList = (bookings) => ({ bookings: bookings.slice(0, LARGEST_PAGE), next_cursor: null });

/** Lists are cut to one page, and a staff device holds customers' details in memory only. */
export const serialize = (saved, role) =>
  JSON.stringify(saved, (name, value) => {
    if (role === 'staff' && CUSTOMER_DETAILS.has(name)) return undefined;
    return name === 'data' && value?.bookings?.length > LARGEST_PAGE
      ? cutList(value.bookings)
      : value;
  });

/** The persister discards a cache whose `buster` is not today's format, so this migrates it first. */
export function deserialize(json) {
  const { buster, clientState, ...rest } = JSON.parse(json);
  const queries = migrate('cache', clientState.queries.filter(isSaved), Number(buster));
  const format = Math.max(Number(buster), formatOf('cache'));
  return { ...rest, buster: String(format), clientState: { ...clientState, queries } };
}
