import * as Haptics from 'expo-haptics';
import { useState } from 'react';
import { bookingForm, vehicleForm } from '@seberang/domain/booking';
import { checkForm } from '@seberang/domain/rule';
import { isAboutFare, useConfirmBooking } from '../api/confirm';
import { useHeldTariff } from '../api/tariff';
import { useText, useWording } from '../stores/language';
import { askAfterBooking } from '../notifier/permission';
import { stepHolding } from '../shipment/steps';
import { fareOf } from '../shipment/tariff';
import { useDraft } from '../stores/draft';
import { showToast } from '../stores/toast';
import { useDropoffWindow } from './useDropoffWindow';

/** Once its draft is booked or discarded, Review keeps showing it while it slides away. */
function useLastFields() {
  const saved = useDraft((draft) => draft.fields);
  const [last, setLast] = useState(saved);
  if (saved && saved !== last) setLast(saved);
  return saved ?? last;
}

/** What Review shows, and where each outcome of Confirm leads. */
export function useReview(navigation) {
  const text = useText();
  const word = useWording();
  const typed = useLastFields();
  const sentPrice = useDraft((draft) => draft.sentPrice);
  const tariff = useHeldTariff();
  const [fareChange, setFareChange] = useState(null);
  useDropoffWindow();

  const fields = { ...typed, ...checkForm(vehicleForm, typed).values };
  const price = tariff.data && fareOf(tariff.data, fields.route_id, fields.size_class);

  const write = useConfirmBooking((booking, editsIgnored) => {
    const detail = { name: 'BookingDetail', params: { id: booking.id, editsIgnored } };
    navigation.reset({ routes: [{ name: 'Tabs' }, detail] });
    showToast(text.review.booked);
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    askAfterBooking();
  });

  function leadTo(refusedFields) {
    const step = stepHolding(refusedFields);
    if (step) navigation.popTo(step, { refusal: { fields: refusedFields, values: typed } });
  }

  function confirm() {
    // An attempt with no answer is sent again even if its date or fare has lapsed since: that is
    // the only way to learn whether it went through.
    const { errors } = checkForm(bookingForm, fields);
    if (errors && !sentPrice) return leadTo(errors);
    const offered = price ?? sentPrice;
    return write.send(
      { fields, price: offered },
      {
        onError(error) {
          const changed = error.code === 'fare_changed';
          setFareChange(changed ? { was: offered, now: error.body.price_myr } : null);
          if (isAboutFare(error)) tariff.correct(fields, error.body.price_myr);
          else leadTo(error.fields);
        },
      },
    );
  }

  const dateError = word(bookingForm.dropoff_date(fields.dropoff_date).error);
  const explained = isAboutFare(write.error) || stepHolding(write.error?.fields);
  return {
    tariff,
    fields,
    price,
    dateError,
    confirm,
    fareChange,
    dismissFareChange: () => setFareChange(null),
    unsure: Boolean(sentPrice) && !write.button.busy && write.outcome !== 'done',
    refusal: write.error?.kind === 'refused' && !explained ? word(write.error.reason) : undefined,
    button: {
      ...write.button,
      disabled: write.button.disabled || (!sentPrice && (!price || Boolean(dateError))),
    },
  };
}
