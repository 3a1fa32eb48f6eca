import { useEffect } from 'react';
import { usualClassOf } from '@seberang/domain/class-advice';
import { useChangeBooking } from '../../api/bookingWrites';
import { useTariff } from '../../api/tariff';
import { fareOf } from '@seberang/domain/tariff';
import { useText } from '../../stores/language';
import { showToast } from '../../stores/toast';

/** `correct(price)` moves a booking to `size_class` at the price on its button, and at no other. */
export function useClassCorrection(booking, size_class, onDone) {
  const text = useText();
  const fareIn = (tariff) => tariff && fareOf(tariff, booking.route_id, size_class);
  const tariff = useTariff((latest) => !fareIn(latest));
  const write = useChangeBooking(booking);
  // Someone else has changed the vehicle or its class, so this correction no longer fits.
  const overtaken = !write.pending && usualClassOf(booking) !== size_class;
  useEffect(() => void (overtaken && onDone()), [overtaken, onDone]);

  function correct(price) {
    const change = { size_class, expected_price_myr: price };
    write.send(change, {
      onSuccess() {
        showToast(text.staffUpdate.corrected(booking.plate, size_class));
        onDone();
      },
    });
  }
  return { tariff, price: fareIn(tariff.data), write, correct };
}
