import { addDays } from './dates.js';
import { originOf, PORT_IDS } from './routes.js';

// A port's `closed` days are a list of these weekdays and of dates, as the operator's file gave them.

export const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

const weekdayOf = (date) => WEEKDAYS.at(new Date(date).getUTCDay() - 1);

/** The closed days of a route's drop-off port. With no route, those that every port shares. */
export function closedDays(operator, routeId) {
  const ports = routeId ? [originOf(routeId)] : PORT_IDS;
  return ports
    .map((id) => operator?.ports?.[id]?.closed ?? [])
    .reduce((shared, closed) => shared.filter((day) => closed.includes(day)));
}

export const isOpenOn = (closed, date) =>
  !closed.includes(date) && !closed.includes(weekdayOf(date));

/** The last open day from `earliest` to `latest`, if there is one. */
export function lastOpenDay(closed, { earliest, latest }) {
  for (let day = latest; day >= earliest; day = addDays(day, -1)) {
    if (isOpenOn(closed, day)) return day;
  }
  return undefined;
}

/**
 * The open day from `earliest` to `latest` that is nearest to `date`, if there is one. Of two that
 * are as near it is the earlier, which misses no ship.
 */
export function nearestOpenDay(closed, date, { earliest, latest }) {
  const fits = (day) => day >= earliest && day <= latest && isOpenOn(closed, day);
  for (let away = 0; ; away++) {
    const [before, after] = [addDays(date, -away), addDays(date, away)];
    const found = [before, after].find(fits);
    if (found || (before <= earliest && after >= latest)) return found;
  }
}

/** The day to start a customer on in place of `date`. One outside the `window` stays, to be refused. */
export function openByDefault(closed, date, window) {
  const isBookable = date >= window.earliest && date <= window.latest;
  return (isBookable && nearestOpenDay(closed, date, window)) || date;
}

/** Whether a booking's drop-off is still to come, on a day when its port is shut. */
export const isDueWhenShut = (operator, { status, route_id, dropoff_date }, today) =>
  status === 'confirmed' &&
  dropoff_date >= today &&
  !isOpenOn(closedDays(operator, route_id), dropoff_date);
