import { checkName } from './account.js';
import { routeForm, vehicleForm } from './booking.js';
import { checkPhone } from './phone.js';
import { accept, refuse } from './rule.js';
import { ACTIVE_STATUSES } from './status.js';
import { tidy } from './text.js';

const CONFIRMED = ['confirmed'];
const VEHICLE = { customer: CONFIRMED, staff: ['confirmed', 'received_at_port'] };
const COLLECTOR = { customer: ACTIVE_STATUSES };

/** The statuses in which each role may change each field. */
const WHO_MAY = {
  dropoff_date: { customer: CONFIRMED, staff: CONFIRMED },
  size_class: VEHICLE,
  plate: VEHICLE,
  make: VEHICLE,
  model: VEHICLE,
  colour: VEHICLE,
  note: { customer: CONFIRMED },
  collector_name: COLLECTOR,
  collector_phone: COLLECTOR,
  sailing_id: { staff: ['dispatched'] },
};

export const CHANGEABLE_FIELDS = Object.keys(WHO_MAY);

export const mayEverChange = (role, field) => role in WHO_MAY[field];
export const mayChange = (role, status, field) => WHO_MAY[field][role]?.includes(status) ?? false;

/** The fields that `role` may change in a booking that is in `status`. */
export const changeableFields = (role, status) =>
  CHANGEABLE_FIELDS.filter((field) => mayChange(role, status, field));

/** A collector has both a name and a number. With both blank, there is none. */
const collectorRule =
  (rule, missing) =>
  (typed, { collector_name, collector_phone }) => {
    if (tidy(typed)) return rule(typed);
    return tidy(collector_name) || tidy(collector_phone) ? refuse(missing) : accept(null);
  };

const collectorName = (typed) => {
  const checked = checkName(typed);
  return checked.error?.code === 'nameTooShort' ? refuse('collectorName') : checked;
};

const collectorForm = {
  collector_name: collectorRule(collectorName, 'collectorName'),
  collector_phone: collectorRule(checkPhone, 'collectorPhone'),
};

const RULES = {
  ...routeForm,
  ...vehicleForm,
  ...collectorForm,
  sailing_id: (id) => (id ? accept(id) : refuse('sailing')),
};

const storedValue = (booking, field) =>
  field === 'sailing_id' ? (booking.sailing?.id ?? null) : (booking[field] ?? null);

/**
 * The form for changing `booking`. Its values are only what differs from the booking once tidied,
 * and a field that is left out or left alone is not checked, so a passed date blocks nothing else.
 */
export function changeForm(booking) {
  const ruleFor = (field) => (typed, input) => {
    const stored = storedValue(booking, field);
    const isLeft = typed === undefined || (typed || null) === stored;
    // One half of a collector cannot be left blank or alone when the other half changes.
    if (isLeft && !(field in collectorForm)) return accept(undefined);
    const given = Object.entries(input).filter(([, value]) => value !== undefined);
    const whole = { ...booking, ...Object.fromEntries(given), vehicle_type: booking.vehicle_type };
    const checked = RULES[field](whole[field], whole);
    return checked.value === stored ? accept(undefined) : checked;
  };
  return Object.fromEntries(CHANGEABLE_FIELDS.map((field) => [field, ruleFor(field)]));
}

/** `{ field: { from, to } }` for each of `fields`, as the timeline shows a change. */
export const describeChanges = (before, after, fields) =>
  Object.fromEntries(
    fields.map((field) => [field, { from: before?.[field] ?? null, to: after[field] }]),
  );

/** What someone about to change a booking should know has changed in it, in the same form. */
export const changesBetween = (before, after) =>
  describeChanges(
    before,
    after,
    [...CHANGEABLE_FIELDS, 'quoted_price_myr', 'status'].filter(
      (field) => storedValue(before, field) !== storedValue(after, field),
    ),
  );
