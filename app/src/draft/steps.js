import { bookingForm, routeForm, vehicleForm } from '@seberang/domain/booking';
import { checkForm } from '@seberang/domain/rule';
import { inDoubt } from './attempts';

/** The screens of a new shipment, in order. */
export const STEPS = ['Route', 'Vehicle', 'Review'];

/** The earliest step that holds one of these refused fields, if any does. */
export function stepHolding(errors) {
  const holds = (form) => Object.keys(errors ?? {}).some((field) => field in form);
  if (holds(routeForm)) return 'Route';
  return holds(vehicleForm) ? 'Vehicle' : undefined;
}

/** The steps up to the one at which a saved draft needs the customer next. */
export function stepsToResume(draft) {
  const errors = { ...checkForm(bookingForm, draft.fields).errors };
  // A date that has lapsed needs no change if it turns out to be booked already.
  if (inDoubt(draft.attempts).length) delete errors.dropoff_date;
  const last = stepHolding(errors) ?? 'Review';
  return STEPS.slice(0, STEPS.indexOf(last) + 1);
}

/** Whether any of the steps is open, on top or beneath another screen. */
export const isInSteps = (navigation) =>
  navigation.getRootState().routes.some(({ name }) => STEPS.includes(name));
