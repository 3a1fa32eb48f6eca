import { daysFromToday } from '../../domain/dates.js';
import { catalogueOf } from '../../domain/language.js';

const { date, shortDate } = catalogueOf('en');

/** The day that is `days` from today, as the app writes it. */
export const long = (days) => date(daysFromToday(days));
export const short = (days) => shortDate(daysFromToday(days));

/** The ticket's answer is exactly these lines, each a pattern. */
export const seeArrival = (user, ...lines) =>
  user.seeParts('arrival', [new RegExp(`^${lines.join('\n')}$`)]);

export const seeNewestEntry = (user, pattern) =>
  user.see(new RegExp(`Timeline\nMalaysian time\n${pattern}`));
