import { useState } from 'react';
import { useText } from '../../stores/language';
import { useHasDraft } from '../../stores/draft';
import { Button } from '../../components/kit/Button';
import { ConfirmSheet } from '../../components/kit/ConfirmSheet';

/** Signs out at once, unless that would take a draft with it. */
export function SignOut({ onSignOut }) {
  const text = useText();
  const hasDraft = useHasDraft();
  const [asking, setAsking] = useState(false);
  const words = text.profile;
  return (
    <>
      <Button
        look="secondary"
        icon="logout"
        label={words.signOut}
        onPress={hasDraft ? () => setAsking(true) : onSignOut}
      />
      {asking && (
        <ConfirmSheet
          title={words.signOutTitle}
          body={words.signOutBody}
          confirm={words.signOutConfirm}
          keep={words.signOutKeep}
          onConfirm={onSignOut}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
