import { useState } from 'react';
import { REASON_LIMIT } from '@seberang/domain/account';
import { cancelForm } from '@seberang/domain/booking';
import { canCancel } from '@seberang/domain/status';
import { timelineOf } from '@seberang/domain/timeline';
import { useCancelBooking } from '../../api/bookingWrites';
import { useText } from '../../stores/language';
import { useForm } from '../../hooks/useForm';
import { showToast } from '../../stores/toast';
import { Button } from '../../components/kit/Button';
import { ConfirmSheet } from '../../components/kit/ConfirmSheet';
import { Banner } from '../../components/kit/Banner';
import { SheetInput } from '../../components/kit/SheetLayer';
import { TextField } from '../../components/kit/TextField';

/** Why a booking that the customer set out to cancel was not cancelled by that attempt. */
function whyNot(text, booking) {
  if (booking.status !== 'cancelled') return text.cancel.tooLate(booking.status);
  const cancellation = timelineOf(booking).find(({ status }) => status === 'cancelled');
  return cancellation?.by === 'port' ? text.cancel.byPort : text.cancel.elsewhere;
}

/** The Cancel button and its sheet, while the booking can be cancelled. */
export function CancelBooking({ booking, onDone }) {
  const text = useText();
  const write = useCancelBooking(booking);
  const [asking, setAsking] = useState(false);
  const form = useForm(cancelForm);

  function done() {
    setAsking(false);
    showToast(text.cancel.done);
    onDone();
  }

  if (!canCancel(booking.status)) {
    const overtaken = asking && (!write.outcome || write.outcome === 'refused');
    return overtaken && <Banner urgent tone="danger" message={whyNot(text, booking)} />;
  }
  return (
    <>
      <Button
        look="cautious"
        label={text.cancel.action}
        disabled={write.button.disabled}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title={text.cancel.title}
          body={text.cancel.body(booking)}
          confirm={text.cancel.confirm}
          keep={text.cancel.keep}
          write={write}
          onConfirm={form.sender(write, done)}
          onClose={() => setAsking(false)}
        >
          <TextField
            {...form.field('reason')}
            as={SheetInput}
            label={text.labels.optionalReason}
            limit={REASON_LIMIT}
          />
        </ConfirmSheet>
      )}
    </>
  );
}
