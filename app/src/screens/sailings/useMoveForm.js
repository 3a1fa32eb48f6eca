import { useNavigation } from '@react-navigation/native';
import { statusNoteForm } from '@seberang/domain/booking';
import { useState } from 'react';
import { useMoveVehicles } from '../../api/sailingDesk';
import { useText } from '../../stores/language';
import { forgetTicks } from '../../stores/ticks';
import { showToast } from '../../stores/toast';
import { useForm } from '../../hooks/useForm';

/** Moving the ticked vehicles of a sailing: be asked, send, and see which of them did not move. */
export function useMoveForm(sailing) {
  const text = useText();
  const navigation = useNavigation();
  const write = useMoveVehicles(sailing);
  const form = useForm(statusNoteForm);
  // `{ action, listKey, going, staying }`, which no refresh changes while the clerk is being asked.
  const [proposal, setProposal] = useState(null);
  const [skipped, setSkipped] = useState([]);
  const [made, setMade] = useState(0);

  function finish({ moved, skipped: notMoved }) {
    const { action, listKey, going } = proposal;
    const plates = new Map(going.map(({ id, plate }) => [id, plate]));
    if (moved.length || !notMoved.length) {
      showToast(text.sailingVehicles.actions[action].done(sailing.vessel, moved.length));
    }
    setSkipped(notMoved.map(({ id, reason }) => ({ plate: plates.get(id), reason })));
    setProposal(null);
    form.clear();
    forgetTicks(listKey);
    setMade(made + 1);
    // Leaving keeps Arrive from coming up under the finger that pressed Depart.
    if (!notMoved.length && navigation.isFocused()) navigation.goBack();
  }

  function send({ note }) {
    const booking_ids = proposal.going.map(({ id }) => id);
    write.send({ action: proposal.action, booking_ids, note }, { onSuccess: finish });
  }

  return {
    form,
    write,
    proposal,
    skipped,
    /** How many moves were made. The list starts afresh after each. */
    made,
    propose(asked) {
      write.reset();
      setProposal(asked);
    },
    confirm: () => form.submit(send),
    withdraw: () => setProposal(null),
    dismissSkipped: () => setSkipped([]),
  };
}
