import { staffNoteForm, statusNoteForm } from '@seberang/domain/booking';
import { accept, oneOf } from '@seberang/domain/rule';
import { nextStatuses } from '@seberang/domain/status';
import { useState } from 'react';
import { useAddEvent, useAddNote } from '../../api/bookingWrites';
import { useText } from '../../stores/language';
import { showToast } from '../../stores/toast';
import { useForm } from '../../hooks/useForm';

/** Sends the form's note by itself, with no change of status. */
function useNoteOnly(booking, form) {
  const text = useText();
  const write = useAddNote(booking);
  const { value: note, error } = staffNoteForm.note(form.values.note);
  function onSuccess() {
    showToast(text.staffUpdate.noteSent(booking.plate));
    form.change({ note: '' });
  }
  return { write, ready: !error, send: () => write.send({ note }, { onSuccess }) };
}

/** A clerk's update of one booking: choose, be asked, save. */
export function useStatusUpdate(booking, onSaved) {
  const text = useText();
  const write = useAddEvent(booking);
  const [proposal, setProposal] = useState(null);
  // The status that the clerk is working from, and what they were doing if someone else moved it.
  const [from, setFrom] = useState(booking.status);
  const [overtaken, setOvertaken] = useState();
  const choices = nextStatuses(from);
  const form = useForm(
    {
      status: oneOf(choices, 'nextState'),
      sailing_id: (id, { status }) => accept((status === 'dispatched' && id) || undefined),
      ...statusNoteForm,
    },
    // The next state starts out chosen, unless a colleague has moved the booking meanwhile.
    !overtaken && { status: choices[0] },
  );

  const mayBeOwnMove = write.pending || write.outcome === 'done';
  if (booking.status !== from && !mayBeOwnMove) {
    setFrom(booking.status);
    setOvertaken({ wanted: proposal?.status, note: form.values.note.trim() });
    setProposal(null);
    form.clear();
  }

  function propose() {
    write.reset();
    form.submit(setProposal);
  }
  function save() {
    write.send(proposal, {
      onSuccess() {
        showToast(text.staffUpdate.saved(booking.plate, proposal.status));
        setProposal(null);
        onSaved();
      },
    });
  }

  return {
    choices,
    form,
    write,
    proposal,
    overtaken,
    note: useNoteOnly(booking, form),
    propose,
    save,
    withdraw: () => setProposal(null),
  };
}
