import { useState } from 'react';
import { statusNoteForm } from '@seberang/domain/booking';
import { oneOf } from '@seberang/domain/rule';
import { nextStatuses } from '@seberang/domain/status';
import { useAddEvent } from '../api/statusChanges';
import { useText } from '../stores/language';
import { showToast } from '../stores/toast';
import { useForm } from './useForm';

/** A clerk's update of one booking: choose, be asked, save. */
export function useStatusUpdate(id, status) {
  const text = useText();
  const choices = status ? nextStatuses(status) : [];
  const form = useForm({ status: oneOf(choices, 'nextState'), ...statusNoteForm });
  const write = useAddEvent(id);
  // What the sheet asks about stays fixed, even if a colleague moves the booking meanwhile.
  const [proposal, setProposal] = useState(null);

  function save() {
    write.send(proposal, {
      onSuccess() {
        showToast(text.update.saved(proposal.status));
        setProposal(null);
        form.clear();
      },
      onError: ({ code }) => code === 'invalid_transition' && setProposal(null),
    });
  }
  function propose() {
    write.reset();
    form.submit(setProposal);
  }

  return {
    choices,
    form,
    write,
    proposal,
    propose,
    save,
    withdraw: () => setProposal(null),
    overtaken: write.error?.code === 'invalid_transition',
  };
}
