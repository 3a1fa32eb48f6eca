import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { forgetSeen } from '../stores/notifications';
import { STORAGE_VERSION } from '../stores/savedStore';
import { currentUserId, useSession } from '../stores/session';

const cacheKey = (userId) => `seberang.cache.${userId}`;

// However a session ends, what was loaded for it leaves the phone.
useSession.subscribe(({ profile }, before) => {
  if (before.profile && before.profile.id !== profile?.id) {
    AsyncStorage.removeItem(cacheKey(before.profile.id));
    forgetSeen();
  }
});

function openCache(userId) {
  const client = new QueryClient({
    defaultOptions: {
      // Polling is the retry. A write is never queued or repeated behind the user's back.
      queries: { retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  const persister = createAsyncStoragePersister({
    key: cacheKey(userId),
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
    dehydrateOptions: {
      // By default a query is dropped once a refresh fails, which is just when its copy is needed.
      shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.fleeting,
    },
  };
  return { client, persistOptions };
}

/** One account's server data. Give it the user id as its `key`, so that no two share a cache. */
export function AccountCache({ userId, children }) {
  const [cache] = useState(() => openCache(userId));
  useEffect(() => () => cache.client.clear(), [cache]);
  return <PersistQueryClientProvider {...cache}>{children}</PersistQueryClientProvider>;
}
