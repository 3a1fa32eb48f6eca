import { savedStore } from './savedStore';

const signedOut = { token: null, profile: null, expiredEmail: null };

/** The only place that holds the token. `expiredEmail` is set when the server ended the session. */
export const useSession = savedStore('session', signedOut);

export const useProfile = () => useSession((session) => session.profile);
export const currentUserId = () => useSession.getState().profile?.id;

export const startSession = ({ token, profile }) =>
  useSession.setState({ ...signedOut, token, profile });

export const endSession = () => useSession.setState(signedOut);

/** A late 401 for an earlier token says nothing about whoever is signed in now. */
export function expireSession(refusedToken) {
  const { token, profile } = useSession.getState();
  if (token && token === refusedToken) {
    useSession.setState({ ...signedOut, expiredEmail: profile.email });
  }
}

export function rememberProfile(profile) {
  if (profile.id === currentUserId()) useSession.setState({ profile });
}
