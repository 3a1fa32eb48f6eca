import { useIsFocused } from '@react-navigation/native';
import { bookingForm } from '@seberang/domain/booking';
import { checkForm } from '@seberang/domain/rule';
import { useState } from 'react';
import { isAboutFare, useTariff } from '../../api/tariff';
import { tidyFields } from '../../draft/edit';
import { stepHolding } from '../../draft/steps';
import { fareOf, withFare } from '@seberang/domain/tariff';
import { savedDraft, useDraft } from '../../stores/draft';
import { useWording } from '../../stores/language';
import { useConfirm, useConfirming } from './useConfirm';
import { useDated } from '../../hooks/useToday';

/** Once its draft is booked or discarded, Review keeps showing it while it slides away. */
function useLastFields() {
  const saved = useDraft((draft) => draft.fields);
  const [last, setLast] = useState(saved);
  if (saved && saved !== last) setLast(saved);
  return saved ?? last;
}

/**
 * The fare as it first showed, so that no refresh moves a price under the customer's thumb. It is
 * dropped while there is no fare, and `accept` moves it to one that the customer is being shown.
 * Review is rendered before it is `inFront`, and until then follows the current fare.
 */
function useHeldPrice(current, { route_id, size_class }, inFront) {
  const subject = current && `${route_id} ${size_class}`;
  const [held, setHeld] = useState({ subject, price: current });
  const moved = held.subject !== subject || (!inFront && held.price !== current);
  if (moved) setHeld({ subject, price: current });
  return [moved ? current : held.price, (price) => setHeld({ subject, price })];
}

/** What Review shows, and where each refusal of Confirm leads. */
export function useReview(navigation) {
  const word = useWording();
  const typed = useLastFields();
  const fields = tidyFields(typed);
  const fareIn = (tariff) => tariff && fareOf(tariff, fields.route_id, fields.size_class);
  const tariff = useTariff((latest) => !fareIn(latest));
  const [price, accept] = useHeldPrice(fareIn(tariff.data), fields, useIsFocused());
  const [fareChange, setFareChange] = useState(null);
  const attempt = useDraft(({ sentPrice, missed }) => ({ sentPrice, missed }));
  const busy = useConfirming();
  const write = useConfirm();

  function leadTo(refusedFields) {
    const step = stepHolding(refusedFields);
    if (step) navigation.popTo(step, { refusal: { fields: refusedFields, values: typed } });
  }

  function onError(error) {
    const now = error.code === 'fare_changed' && error.body.price_myr;
    setFareChange(now ? { was: price, now } : null);
    if (now) accept(now);
    else leadTo(error.fields);
  }

  function confirm() {
    if (useConfirming.getState() || !savedDraft()) return;
    const { errors } = checkForm(bookingForm, fields);
    if (errors) leadTo(errors);
    else write.send({ fields, price }, { onError });
  }

  const dateError = word(useDated(() => bookingForm.dropoff_date(fields.dropoff_date)).error);
  const explained = isAboutFare(write.error) || stepHolding(write.error?.fields);
  return {
    tariff: { ...tariff, data: tariff.data && withFare(tariff.data, fields, price) },
    fields,
    price,
    dateError,
    confirm,
    fareChange: price && fareChange,
    dismissFareChange: () => setFareChange(null),
    unsure: Boolean(attempt?.sentPrice) && !busy,
    missed: Boolean(attempt?.missed),
    refusal: write.outcome === 'refused' && !explained ? word(write.error.reason) : undefined,
    button: { busy, disabled: write.button.disabled || !price || Boolean(dateError) },
  };
}
