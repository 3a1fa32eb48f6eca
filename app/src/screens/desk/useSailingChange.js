import { oneOf } from '@seberang/domain/rule';
import { useChangeBooking } from '../../api/changeBooking';
import { useText } from '../../stores/language';
import { showToast } from '../../stores/toast';
import { useForm } from '../../hooks/useForm';

/** Moves a dispatched booking to one of `sailings`. */
export function useSailingChange(booking, sailings, onDone) {
  const text = useText();
  const write = useChangeBooking(booking);
  const ids = sailings.map(({ id }) => id);
  const form = useForm({ sailing_id: oneOf(ids, 'sailing') });
  const send = (values, callbacks) =>
    write.send({ ...values, revision: booking.revision }, callbacks);
  const move = form.sender({ send }, (_, moved) => {
    showToast(text.staffUpdate.sailingChanged(moved.plate, moved.sailing.vessel));
    onDone();
  });
  return { form, write, move };
}
