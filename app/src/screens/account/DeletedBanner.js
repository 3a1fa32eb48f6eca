import { useText } from '../../stores/language';
import { dismissDeleted, useSession } from '../../stores/session';
import { Banner } from '../../components/kit/Banner';

/** Tells whoever last used this device that their account is gone. */
export function DeletedBanner() {
  const text = useText();
  const deleted = useSession((session) => session.deleted);
  const wasStaff = useSession(({ pastRole }) => pastRole === 'staff');
  if (!deleted) return null;
  const words = text.deletion;
  const news = wasStaff
    ? { title: words.accessRemoved, message: words.accessRemovedBody }
    : { tone: 'success', title: words.done, message: words.doneBody };
  return (
    <Banner {...news} action={{ icon: 'close', label: text.close, onPress: dismissDeleted }} />
  );
}
