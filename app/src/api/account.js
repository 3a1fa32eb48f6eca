import { useQuery, useQueryClient } from '@tanstack/react-query';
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

/** Saves the given fields of the profile. Only they are taken from the reply, which may be late. */
export function useSaveProfile(subject = (_, text) => text.profile.subject) {
  const cache = useQueryClient();
  const sentIn = (profile, body) => Object.keys(body).filter((name) => name in profile);

  async function store({ profile }, body) {
    const saved = sentIn(profile, body).map((name) => [name, profile[name]]);
    await storeMe(cache, { profile: { id: profile.id, ...Object.fromEntries(saved) } });
    return true;
  }
  return useWrite(async (body) => store(await call('patch', '/me', { body }), body), {
    async check(body) {
      const me = await fetchMe();
      const happened = sentIn(me.profile, body).every((name) => me.profile[name] === body[name]);
      return happened && store(me, body);
    },
    subject,
  });
}

export const saveDeviceToken = (body) => call('put', '/device-token', { body });
