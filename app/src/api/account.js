import { useQuery } from '@tanstack/react-query';
import { rememberProfile } from '../stores/session';
import { call } from './client';
import { useLive, useResource } from './resource';
import { useWrite } from './useWrite';

export const accountKeys = { me: ['me'] };

export const fetchMe = () => call('get', '/me');

/** `{ profile, deletion_request }` */
export const useMe = () =>
  useResource(
    useQuery({
      queryKey: accountKeys.me,
      async queryFn({ signal }) {
        const me = await fetchMe();
        if (!signal.aborted) rememberProfile(me.profile);
        return me;
      },
      ...useLive(),
    }),
  );

/** Stores a write's part of `me`. A refresh on its way may be older, so it is started again. */
export async function storeMe(cache, part) {
  await cache.cancelQueries({ queryKey: accountKeys.me });
  if (part.profile) rememberProfile(part.profile);
  cache.setQueryData(accountKeys.me, (me) => ({
    ...me,
    ...part,
    profile: { ...me?.profile, ...part.profile },
  }));
  cache.invalidateQueries({ queryKey: accountKeys.me });
}

/** Saves the fields that it is sent, and any `fixed` ones. */
export const useProfileWrite = (subject, fixed) =>
  useWrite({
    request: (body) => call('patch', '/me', { body: { ...body, ...fixed } }),
    // Only those are taken from the answer, which may be late.
    store(cache, { profile }, body) {
      const sent = { id: profile.id, ...body, ...fixed };
      const saved = Object.entries(profile).filter(([name]) => name in sent);
      return storeMe(cache, { profile: Object.fromEntries(saved) });
    },
    subject,
  });

export const useSaveProfile = () => useProfileWrite((_, text) => text.profile.subject);

export const saveDeviceToken = (body) => call('put', '/device-token', { body });
