import { useState } from 'react';
import { REASON_LIMIT } from '@seberang/domain/account';
import { cancelForm } from '@seberang/domain/booking';
import { canCancel } from '@seberang/domain/status';
import { useText } from '../../stores/language';
import { useForm } from '../../hooks/useForm';
import { showToast } from '../../stores/toast';
import { Button } from '../kit/Button';
import { ConfirmSheet } from '../kit/ConfirmSheet';
import { Banner } from '../kit/Banner';
import { SheetInput } from '../kit/SheetLayer';
import { TextField } from '../kit/TextField';

/** The Cancel button and its sheet, while the booking can be cancelled. */
export function CancelBooking({ booking, write }) {
  const text = useText();
  const [asking, setAsking] = useState(false);
  const form = useForm(cancelForm);

  if (!canCancel(booking.status)) {
    const overtaken = asking && booking.status !== 'cancelled';
    return (
      overtaken && <Banner urgent tone="danger" message={text.cancel.tooLate(booking.status)} />
    );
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
          onConfirm={form.sender(write, () => showToast(text.cancel.done))}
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
