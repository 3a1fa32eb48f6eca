import { bookingForm, vehicleForm } from '@seberang/domain/booking';
import { dropoffWindow } from '@seberang/domain/dates';
import { tidyPlate } from '@seberang/domain/plate';
import { checkForm } from '@seberang/domain/rule';
import { blankEntry, editEntry } from './vehicleEntry';

// What a draft holds, and how an edit changes it. stores/draft.js keeps one for each user.

function withEntry(draft, { classChosen, ...fields }) {
  return { ...draft, fields: { ...draft.fields, ...fields }, classChosen };
}

function entryOf({ fields: { route_id, dropoff_date, ...vehicle }, classChosen }) {
  return { ...vehicle, classChosen };
}

export const blankDraft = () =>
  withEntry(
    { fields: { route_id: null, dropoff_date: dropoffWindow().earliest }, dateSuggested: true },
    blankEntry('car'),
  );

/** A car and a motorcycle each keep their own entries, so that a slip of the switch loses nothing. */
function switchType(draft, vehicleType) {
  if (!vehicleType || vehicleType === draft.fields.vehicle_type) return draft;
  const entry = draft.otherVehicle ?? blankEntry(vehicleType);
  return { ...withEntry(draft, entry), otherVehicle: entryOf(draft) };
}

/** The draft after an `edit` of some of its fields. */
export function editedDraft(before, edit) {
  const draft = switchType(before, edit.vehicle_type);
  return withEntry(draft, editEntry(entryOf(draft), edit));
}

/** The draft with a whole `vehicle` filled in. A note that was typed for another goes with that one. */
export function withVehicle(before, vehicle) {
  const draft = switchType(before, vehicle.vehicle_type);
  const { plate, model, note } = draft.fields;
  const another = plate ? tidyPlate(plate) !== vehicle.plate : model && model !== vehicle.model;
  return editedDraft(draft, { ...vehicle, note: another ? '' : note });
}

/** The fields as the server will store them. */
export const tidyFields = (fields) => ({ ...fields, ...checkForm(vehicleForm, fields).values });

/** Only the fields that a booking has, without what the draft keeps beside them. */
export const bookingFields = (fields) =>
  Object.fromEntries(Object.keys(bookingForm).map((name) => [name, fields[name]]));

/** Whether `booking` holds every one of these fields. */
export function holdsFields(booking, fields) {
  const tidied = tidyFields(fields);
  return Object.keys(bookingForm).every((name) => booking[name] === tidied[name]);
}
