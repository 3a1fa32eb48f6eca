import { destinationOf, originOf } from './routes.js';
import { isActive } from './status.js';

/** What a customer comes to a port for. The operator's details say where, and what to bring. */
export const VISITS = ['dropoff', 'collection'];

/** The visit that comes next. A booking that has ended has none. */
export function nextVisit(status) {
  if (!isActive(status)) return undefined;
  return status === 'confirmed' ? 'dropoff' : 'collection';
}

export const portOf = (visit, routeId) =>
  visit === 'dropoff' ? originOf(routeId) : destinationOf(routeId);

/** What to bring. A list that the operator wrote in one language only is better than none. */
export function whatToBring(operator, visit, language) {
  const lists = operator?.[visit] ?? {};
  return [lists[language], ...Object.values(lists)].find((list) => list?.length) ?? [];
}
