import { useState } from 'react';
import { REASON_LIMIT } from '../../../../domain/account.js';
import { cancelForm } from '../../../../domain/booking.js';
import { canCancel } from '../../../../domain/status.js';
import { text } from '../../config/text';
import { useForm } from '../../hooks/useForm';
import { showToast } from '../../stores/toast';
import { Button } from '../kit/Button';
import { ConfirmSheet } from '../kit/ConfirmSheet';
import { Notice } from '../kit/Notice';
import { SheetInput } from '../kit/SheetLayer';
import { TextField } from '../kit/TextField';

/** The Cancel button and its sheet, while the booking can be cancelled. */
export function CancelBooking({ booking, write }) {
  const [asking, setAsking] = useState(false);
  const form = useForm(cancelForm);

  if (!canCancel(booking.status)) {
    const overtaken = asking && booking.status !== 'cancelled';
    return (
      overtaken && <Notice urgent tone="danger" message={text.cancel.tooLate(booking.status)} />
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
