import { setUnsentNote } from '../../stores/desk';
import { useText } from '../../stores/language';
import { ConfirmSheet } from '../../components/kit/ConfirmSheet';

/** Asks before booking `id` is left with its note unsent. */
export function DiscardNoteSheet({ id, onLeave, onStay }) {
  function discard() {
    setUnsentNote(id, '');
    onLeave();
  }
  return <ConfirmSheet {...useText().staffUpdate.leave} onConfirm={discard} onClose={onStay} />;
}
