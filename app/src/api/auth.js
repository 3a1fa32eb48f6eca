import { currentLanguage } from '../stores/language';
import { queueLogout } from '../stores/logouts';
import { useSession } from '../stores/session';
import { call } from './client';
import { startSession } from './session';
import { useWrite } from './useWrite';

const post = (path, body) => call('post', path, { body });

/** Whether a password was set shows only in signing in with it. Resolves with that session, if any. */
const tryPassword = (email, password) =>
  post('/auth/login', { email, password }).catch((error) => {
    if (error.code !== 'bad_credentials') throw error;
  });

/** A write that ends signed in with the password that it sets, even if its reply is lost. */
function useEntry(path, extra, subject, onEntered) {
  function enter(session) {
    if (!session) return false;
    startSession(session);
    onEntered?.();
    return true;
  }
  return useWrite(async (fields) => enter(await post(path, { ...fields, ...extra() })), {
    check: async ({ email, password }) => enter(await tryPassword(email, password)),
    subject,
  });
}

export const useSignUp = () =>
  useEntry(
    '/auth/signup',
    () => ({ language: currentLanguage() }),
    ({ email }, text) => text.auth.signUpSubject(email),
  );

/** `onReset` runs once signed in, by when the form's screen has gone. */
export const useResetPassword = (onReset) =>
  useEntry(
    '/auth/reset',
    () => ({ sign_in: true }),
    (_, text) => text.password.subject,
    onReset,
  );

// These two change nothing that a repeat could double, and leave nothing to ask about.
export const useSignIn = () =>
  useWrite(async (body) => startSession(await post('/auth/login', body)));
export const useRequestCode = () => useWrite((body) => post('/auth/forgot', body));

/** `onChanged` runs even if the form has been left, since the user must know which password holds. */
export const useChangePassword = (onChanged) =>
  useWrite((body) => post('/me/password', body).then(onChanged), {
    async check({ password }) {
      const session = await tryPassword(useSession.getState().profile.email, password);
      if (!session) return false;
      queueLogout(session.token);
      onChanged();
      return true;
    },
    subject: (_, text) => text.password.subject,
  });
