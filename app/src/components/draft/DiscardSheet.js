import { useText } from '../../stores/language';
import { discardDraft, useDraft } from '../../stores/draft';
import { ConfirmSheet } from '../kit/ConfirmSheet';

export function DiscardSheet({ onDiscarded, onClose }) {
  const text = useText();
  const unsure = useDraft((draft) => draft.sentPrice);
  return (
    <ConfirmSheet
      title={text.draft.discardTitle}
      body={unsure ? text.draft.discardUnsure : text.draft.discardBody}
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
