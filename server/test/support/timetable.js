import { daysFromToday } from '../../../domain/dates.js';
import { catalogueOf } from '../../../domain/language.js';
import { newsOf, wordNews } from '../../../domain/timeline.js';
import { stopClock } from './time.js';
import { worldFor } from './world.js';

export const january = (day) => daysFromToday(day - 1, Date.parse('2027-01-01'));

/** The dates of an eight-day crossing that leaves on a day in January. */
export const leavingOn = (day) => ({ departs_on: january(day), arrives_on: january(day + 8) });

/**
 * A world on 6 January with a customer, and ships that leave on the 14th, 21st and 28th.
 * `book(day)` is for a drop-off on that day. `pass(ms)` moves the clock on.
 */
export async function worldWithShips(t) {
  const pass = stopClock(t, '2027-01-06T09:00+08:00');
  const world = await worldFor(t);
  const ships = [];
  for (const day of [14, 21, 28]) {
    ships.push(await world.clerk.addSailing({ vessel: `Ship ${day}`, ...leavingOn(day) }));
  }
  const user = await world.signUp();
  return { ...world, pass, ships, user, book: (day) => user.book({ dropoff_date: january(day) }) };
}

/** The newest action in a booking's timeline, as its customer reads it. */
export function lastNews(booking, language = 'en') {
  const { title, lines } = wordNews(catalogueOf(language), newsOf(booking).at(-1));
  return [title, ...lines];
}
