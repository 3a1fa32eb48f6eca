import { destinationOf, originOf } from './routes.js';
import { isActive } from './status.js';

/** What a customer comes to a port for. The operator's details say where, and what to bring. */
export const VISITS = ['dropoff', 'collection'];

/** The visit that comes next. A booking that has ended has none. */
export function nextVisit(status) {
  if (!isActive(status)) return undefined;
  return status === 'confirmed' ? 'dropoff' : 'collection';
}

/** Whether that visit is the next thing to happen, with no wait for a ship. */
export const isVisitDue = (status) => status === 'confirmed' || status === 'arrived';

/** The visit at whose port a booking ended. */
export const lastVisit = (status) => (status === 'collected' ? 'collection' : 'dropoff');

export const portOf = (visit, routeId) =>
  visit === 'dropoff' ? originOf(routeId) : destinationOf(routeId);

/** The `id` of a visit's port, with whatever the operator has said of it. */
export function portDetails(operator, visit, routeId) {
  const id = portOf(visit, routeId);
  return { ...operator?.ports?.[id], id };
}

/** What to bring. A list that the operator wrote in one language only is better than none. */
export function whatToBring(operator, visit, language) {
  const lists = operator?.[visit] ?? {};
  return [lists[language], ...Object.values(lists)].find((list) => list?.length) ?? [];
}
