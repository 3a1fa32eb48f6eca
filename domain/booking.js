import { REASON_LIMIT } from './account.js';
import { checkDropoffDate } from './dates.js';
import { checkPrice } from './money.js';
import { checkPlate } from './plate.js';
import { ROUTE_IDS } from './routes.js';
import { accept, oneOf, refuse } from './rule.js';
import { optionalText, requiredText, tidy } from './text.js';
import { classFitsType, SIZE_CLASSES, VEHICLE_TYPES } from './vehicles.js';

const VEHICLE_TEXT_LIMIT = 40;
export const NOTE_LIMIT = 200;

function checkSizeClass(sizeClass, { vehicle_type }) {
  if (!SIZE_CLASSES.includes(sizeClass)) return refuse('sizeClass');
  return classFitsType(sizeClass, vehicle_type) ? accept(sizeClass) : refuse('sizeClassForType');
}

export const routeForm = {
  route_id: oneOf(ROUTE_IDS, 'route'),
  dropoff_date: (date) => checkDropoffDate(date),
};

export const vehicleForm = {
  vehicle_type: oneOf(VEHICLE_TYPES, 'vehicleType'),
  size_class: checkSizeClass,
  plate: checkPlate,
  make: requiredText('makeMissing', VEHICLE_TEXT_LIMIT),
  model: requiredText('modelMissing', VEHICLE_TEXT_LIMIT),
  colour: requiredText('colourMissing', VEHICLE_TEXT_LIMIT),
  note: optionalText(NOTE_LIMIT),
};

export const bookingForm = { ...routeForm, ...vehicleForm };

/** The fare that the caller saw, if they say. */
export const expectedPriceForm = {
  expected_price_myr: (price) => (price == null ? accept(null) : checkPrice(price)),
};

export const cancelForm = { reason: optionalText(REASON_LIMIT) };
export const statusNoteForm = { note: optionalText(NOTE_LIMIT) };

/** A note that staff add by itself, which cannot be blank. */
export const staffNoteForm = {
  note: (typed) => (tidy(typed) ? statusNoteForm.note(typed) : refuse('noteMissing')),
};

/** A booking ID in the groups that it is read aloud in. */
export const codeGroups = (code) => [code.slice(0, 2), code.slice(2, 6), code.slice(6)];
