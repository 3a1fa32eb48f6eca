import { staffNoteForm, statusNoteForm } from '@seberang/domain/booking';
import { accept, oneOf } from '@seberang/domain/rule';
import { nextStatuses } from '@seberang/domain/status';
import { useState } from 'react';
import { useAddEvent, useAddNote } from '../../api/deskUpdates';
import { useText } from '../../stores/language';
import { newId } from '../../stores/newId';
import { showToast } from '../../stores/toast';
import { useForm } from '../../hooks/useForm';

/** Sends the form's note by itself. It keeps one request id until it is saved or reworded. */
function useLoneNote(booking, form) {
  const text = useText();
  const write = useAddNote(booking);
  const [sent, setSent] = useState();
  function send() {
    const { value: note } = staffNoteForm.note(form.values.note);
    const body = sent?.note === note ? sent : { note, request_id: newId() };
    setSent(body);
    write.send(body, {
      onSuccess() {
        showToast(text.staffUpdate.noteSent(booking.plate));
        setSent(undefined);
        form.field('note').onChangeText('');
      },
    });
  }
  const { error } = staffNoteForm.note(form.values.note);
  return { write, ready: !error, send };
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
    // The step forward is chosen already, but never one that came up while the clerk was at work.
    !overtaken && { status: choices[0] },
  );

  const mayBeOwnMove = ['sending', 'unknown', 'done'].includes(write.outcome);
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
    note: useLoneNote(booking, form),
    propose,
    save,
    withdraw: () => setProposal(null),
  };
}
