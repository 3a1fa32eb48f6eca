// Starting and ending a session on this device.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { forgetFiles } from '../documents/output';
import { discardAllDrafts, discardDraft, draftOwners, savedDraft } from '../stores/draft';
import { queueLogout } from '../stores/logouts';
import { forgetSeen } from '../stores/notifications';
import { SIGNED_OUT, useSession } from '../stores/session';
import { hideToast } from '../stores/toast';

export const cacheKey = (userId) => `seberang.cache.${userId}`;

const NOT_EXPIRED = { expiredEmail: null, expiredId: null };

/** A slow reply to an abandoned sign-in does not replace whoever has signed in since. */
export function startSession({ token, profile }) {
  if (useSession.getState().token) queueLogout(token);
  else useSession.setState({ ...SIGNED_OUT, token, profile });
}

/** `reason` is 'signed_out', 'expired' or 'deleted'. Only an expiry leaves the draft and e-mail. */
function endSession(reason) {
  const { token, profile } = useSession.getState();
  if (!token) return;
  if (reason !== 'expired') discardDraft(profile.id);
  useSession.setState({
    ...SIGNED_OUT,
    ...(reason === 'expired' && { expiredEmail: profile.email, expiredId: profile.id }),
    deleted: reason === 'deleted',
    pastRole: reason === 'signed_out' ? null : profile.role,
  });
  if (reason === 'signed_out') queueLogout(token);
}

// Every tab clears for itself, as it may have saved its copies just before it heard of the sign-out.
useSession.subscribe(({ profile }, before) => {
  if (profile?.id === before.profile?.id) return;
  hideToast();
  if (!before.profile) return;
  AsyncStorage.removeItem(cacheKey(before.profile.id));
  forgetSeen();
  forgetFiles();
});

/** Never waits for the server, which is told when it can be. */
export const signOut = () => endSession('signed_out');

/** A late 401 for an earlier token says nothing about whoever is signed in now. */
export function tokenRefused(token, { account_deleted }) {
  if (token === useSession.getState().token) endSession(account_deleted ? 'deleted' : 'expired');
}

/** Clears what expired sessions left behind. */
export function forgetPastUsers() {
  discardAllDrafts();
  useSession.setState(NOT_EXPIRED);
}

/** The accounts of which expired sessions have left something here. */
export function pastUserIds() {
  const { expiredId, profile } = useSession.getState();
  return [expiredId, ...draftOwners()].filter((id) => id && id !== profile?.id);
}

/** Clears what an account left here, now that it has turned out to be deleted. */
export function forgetDeletedUser(id) {
  if (savedDraft(id)) discardDraft(id);
  if (id === useSession.getState().expiredId)
    useSession.setState({ ...NOT_EXPIRED, deleted: true });
}
