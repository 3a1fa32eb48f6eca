// Starting and ending a session on this device.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { forgetFiles } from '../documents/output';
import { discardAllDrafts, discardDraft } from '../stores/draft';
import { queueLogout } from '../stores/logouts';
import { forgetSeen } from '../stores/notifications';
import { SIGNED_OUT, useSession } from '../stores/session';
import { hideToast } from '../stores/toast';

export const cacheKey = (userId) => `seberang.cache.${userId}`;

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
    expiredEmail: reason === 'expired' ? profile.email : null,
    deleted: reason === 'deleted',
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
  useSession.setState({ expiredEmail: null });
}
