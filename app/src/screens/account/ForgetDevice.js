import { useState } from 'react';
import { useHasAnyDraft } from '../../stores/draft';
import { useText } from '../../stores/language';
import { colours } from '../../styles/theme';
import { TextButton } from '../../components/kit/Button';
import { ConfirmSheet } from '../../components/kit/ConfirmSheet';

/** Offered while an ended session has left something here. It asks first if that includes a draft. */
export function ForgetDevice({ hasEmail, onForget }) {
  const text = useText();
  const hasDraft = useHasAnyDraft();
  const [asking, setAsking] = useState(false);
  const words = text.forget;
  if (!hasEmail && !hasDraft) return null;
  return (
    <>
      <TextButton
        label={words.action}
        colour={colours.label}
        onPress={hasDraft ? () => setAsking(true) : onForget}
      />
      {asking && (
        <ConfirmSheet
          title={words.title}
          body={words.body}
          confirm={words.confirm}
          keep={words.keep}
          onConfirm={onForget}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
