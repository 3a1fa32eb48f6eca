// The two things that take effect here at once, and that the server is told when it can be.
import { useConnection } from '../stores/connection';
import { preferredLanguage, useLanguageChoice } from '../stores/language';
import { queuedLogouts, unqueueLogout, useLogouts } from '../stores/logouts';
import { useSession } from '../stores/session';
import { call } from './client';

async function logOut(token) {
  await call('post', '/auth/logout', { token, body: {} }).catch((error) => {
    if (error.code !== 'unauthenticated') throw error;
  });
  unqueueLogout(token);
}

async function saveLanguage(token, language) {
  // Unknown until the reply comes, so that a switch back meanwhile is sent too.
  useSession.setState({ mailLanguage: null });
  await call('patch', '/me', { token, body: { language } });
  if (useSession.getState().token === token) useSession.setState({ mailLanguage: language });
}

function nextCall() {
  const [ended] = queuedLogouts();
  if (ended) return () => logOut(ended);
  const { token, mailLanguage } = useSession.getState();
  const language = preferredLanguage();
  if (token && language && language !== mailLanguage) return () => saveLanguage(token, language);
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
    useLanguageChoice.subscribe(sendDeferred),
    useConnection.subscribe(sendDeferred),
    useSession.subscribe(({ token }, before) => token !== before.token && sendDeferred()),
  ];
  sendDeferred();
  return () => stops.forEach((stop) => stop());
}
