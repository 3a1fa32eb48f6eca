import { staffNoteForm, statusNoteForm } from '@seberang/domain/booking';
import { counterWork } from '@seberang/domain/counter';
import { accept, oneOf } from '@seberang/domain/rule';
import { isActive, nextStatuses } from '@seberang/domain/status';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAddEvent, useAddNote } from '../../api/bookingWrites';
import { setUnsentNote, unsentNote, usePort, useUnsentNote } from '../../stores/desk';
import { useText } from '../../stores/language';
import { showToast } from '../../stores/toast';
import { useFields } from '../../hooks/useForm';
import { useToday } from '../../hooks/useToday';
import { useMeanwhile } from './useMeanwhile';

/** Sends the typed note by itself, with no change of status. */
function useNoteOnly(booking, typed) {
  const text = useText();
  const write = useAddNote(booking);
  const { value: note, error } = staffNoteForm.note(typed);
  function onDone() {
    showToast(text.staffUpdate.noteSent(booking.plate));
    if (unsentNote(booking.id) === typed) setUnsentNote(booking.id, '');
  }
  return { write, ready: !error, send: () => write.send({ note }, { onDone }) };
}

/** A scan or another row takes the booking's place without asking. Its note waits, and says so. */
function useKeptNote({ id, plate, status }, sending) {
  const words = useText().staffUpdate;
  const onLeaving = useEffectEvent(() => {
    if (!isActive(status)) setUnsentNote(id, '');
    if (unsentNote(id).trim() && !sending) showToast(words.noteKept(plate), 'danger');
  });
  useEffect(() => () => onLeaving(), []);
}

function useUpdateForm(booking, choices, startsAs) {
  const note = useUnsentNote(booking.id);
  const [picked, setPicked] = useState({});
  function change({ note: typed, ...rest }) {
    if (typed === undefined) setPicked({ ...picked, ...rest });
    else setUnsentNote(booking.id, typed);
  }
  const rules = {
    status: oneOf(choices, 'nextState'),
    sailing_id: (id, { status }) => accept((status === 'dispatched' && id) || undefined),
    ...statusNoteForm,
  };
  const initial = { status: startsAs ?? '', sailing_id: booking.expected_sailing?.id ?? '' };
  const form = useFields(rules, { ...initial, ...picked, note }, change);
  function unpick() {
    setPicked({});
    form.hideErrors();
  }
  return { ...form, unpick };
}

/**
 * A clerk's update of one booking: choose, be asked, save. Only this port's counter work starts out
 * chosen and can be saved `byEnter`, and only while nobody else has changed the booking.
 */
export function useStatusUpdate(latest, onSaved) {
  const text = useText();
  const write = useAddEvent(latest);
  const [proposal, setProposal] = useState(null);
  const mayBeOwnMove = write.pending || write.outcome === 'done';
  const meanwhile = useMeanwhile(latest, { wanted: proposal?.status, mayBeOwnMove });

  // While it is saved, the question stays as it was asked.
  const booking = (mayBeOwnMove && proposal?.booking) || latest;
  const work = counterWork(booking, usePort(), useToday());
  const enterSaves = meanwhile ? undefined : work.status;
  const choices = nextStatuses(booking.status);
  const form = useUpdateForm(booking, choices, enterSaves);
  const note = useNoteOnly(booking, form.values.note);
  useKeptNote(booking, write.pending || note.write.pending);

  const [answered, setAnswered] = useState(meanwhile);
  if (meanwhile !== answered) {
    setAnswered(meanwhile);
    setProposal(null);
    form.unpick();
  }

  function propose() {
    write.reset();
    form.submit((values) => setProposal({ ...values, booking }));
  }
  /** A handover says who it was `collected_by`. */
  function save(collected_by) {
    const { status, sailing_id } = proposal;
    write.send(
      { status, sailing_id, note: proposal.note, collected_by },
      {
        onDone() {
          setUnsentNote(booking.id, '');
          showToast(text.staffUpdate.saved(booking.plate, status));
        },
        onSuccess() {
          setProposal(null);
          onSaved();
        },
      },
    );
  }

  return {
    booking,
    outcome: work.outcome,
    byEnter: form.values.status === enterSaves,
    choices,
    form,
    write,
    proposal,
    meanwhile,
    note,
    propose,
    save,
    withdraw: () => setProposal(null),
  };
}
