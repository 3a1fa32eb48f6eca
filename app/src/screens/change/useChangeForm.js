import { useState } from 'react';
import { changeForm, changeableFields, mayChange } from '@seberang/domain/booking-change';
import { formatPhone } from '@seberang/domain/phone';
import { checkForm, refuse } from '@seberang/domain/rule';
import { recogniseVehicle } from '@seberang/domain/vehicle-search';
import { changesBetween, useChangeBooking } from '../../api/changeBooking';
import { fareOf, withFare } from '@seberang/domain/tariff';
import { editEntry } from '../../draft/vehicleEntry';
import { useText } from '../../stores/language';
import { useProfile } from '../../stores/session';
import { showToast } from '../../stores/toast';
import { useDated } from '../../hooks/useToday';
import { useFields } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';

/** The booking as the fields of a new one. A class that the name did not give was someone's choice. */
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

/** A field that was touched but put back must not undo what someone else then made of it. */
function realEdits(booking, edits) {
  const { values, errors } = checkForm(changeForm(booking), { ...entryOf(booking), ...edits });
  const changed = { ...values, ...errors };
  return Object.fromEntries(Object.entries(edits).filter(([field]) => field in changed));
}

/**
 * The form for changing `booking`. Fields that have not been touched follow the booking as it
 * refreshes. If it changes under an edit, `meanwhile` says how, and saving waits for `acknowledge`.
 */
export function useChangeForm(booking, tariff) {
  const text = useText();
  const { role } = useProfile();
  const write = useChangeBooking(booking);
  const [{ seen = booking, edits }, setState] = useState({});
  const [offer, setOffer] = useState(null);

  const locked = ['sending', 'unknown', 'done'].includes(write.outcome);
  const fields = changeableFields(role, seen.status).filter((field) => field !== 'sailing_id');
  const values = { ...entryOf(booking), ...edits };
  const rules = rulesFor(fields, booking, role, tariff);
  const pending = useDated(() => checkForm(rules, values));
  const unsaved = Boolean(pending.errors) || Object.keys(pending.values).length > 0;
  const guard = useLeaveGuard(unsaved && !locked);
  const meanwhile = changesBetween(seen, booking);

  function edit(change) {
    if (locked) return;
    setState((before) => {
      const entry = { ...entryOf(booking), ...before.edits };
      const { size_class, classChosen } = editEntry(entry, change);
      const reclassed = size_class !== entry.size_class && { size_class };
      return {
        seen: before.seen ?? booking,
        edits: { ...before.edits, ...change, ...reclassed, classChosen },
      };
    });
  }

  const form = useFields(rules, values, edit, { eager: ['size_class', 'note'] });

  function send(changes, { onSuccess, onError }) {
    const priced = changes.size_class && { expected_price_myr: offer };
    function refused(error) {
      if (error.code === 'fare_changed') setOffer(error.body.price_myr);
      else if (error.kind === 'refused') setOffer(null);
      onError(error);
    }
    write.send(
      { ...changes, ...priced, revision: booking.revision },
      { onSuccess, onError: refused },
    );
  }
  const save = form.sender({ send }, (_, saved) => {
    guard.finish();
    showToast(text.change.saved(saved));
  });
  const newPrice = pending.values.size_class && fareOf(tariff, booking.route_id, values.size_class);
  const overtaken = !locked && Object.keys(meanwhile).length > 0;

  return {
    form,
    fields,
    write,
    locked,
    newPrice,
    /** Today's fares, but with the quoted one for the class that is booked. */
    tariff: tariff && withFare(tariff, booking, booking.quoted_price_myr),
    unsaved,
    guard,
    meanwhile: overtaken ? meanwhile : undefined,
    acknowledge() {
      setState({ seen: booking, edits: realEdits(seen, edits) });
      setOffer(null);
      write.reset();
    },
    /** A new class is first offered at a price, and then saved at that price or not at all. */
    offer: overtaken ? null : offer,
    submit: newPrice ? () => form.submit(() => setOffer(newPrice)) : save,
    acceptOffer: save,
    declineOffer: () => setOffer(null),
  };
}
