import { useChangeBooking } from '../../api/bookingWrites';
import { useTariff } from '../../api/tariff';
import { fareOf } from '@seberang/domain/tariff';
import { useText } from '../../stores/language';
import { showToast } from '../../stores/toast';

/** Moves a booking to `size_class` at `price`, the fare on screen, and at no other. */
export function useClassCorrection(booking, size_class, onDone) {
  const text = useText();
  const tariff = useTariff();
  const write = useChangeBooking(booking);
  const price = tariff.data && fareOf(tariff.data, booking.route_id, size_class);

  function correct() {
    const change = { size_class, expected_price_myr: price };
    write.send(change, {
      onSuccess() {
        showToast(text.staffUpdate.corrected(booking.plate, size_class));
        onDone();
      },
    });
  }
  return { tariff, price, write, correct };
}
