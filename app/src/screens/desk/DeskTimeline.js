import { useState } from 'react';
import { useWithdrawNote } from '../../api/bookingWrites';
import { useText } from '../../stores/language';
import { showToast } from '../../stores/toast';
import { Timeline } from '../../components/booking/Timeline';
import { TextButton } from '../../components/kit/Button';
import { ConfirmSheet } from '../../components/kit/ConfirmSheet';
import { Rows } from '../../components/kit/Rows';

function WithdrawSheet({ booking, entry, onClose }) {
  const text = useText();
  const words = text.staffUpdate.withdrawal;
  const write = useWithdrawNote(booking, entry);
  const onDone = () => showToast(words.done(booking.plate));
  return (
    <ConfirmSheet
      title={words.title(booking.plate)}
      body={words.body}
      confirm={words.confirm}
      keep={text.staffUpdate.keep}
      write={write}
      onConfirm={() => write.send({}, { onDone, onSuccess: onClose })}
      onClose={onClose}
    >
      <Rows rows={[[text.labels.note, entry.note]]} />
    </ConfirmSheet>
  );
}

/** The timeline, in which each note of the port's can be withdrawn. */
export function DeskTimeline({ booking }) {
  const words = useText().staffUpdate.withdrawal;
  const [asked, setAsked] = useState();
  const noteAction = (entry) =>
    entry.kind !== 'undone' && (
      <TextButton
        icon="close"
        label={words.action}
        spoken={words.spokenAction(entry.note)}
        onPress={() => setAsked(entry)}
      />
    );
  return (
    <>
      <Timeline booking={booking} noteAction={noteAction} />
      {asked && (
        <WithdrawSheet booking={booking} entry={asked} onClose={() => setAsked(undefined)} />
      )}
    </>
  );
}
