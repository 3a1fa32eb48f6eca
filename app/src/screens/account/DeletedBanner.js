import { useText } from '../../stores/language';
import { dismissDeleted, useSession } from '../../stores/session';
import { Banner } from '../../components/kit/Banner';

/** Tells whoever last used this device that their account is gone. */
export function DeletedBanner() {
  const text = useText();
  if (!useSession(({ deleted }) => deleted)) return null;
  return (
    <Banner
      tone="success"
      title={text.deletion.done}
      message={text.deletion.doneBody}
      action={{ icon: 'close', label: text.close, onPress: dismissDeleted }}
    />
  );
}
