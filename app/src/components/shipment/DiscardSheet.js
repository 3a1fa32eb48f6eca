import { useText } from '../../stores/language';
import { discardDraft } from '../../stores/draft';
import { ConfirmSheet } from '../kit/ConfirmSheet';

export function DiscardSheet({ onDiscarded, onClose }) {
  const text = useText();
  return (
    <ConfirmSheet
      title={text.draft.discardTitle}
      body={text.draft.discardBody}
      confirm={text.draft.discardConfirm}
      keep={text.draft.keep}
      onClose={onClose}
      onConfirm={() => {
        onClose();
        discardDraft();
        onDiscarded?.();
      }}
    />
  );
}
