import { text } from '../../config/text';
import { discardDraft } from '../../stores/draft';
import { ConfirmSheet } from '../kit/ConfirmSheet';

export const DiscardSheet = ({ onDiscarded, onClose }) => (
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
