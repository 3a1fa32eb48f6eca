import { NOTE_LIMIT } from './booking.js';
import { addDays, daysFromToday, isCalendarDate } from './dates.js';
import { ROUTE_IDS } from './routes.js';
import { accept, ifGiven, oneOf, refuse } from './rule.js';
import { optionalText, requiredText } from './text.js';

export const SAILING_STATES = ['planned', 'departed', 'arrived'];
const VESSEL_LIMIT = 60;
const CUTOFF_DAYS_BEFORE = 60;

/** The most vehicles that one call departs or arrives. */
export const MOVE_LIMIT = 2000;

/** Why a departure or an arrival left a vehicle as it was. */
export const SKIP_REASONS = [
  'not_found',
  'other_route',
  'wrong_status',
  'not_aboard',
  'already_moved',
];

/** The first and last day for a sailing. It is there to catch a wrong year. */
export const sailingWindow = () => ({
  earliest: daysFromToday(-180),
  latest: daysFromToday(365),
});

function checkSailingDate(date) {
  if (!isCalendarDate(date)) return refuse('sailingDate');
  const { earliest, latest } = sailingWindow();
  return date < earliest || date > latest ? refuse('sailingDateTooFar') : accept(date);
}

function checkArrival(date, { departs_on }) {
  const isEarly = isCalendarDate(date) && isCalendarDate(departs_on) && date < departs_on;
  return isEarly ? refuse('arrivalBeforeDeparture') : checkSailingDate(date);
}

/** Left blank, it is the day before the departure. */
function checkCutoff(date, { departs_on }) {
  if (date && !isCalendarDate(date)) return refuse('sailingDate');
  if (!isCalendarDate(departs_on)) return accept(date);
  if (!date) return accept(addDays(departs_on, -1));
  if (date > departs_on) return refuse('cutoffAfterDeparture');
  const isEarly = date < addDays(departs_on, -CUTOFF_DAYS_BEFORE);
  return isEarly ? refuse('cutoffTooEarly', { days: CUTOFF_DAYS_BEFORE }) : accept(date);
}

const rules = {
  vessel: requiredText('vesselMissing', VESSEL_LIMIT),
  departs_on: checkSailingDate,
  arrives_on: checkArrival,
  cutoff_on: checkCutoff,
};

/** The fields of a sailing whose changes a customer is told about. */
export const SAILING_FIELDS = ['vessel', 'departs_on', 'arrives_on'];

export const sailingForm = { route_id: oneOf(ROUTE_IDS, 'route'), ...rules };

/** Takes the whole sailing as it is to be, and a note for the customers whom it reaches. */
export const sailingChangeForm = {
  ...rules,
  full: ifGiven(accept),
  note: optionalText(NOTE_LIMIT),
};
