// The rules of the staff's work with sailings.
import dayjs from 'dayjs';
import { addDays, isCalendarDate, today as currentDay } from './dates.js';
import { destinationOf, originOf } from './routes.js';
import { refuse } from './rule.js';
import { sailingChangeForm, sailingForm } from './sailing.js';

/** A ship that leaves or arrives more days ahead of its date than this is probably the wrong one. */
const EARLY_DAYS = 3;
const USUAL_CROSSING_DAYS = 7;

const daysBetween = (from, to) => dayjs.utc(to).diff(dayjs.utc(from), 'day');

// The API reads a blank cut-off as the usual one. In a form, it is a date half typed.
const givenCutoff = (date, input) =>
  date ? sailingForm.cutoff_on(date, input) : refuse('sailingDate');
const notAhead = (rule) => (date, input) =>
  date > currentDay() ? refuse('sailingDateAhead') : rule(date, input);

export const addSailingForm = {
  ...sailingForm,
  cutoff_on: givenCutoff,
  note: sailingChangeForm.note,
};
export const changeSailingForm = { ...sailingChangeForm, cutoff_on: givenCutoff };

/** The rules for a move's note, and for the real date that it records in `field`, if any. */
export function moveForm(field) {
  const { departs_on, arrives_on, note } = sailingChangeForm;
  if (field === 'departs_on') return { departs_on: notAhead(departs_on), arrives_on, note };
  return field ? { arrives_on: notAhead(arrives_on), note } : { note };
}

/** A sailing's dates if it left on `departs_on`, with the same crossing time and notice. */
export function datesFrom(sailing, departs_on) {
  const days = isCalendarDate(departs_on) ? daysBetween(sailing.departs_on, departs_on) : 0;
  return {
    departs_on,
    arrives_on: addDays(sailing.arrives_on, days),
    cutoff_on: addDays(sailing.cutoff_on, days),
  };
}

/** What a new sailing starts as: tomorrow, with the vessel and crossing time of the route's last. */
export function startingSailing(sailings, route_id, today) {
  const last = sailings.findLast((sailing) => sailing.route_id === route_id);
  const crossing = last ? daysBetween(last.departs_on, last.arrives_on) : USUAL_CROSSING_DAYS;
  return {
    route_id,
    vessel: last?.vessel ?? '',
    cutoff_on: today,
    departs_on: addDays(today, 1),
    arrives_on: addDays(today, 1 + crossing),
  };
}

/** What a clerk must see to: 'leftAboard', 'lateLeaving', 'lateArriving', or nothing. */
export function troubleWith({ state, departs_on, arrives_on, aboard }, today) {
  if (state === 'planned') return departs_on < today ? 'lateLeaving' : undefined;
  if (state === 'departed') return arrives_on < today ? 'lateArriving' : undefined;
  return aboard > 0 ? 'leftAboard' : undefined;
}

/** The sailings that call at `port`, if any is chosen. Those with nothing left to do come last. */
export function sailingsAt(sailings, port) {
  const calls = ({ route_id }) => [originOf(route_id), destinationOf(route_id)].includes(port);
  const rank = ({ state, aboard }) => (state !== 'arrived' ? 1 : aboard > 0 ? 0 : 2);
  return sailings.filter((sailing) => !port || calls(sailing)).sort((a, b) => rank(a) - rank(b));
}

/** The port whose work a move is. `action` is 'depart', 'add' or 'arrive'. */
export const portOfMove = (action, { route_id }) =>
  (action === 'arrive' ? destinationOf : originOf)(route_id);

/** The move that a sailing's screen opens on. */
export function firstMove(sailing, port) {
  if (sailing.state === 'planned') return 'depart';
  return sailing.state === 'departed' && port === portOfMove('add', sailing) ? 'add' : 'arrive';
}

/** The field of the date that a move records. There is none once the ship itself has moved. */
export function dateOfMove(action, { state }) {
  if (action === 'depart') return 'departs_on';
  return action === 'arrive' && state === 'departed' ? 'arrives_on' : undefined;
}

/** Why a move looks like a slip: 'otherPort', 'early', or nothing. */
export function doubtAboutMove(action, sailing, port, today) {
  if (port && port !== portOfMove(action, sailing)) return 'otherPort';
  const listed = sailing[dateOfMove(action, sailing)];
  return listed && daysBetween(today, listed) > EARLY_DAYS ? 'early' : undefined;
}

/**
 * A ship's list for a move: the `vehicles` that can be ticked, of which `usual` start ticked and
 * come first, and the `others` that are on the ship or expected for it.
 */
export function listFor(action, { sailing, yard, aboard, due }) {
  if (action === 'add') return { vehicles: yard, usual: [], others: [] };
  if (action === 'arrive') {
    const atSea = aboard.filter(({ status }) => status === 'dispatched');
    const landed = aboard.filter(({ status }) => status !== 'dispatched');
    return { vehicles: atSea, usual: atSea, others: landed };
  }
  const usual = yard.filter((vehicle) => vehicle.expected_sailing_id === sailing.id);
  const unexpected = yard.filter((vehicle) => vehicle.expected_sailing_id !== sailing.id);
  return { vehicles: [...usual, ...unexpected], usual, others: [...aboard, ...due] };
}

/** Why a scanned booking cannot be ticked for a move, as a code. Nothing if it can. */
export function whyNotTicked(action, sailing, booking) {
  if (!booking) return 'unknown';
  if (booking.route_id !== sailing.route_id) return 'otherRoute';
  const { status } = booking;
  const aboard = booking.sailing?.id === sailing.id;
  if (status === 'confirmed') return 'notReceived';
  if (status === 'received_at_port') return action === 'arrive' ? 'inYard' : undefined;
  if (status !== 'dispatched') return 'finished';
  if (!aboard) return 'otherShip';
  return action === 'arrive' ? undefined : 'aboard';
}
