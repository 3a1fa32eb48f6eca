import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useText } from '../../stores/language';
import { forgetTicks } from '../../stores/ticks';
import { showToast } from '../../stores/toast';

/** Moving the ticked vehicles of a sailing: be asked, and then see which of them did not move. */
export function useMove(sailing) {
  const text = useText();
  const navigation = useNavigation();
  // `{ action, key, going, staying }`, which no refresh changes while the clerk is being asked.
  const [proposal, setProposal] = useState(null);
  const [skipped, setSkipped] = useState([]);
  const [made, setMade] = useState(0);
  // It outlasts its sheet, which a scan or a colleague's change can close.
  const [note, setNote] = useState('');
  const staying = useRef(false);

  return {
    proposal,
    note,
    setNote,
    skipped,
    /** How many moves were made. The list starts afresh after each. */
    made,
    propose(asked) {
      staying.current = false;
      setProposal(asked);
    },
    withdraw: () => setProposal(null),
    /** Keeps the screen open after the move under way, since it has something more to say. */
    stay: () => void (staying.current = true),
    dismissSkipped: () => setSkipped([]),
    finish({ moved, skipped: notMoved }) {
      const { action, key, going } = proposal;
      const plates = new Map(going.map(({ id, plate }) => [id, plate]));
      if (moved.length || !notMoved.length) {
        showToast(text.sailingVehicles.actions[action].done(sailing.vessel, moved.length));
      }
      setSkipped(notMoved.map(({ id, reason }) => ({ plate: plates.get(id), reason })));
      setProposal(null);
      setNote('');
      forgetTicks(key);
      setMade(made + 1);
      // Leaving keeps another move from coming up under the finger that made this one.
      if (!notMoved.length && !staying.current && navigation.isFocused()) navigation.goBack();
    },
  };
}
