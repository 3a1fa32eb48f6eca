import { rememberCodeRequest } from '../stores/codeRequests';
import { currentLanguage } from '../stores/language';
import { call } from './client';
import { startSession } from './session';
import { useWrite, useWriteWithoutId } from './useWrite';

const post = (path, body) => call('post', path, { body });

/** With no session to ask by, whether a password was set shows only in signing in with it. */
async function settleBySigningIn({ email, password }) {
  try {
    return { done: true, answer: await post('/auth/login', { email, password }) };
  } catch (error) {
    if (error.code !== 'bad_credentials') throw error;
    return { done: false };
  }
}

export const useSignUp = () =>
  useWriteWithoutId({
    request: (fields) => post('/auth/signup', { ...fields, language: currentLanguage() }),
    settle: settleBySigningIn,
    store: (_, session) => startSession(session),
    subject: ({ email }, text) => text.auth.signUpSubject(email),
  });

/** `onReset` runs once signed in, by when the form's screen has gone. */
export const useResetPassword = (onReset) =>
  useWriteWithoutId({
    request: (fields) => post('/auth/reset', { ...fields, sign_in: true }),
    settle: settleBySigningIn,
    store(_, session) {
      startSession(session);
      onReset();
    },
    subject: (_, text) => text.password.subject,
  });

export const useSignIn = () =>
  useWriteWithoutId({
    request: (body) => post('/auth/login', body),
    store: (_, session) => startSession(session),
  });

export const useRequestCode = () =>
  useWriteWithoutId({
    request: (body) => post('/auth/forgot', body),
    store: () => rememberCodeRequest('reset'),
  });

/** `onChanged` runs even if the form has been left, since the user must know which password holds. */
export const useChangePassword = (onChanged) =>
  useWrite({
    request: (body) => post('/me/password', body),
    store: onChanged,
    subject: (_, text) => text.password.subject,
  });
