import { useText } from '../../stores/language';
import { discardDraft, useDraft } from '../../stores/draft';
import { Banner } from '../kit/Banner';
import { ConfirmSheet } from '../kit/ConfirmSheet';

export function DiscardSheet({ onDiscarded, onClose }) {
  const text = useText();
  const attempts = useDraft((draft) => draft.attempts);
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
    >
      {attempts?.length > 0 && <Banner tone="warning" message={text.draft.staysBooked(attempts)} />}
    </ConfirmSheet>
  );
}
