import { useState } from 'react';
import {
  changeableFields,
  changeForm,
  changesBetween,
  mayChange,
} from '@seberang/domain/booking-change';
import { formatPhone } from '@seberang/domain/phone';
import { checkForm, refuse } from '@seberang/domain/rule';
import { arrivalChange } from '@seberang/domain/ship-choice';
import { recogniseVehicle } from '@seberang/domain/vehicle-search';
import { useChangeBooking } from '../../api/bookingWrites';
import { fareOf, withFare } from '@seberang/domain/tariff';
import { useShipChoice } from '../../hooks/useShipChoice';
import { editEntry } from '../../draft/vehicleEntry';
import { useText } from '../../stores/language';
import { useProfile } from '../../stores/session';
import { showToast } from '../../stores/toast';
import { useEditForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useDated } from '../../hooks/useToday';

/** The booking as a form's values. A class that is not the model's usual one counts as chosen. */
function entryOf(booking) {
  const usual = recogniseVehicle(booking)?.size_class;
  return {
    ...booking,
    note: booking.note ?? '',
    collector_name: booking.collector_name ?? '',
    collector_phone: booking.collector_phone ? formatPhone(booking.collector_phone) : '',
    classChosen: usual !== booking.size_class,
  };
}

/** The shared rules for `fields`, which also refuse what has become too late, or has no fare. */
function rulesFor(fields, booking, role, tariff) {
  const shared = changeForm(booking);
  const ruleFor = (field) => (typed, input) => {
    const result = shared[field](typed, input);
    if (result.value === undefined) return result;
    if (!mayChange(role, booking.status, field)) return refuse('cannotChange');
    const unpriced = field === 'size_class' && !(tariff && fareOf(tariff, booking.route_id, typed));
    return unpriced ? refuse('noFare') : result;
  };
  return Object.fromEntries(fields.map((field) => [field, ruleFor(field)]));
}

/** A new make or model can bring a new class with it. */
function withClass(entry, edit) {
  const { size_class, classChosen } = editEntry(entry, edit);
  return { ...edit, size_class, classChosen };
}

/** The fields of a checked `changeForm` that differ by more than tidying, valid or not. */
const differencesIn = ({ values, errors }) => ({ ...values, ...errors });

/**
 * The form for changing `booking`. Fields that have not been touched follow the booking as it
 * refreshes. If it changes under an edit, `meanwhile` says how, and saving waits for `acknowledge`.
 */
export function useChangeForm(booking, tariff) {
  const text = useText();
  const { role } = useProfile();
  const write = useChangeBooking(booking);
  // The booking as it stood before the edits, or when its later changes were acknowledged.
  const [seen, setSeen] = useState(booking);
  // The price in the sheet that asks about a new class. No refresh moves it.
  const [offer, setOffer] = useState(null);

  const locked = write.pending || write.outcome === 'done';
  const fields = changeableFields(role, seen.status).filter((field) => field !== 'sailing_id');
  const rules = rulesFor(fields, booking, role, tariff);
  const form = useEditForm(rules, entryOf(booking), {
    saving: write.pending,
    widen: (entry, edit) => (locked ? {} : withClass(entry, edit)),
    eager: ['size_class', 'note'],
  });
  if (!form.edited && seen !== booking) setSeen(booking);

  const { values } = form;
  const choice = useShipChoice(booking.route_id, values.dropoff_date, booking);
  const checked = useDated(() => checkForm(rules, values));
  const unsaved = Object.keys(differencesIn(checked)).length > 0;
  const guard = useLeaveGuard(unsaved && !locked);
  const meanwhile = changesBetween(seen, booking);
  const overtaken = !locked && Object.keys(meanwhile).length > 0;
  const newClass = checked.values.size_class;
  const newPrice = newClass && fareOf(tariff, booking.route_id, newClass);
  if (offer && !newPrice && !locked) setOffer(null);

  function onSaved(changes, answer) {
    guard.finish();
    const saved = text.change.saved({ ...booking, ...changes });
    const shown = answer && changes.dropoff_date && choice.chosen?.arrives_on;
    const moved = arrivalChange(shown, answer?.booking.expected_sailing);
    showToast(moved ? `${saved}. ${text.shipChoice.changed(moved)}` : saved);
  }
  function onError(error) {
    if (error.code === 'fare_changed') setOffer(error.body.price_myr);
    else if (error.kind === 'refused') setOffer(null);
  }
  /** A new class is saved at `price`, the one on the button that was pressed. */
  function save(price) {
    const toBody = (changes) => ({ ...changes, expected_price_myr: price });
    form.sender(write, onSaved, { toBody, onError })();
  }

  return {
    form,
    fields,
    choice,
    write,
    locked,
    newPrice: offer ?? newPrice,
    /** Today's fares, but with the quoted one for the class that is booked. */
    tariff: tariff && withFare(tariff, booking, booking.quoted_price_myr),
    unsaved,
    guard,
    meanwhile: overtaken ? meanwhile : undefined,
    acknowledge() {
      // An edit that tidies to the old value must not undo what someone else made of that field.
      const real = differencesIn(checkForm(changeForm(seen), values));
      form.keepEdits((field) => field in real);
      setSeen(booking);
      setOffer(null);
      write.reset();
    },
    /** A new class is first offered at a price, and then saved at that price or not at all. */
    offer: overtaken ? null : offer,
    submit: () => (newPrice ? form.submit(() => setOffer(newPrice)) : save()),
    acceptOffer: save,
    declineOffer: () => setOffer(null),
  };
}
