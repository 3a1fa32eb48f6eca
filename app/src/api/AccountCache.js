import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { forgetSeen } from '../stores/notifications';
import { STORAGE_VERSION } from '../stores/savedStore';
import { currentUserId, useSession } from '../stores/session';
import { deserialize, isSaved, SAVED_QUERIES, serialize, trimSaved } from './savedQueries';

const UNSAVED_KEPT_MS = 60_000;

const cacheKey = (userId) => `seberang.cache.${userId}`;

// However a session ends, what was loaded for it leaves the phone.
useSession.subscribe(({ profile }, before) => {
  if (before.profile && before.profile.id !== profile?.id) {
    AsyncStorage.removeItem(cacheKey(before.profile.id));
    forgetSeen();
  }
});

function openCache(userId) {
  const role = useSession.getState().profile?.role;
  const queryCache = new QueryCache({ onSuccess: () => trimSaved(queryCache) });
  const client = new QueryClient({
    queryCache,
    defaultOptions: {
      // Polling is the retry, and useResource refreshes a screen once it has been painted.
      queries: { retry: false, refetchOnMount: false, gcTime: UNSAVED_KEPT_MS },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  for (const [key] of SAVED_QUERIES) client.setQueryDefaults(key, { gcTime: Infinity });
  const persister = createAsyncStoragePersister({
    key: cacheKey(userId),
    serialize: (saved) => serialize(saved, role),
    deserialize,
    storage: {
      getItem: AsyncStorage.getItem,
      removeItem: AsyncStorage.removeItem,
      // Saving is throttled, so one save can come due after its owner has left.
      setItem: (key, value) =>
        userId && userId === currentUserId() && AsyncStorage.setItem(key, value),
    },
  });
  const persistOptions = {
    persister,
    maxAge: Infinity,
    buster: String(STORAGE_VERSION),
    dehydrateOptions: { shouldDehydrateQuery: isSaved },
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  };
  return { client, persistOptions };
}

/** One account's server data. Give it the user id as its `key`, so that no two share a cache. */
export function AccountCache({ userId, children }) {
  const [cache] = useState(() => openCache(userId));
  useEffect(() => () => cache.client.clear(), [cache]);
  return <PersistQueryClientProvider {...cache}>{children}</PersistQueryClientProvider>;
}
