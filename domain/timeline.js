import { formatPrice } from './money.js';
import { formatPhone } from './phone.js';

/**
 * A booking's status events and updates in one order, oldest first. An event's `kind` is 'status'.
 * `by` is 'customer' or 'port'.
 */
export function timelineOf({ user_id, events = [], updates = [] }) {
  return [...events.map((event) => ({ ...event, kind: 'status' })), ...updates]
    .map((entry) => ({ ...entry, by: entry.actor_id === user_id ? 'customer' : 'port' }))
    .sort((one, other) => one.sequence - other.sequence);
}

const asTyped = (value) => value;
const asDate = (date, text) => text.shortDate(date);

/** How each field that can change is written, in the order that changes are listed. */
const FORMATS = {
  vessel: asTyped,
  departs_on: asDate,
  arrives_on: asDate,
  dropoff_date: asDate,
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

/** A line for each field that differs in `changes`, which maps a field to `{ from, to }`. */
export function wordChanges(text, changes) {
  const { fields, changed, added, removed } = text.timeline;
  return Object.entries(FORMATS)
    .filter(([field]) => changes?.[field]?.from !== changes?.[field]?.to)
    .map(([field, format]) => {
      const { from, to } = changes[field];
      if (!to) return removed(fields[field]);
      if (!from) return added(fields[field], format(to, text));
      return changed(fields[field], format(from, text), format(to, text));
    });
}

function changeTitle(titles, changes) {
  if (changes.vessel) return titles.moved;
  if (Object.keys(changes).some((field) => !field.startsWith('collector_'))) return titles.amended;
  const name = changes.collector_name;
  if (!name || (name.from && name.to)) return titles.collector;
  return name.to ? titles.collectorNamed : titles.collectorRemoved;
}

function sailingTitle(titles, changes) {
  const arrival = changes?.arrives_on;
  return arrival?.to > arrival?.from ? titles.delayed : titles.schedule;
}

/** Each kind of update, and how its title is picked from the catalogue's. */
const UPDATE_TITLES = {
  amended: changeTitle,
  note: (titles) => titles.note,
  schedule: sailingTitle,
};

export const UPDATE_KINDS = Object.keys(UPDATE_TITLES);

function titleOf(text, { kind, status, changes }) {
  if (kind === 'status') return text.statuses[status];
  const { titles } = text.timeline;
  return UPDATE_KINDS.includes(kind) ? UPDATE_TITLES[kind](titles, changes) : titles.other;
}

/**
 * An entry of `timelineOf` in the words of the catalogue `text`. `lines` is all there is to say
 * under the `title`: the `changes`, and then the note. A kind from a later release has only its note.
 */
export function wordEntry(text, entry) {
  const changes = UPDATE_KINDS.includes(entry.kind) ? wordChanges(text, entry.changes) : [];
  const lines = entry.note ? [...changes, entry.note] : changes;
  return { title: titleOf(text, entry), changes, lines };
}
