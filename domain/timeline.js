import { formatPrice } from './money.js';
import { formatPhone } from './phone.js';
import { SAILING_FIELDS } from './sailing.js';
import { CAUSES, FOLLOWING_CAUSES } from './ship-change.js';

/** Who can take a vehicle from the port, as a `collected` event records it. */
export const TAKERS = ['customer', 'collector'];

/**
 * A booking's status events and updates in one order, oldest first. An event's `kind` is 'status'.
 * `by` is 'customer' or 'port'.
 */
export function timelineOf({ user_id, events = [], updates = [] }) {
  return [...events.map((event) => ({ ...event, kind: 'status' })), ...updates]
    .map((entry) => ({ ...entry, by: entry.actor_id === user_id ? 'customer' : 'port' }))
    .sort((one, other) => one.sequence - other.sequence);
}

/**
 * What has happened since `revision`, oldest first: for each action, the list of its entries. That
 * is one entry, or an event or correction and then the change of ship or date that it caused.
 */
export function newsOf(booking, revision = 0) {
  const actions = [];
  for (const entry of timelineOf(booking).filter(({ sequence }) => sequence > revision)) {
    const last = actions.at(-1);
    const follows =
      FOLLOWING_CAUSES.includes(entry.cause) && last?.[0].sequence === entry.sequence - 1;
    if (follows) last.push(entry);
    else actions.push([entry]);
  }
  return actions;
}

/** Whether an entry held only a note, to one booking or to a ship, that has been withdrawn. */
export const saysNothing = ({ kind, note, changes }) =>
  (kind === 'note' || kind === 'schedule') && !note && Object.keys(changes).length === 0;

const asTyped = (value) => value;
const asDate = (date, text) => text.shortDate(date);

/** How each field that can change is written, in the order that changes are listed. */
const FORMATS = {
  dropoff_date: asDate,
  vessel: asTyped,
  departs_on: asDate,
  arrives_on: asDate,
  plate: asTyped,
  make: asTyped,
  model: asTyped,
  colour: (colour, text) => text.colour(colour),
  size_class: (sizeClass, text) => text.sizeClasses[sizeClass],
  quoted_price_myr: formatPrice,
  note: asTyped,
  collector_name: asTyped,
  collector_phone: formatPhone,
};

const CORRECTED = { status: (status, text) => text.statuses[status], ...FORMATS };

function wordChange(text, field, format, { from, to }) {
  const { fields, changed, added, removed, noDate } = text.timeline;
  if (!from) return added(fields[field], format(to, text));
  if (to) return changed(fields[field], format(from, text), format(to, text));
  if (field === 'arrives_on') return changed(fields[field], format(from, text), noDate);
  // With no ship any more, the arrival's line says all there is to say.
  return SAILING_FIELDS.includes(field) ? [] : removed(fields[field]);
}

/** A line for each field that differs in `changes`, which maps a field to `{ from, to }`. */
export const wordChanges = (text, changes, formats = FORMATS) =>
  Object.entries(formats)
    .filter(([field]) => changes?.[field]?.from !== changes?.[field]?.to)
    .flatMap(([field, format]) => wordChange(text, field, format, changes[field]));

function changeTitle(titles, changes) {
  if (changes.vessel && !changes.dropoff_date) return titles.moved;
  if (Object.keys(changes).some((field) => !field.startsWith('collector_'))) return titles.amended;
  const name = changes.collector_name;
  if (!name || (name.from && name.to)) return titles.collector;
  return name.to ? titles.collectorNamed : titles.collectorRemoved;
}

function sailingTitle(titles, changes) {
  const { from, to } = changes?.arrives_on ?? {};
  if (from === to) return titles.schedule;
  if (!to) return titles.noDate;
  if (!from) return titles.shipFound;
  return to > from ? titles.delayed : titles.sooner;
}

/** Each kind of update, and how its title is picked from the catalogue's. */
const UPDATE_TITLES = {
  amended: changeTitle,
  note: (titles) => titles.note,
  schedule: sailingTitle,
  withdrawn: (titles) => titles.withdrawn,
  undone: (titles) => titles.undone,
};

export const UPDATE_KINDS = Object.keys(UPDATE_TITLES);

function titleOf(text, { kind, status, changes }) {
  if (kind === 'status') return text.statuses[status];
  const { titles } = text.timeline;
  return UPDATE_KINDS.includes(kind) ? UPDATE_TITLES[kind](titles, changes) : titles.other;
}

function wordFacts(text, { kind, cause, changes, collected_by, collector_name }) {
  const { causes, takenBy } = text.timeline;
  if (kind === 'status')
    return TAKERS.includes(collected_by) ? [takenBy[collected_by](collector_name)] : [];
  if (!UPDATE_KINDS.includes(kind)) return [];
  const reason = CAUSES.includes(cause) ? [causes[cause]] : [];
  return [...reason, ...wordChanges(text, changes, CORRECTED)];
}

/**
 * An entry of `timelineOf` in the words of the catalogue `text`. `lines` is all there is to say
 * under the `title`: the `changes`, led by their cause, and then the note. A kind from a later
 * release has only its note.
 */
export function wordEntry(text, entry) {
  const changes = wordFacts(text, entry);
  const lines = entry.note ? [...changes, entry.note] : changes;
  return { title: titleOf(text, entry), changes, lines };
}

/** One action of `newsOf` as one notice or mail: the first entry's `title`, and every `line`. */
export function wordNews(text, entries) {
  const worded = entries.map((entry) => wordEntry(text, entry));
  return { title: worded[0].title, lines: worded.flatMap(({ lines }) => lines) };
}
