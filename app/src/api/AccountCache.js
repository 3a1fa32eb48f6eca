import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { hydrate, QueryCache, QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { formatOf } from '../stores/migrations';
import { currentUserId, useSession } from '../stores/session';
import { onSavedElsewhere } from '../stores/storageEvents';
import { deserialize, isSaved, SAVED_QUERIES, serialize, trimSaved } from './savedQueries';
import { cacheKey } from './session';

const UNSAVED_KEPT_MS = 60_000;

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
    buster: String(formatOf('cache')),
    dehydrateOptions: { shouldDehydrateQuery: isSaved },
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  };
  return { client, persistOptions };
}

/** Takes what another tab has loaded, since this tab's next save would otherwise undo it. */
async function takeSaved({ client, persistOptions: { persister, hydrateOptions } }) {
  const saved = await persister.restoreClient();
  const isOnScreen = ({ queryHash }) => client.getQueryCache().get(queryHash)?.isActive();
  const queries = saved?.clientState.queries.filter((query) => !isOnScreen(query));
  hydrate(client, { queries }, hydrateOptions);
}

/** One account's server data. Give it the user id as its `key`, so that no two share a cache. */
export function AccountCache({ userId, children }) {
  const [cache] = useState(() => openCache(userId));
  useEffect(() => () => cache.client.clear(), [cache]);
  useEffect(() => onSavedElsewhere(cacheKey(userId), () => takeSaved(cache)), [cache, userId]);
  return <PersistQueryClientProvider {...cache}>{children}</PersistQueryClientProvider>;
}
