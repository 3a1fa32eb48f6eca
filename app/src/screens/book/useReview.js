import { useIsFocused } from '@react-navigation/native';
import { bookingForm } from '@seberang/domain/booking';
import { checkForm } from '@seberang/domain/rule';
import { useState } from 'react';
import { isAboutFare, useTariff } from '../../api/tariff';
import { useShipChoice } from '../../hooks/useShipChoice';
import { tidyFields } from '../../draft/edit';
import { stepHolding } from '../../draft/steps';
import { fareOf, withFare } from '@seberang/domain/tariff';
import { savedDraft, useConfirming, useDraft } from '../../stores/draft';
import { useWording } from '../../stores/language';
import { useConfirm } from './useConfirm';
import { useHeldPrice } from './useHeldPrice';
import { useDated } from '../../hooks/useToday';

/** Once its draft is booked or discarded, Review keeps showing it while it slides away. */
function useLastFields() {
  const saved = useDraft((draft) => draft.fields);
  const [last, setLast] = useState(saved);
  if (saved && saved !== last) setLast(saved);
  return saved ?? last;
}

/** What Review shows, and where each refusal of Confirm leads. */
export function useReview(navigation) {
  const word = useWording();
  const typed = useLastFields();
  const fields = tidyFields(typed);
  const fareIn = (tariff) => tariff && fareOf(tariff, fields.route_id, fields.size_class);
  const tariff = useTariff((latest) => !fareIn(latest));
  const held = useHeldPrice(fareIn(tariff.data), fields, useIsFocused());
  const choice = useShipChoice(fields.route_id, fields.dropoff_date);
  const busy = useConfirming();
  const write = useConfirm();

  function leadTo(refusedFields, code) {
    const step = stepHolding(refusedFields);
    if (step) navigation.popTo(step, { refusal: { fields: refusedFields, values: typed, code } });
  }

  /** Books at `price`, which the control that was pressed shows, or not at all. */
  function confirm(price) {
    function onError(error) {
      if (error.code === 'fare_changed') return held.offer(error.body.price_myr, price);
      held.stopAsking();
      return leadTo(error.fields, error.code);
    }
    if (useConfirming.getState() || !savedDraft()) return;
    const { errors } = checkForm(bookingForm, fields);
    if (errors) leadTo(errors);
    else write.send({ fields, price, sailing: choice.chosen }, { onError });
  }

  const dateError = word(useDated(() => bookingForm.dropoff_date(fields.dropoff_date)).error);
  const explained = isAboutFare(write.error) || stepHolding(write.error?.fields);
  return {
    tariff: { ...tariff, data: tariff.data && withFare(tariff.data, fields, held.price) },
    fields,
    choice,
    held,
    dateError,
    confirm,
    refusal: write.outcome === 'refused' && !explained ? word(write.error.reason) : undefined,
    button: { busy, disabled: write.button.disabled || !held.price || Boolean(dateError) },
  };
}
