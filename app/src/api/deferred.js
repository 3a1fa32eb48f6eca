// The two things that take effect here at once, and that the server is told when it can be.
import { useConnection } from '../stores/connection';
import { queuedLogouts, unqueueLogout, useLogouts } from '../stores/logouts';
import { rememberProfile, useSession } from '../stores/session';
import { call } from './client';

async function logOut(token) {
  await call('post', '/auth/logout', { token, body: {} }).catch((error) => {
    if (error.code !== 'unauthenticated') throw error;
  });
  unqueueLogout(token);
}

async function saveLanguage(token, language) {
  const { profile } = await call('patch', '/me', { token, body: { language } });
  rememberProfile({ id: profile.id, language });
  // A choice made meanwhile is still to be sent.
  const now = useSession.getState();
  if (now.token === token && now.languageToSave === language) {
    useSession.setState({ languageToSave: null });
  }
}

function nextCall() {
  const [ended] = queuedLogouts();
  if (ended) return () => logOut(ended);
  const { token, languageToSave } = useSession.getState();
  if (languageToSave) return () => saveLanguage(token, languageToSave);
  return undefined;
}

let sending = false;

/** One call at a time, so that they arrive in order. */
export async function sendDeferred() {
  if (sending || useConnection.getState().offline) return;
  sending = true;
  try {
    for (let send = nextCall(); send; send = nextCall()) await send();
  } catch {
    // It is tried again at the next reconnect, return to the app or start.
  } finally {
    sending = false;
  }
}

/** Sends what is waiting now, and again whenever there may be more. Returns a stop function. */
export function watchDeferred() {
  const stops = [
    useLogouts.subscribe(sendDeferred),
    useConnection.subscribe(sendDeferred),
    useSession.subscribe(sendDeferred),
  ];
  sendDeferred();
  return () => stops.forEach((stop) => stop());
}
