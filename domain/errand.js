import { destinationOf, originOf } from './routes.js';
import { isActive } from './status.js';

// A customer has two errands at a port: 'dropoff' and 'collection'. The operator's details say
// where each is done and what to bring, and any part of those details may be missing.

/** The errand that comes next. A booking that has ended has none. */
export function nextErrand(status) {
  if (!isActive(status)) return undefined;
  return status === 'confirmed' ? 'dropoff' : 'collection';
}

export const portOf = (errand, routeId) =>
  errand === 'dropoff' ? originOf(routeId) : destinationOf(routeId);

/** What to bring. A list that the operator wrote in one language only is better than none. */
export function whatToBring(operator, errand, language) {
  const lists = operator?.[errand] ?? {};
  return [lists[language], ...Object.values(lists)].find((list) => list?.length) ?? [];
}

/** The first number in what an operator wrote, such as "03-0000 0000 ext. 12", ready to dial. */
export const dialable = (written) => /\+?\d[\d ().-]{5,}/.exec(written)?.[0].replace(/[^+\d]/g, '');
