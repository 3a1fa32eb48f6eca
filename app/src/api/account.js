import { useQuery, useQueryClient } from '@tanstack/react-query';
import { discardDraft } from '../stores/draft';
import { endSession, rememberProfile, startSession, useSession } from '../stores/session';
import { call } from './client';
import { useLive, useResource } from './resource';
import { useWrite } from './useWrite';

export const meKey = ['me'];

const enterThrough = (path) => async (body) => startSession(await call('post', path, { body }));

export const useSignUp = () => useWrite(enterThrough('/auth/signup'));
export const useSignIn = () => useWrite(enterThrough('/auth/login'));
export const useRequestCode = () => useWrite((body) => call('post', '/auth/forgot', { body }));
export const useResetPassword = () => useWrite((body) => call('post', '/auth/reset', { body }));

/** Never waits for the server. If the call is lost, the token is gone from here and expires there. */
export function signOut() {
  const { token } = useSession.getState();
  discardDraft();
  endSession();
  call('post', '/auth/logout', { token, body: {} }).catch(() => {});
}

async function callMe(method, body) {
  const me = await call(method, '/me', { body });
  rememberProfile(me.profile);
  return me;
}

/** `{ profile, deletion_request }` */
export const useMe = () =>
  useResource(useQuery({ queryKey: meKey, queryFn: () => callMe('get'), ...useLive() }));

export function useSaveProfile() {
  const cache = useQueryClient();
  return useWrite(async (body) => cache.setQueryData(meKey, await callMe('patch', body)));
}

export const saveDeviceToken = (body) => call('put', '/device-token', { body });
