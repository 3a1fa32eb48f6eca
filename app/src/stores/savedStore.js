import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { formatOf, migrate } from './migrations';
import { onSavedElsewhere } from './storageEvents';

const loaders = [];
let started = false;

const write = (key, value) =>
  AsyncStorage.setItem(key, value).then(
    () => true,
    () => false,
  );

/**
 * A store that outlives the app, and that a browser's tabs share. Its `setState` resolves with
 * whether the change reached storage.
 *
 * zustand's `persist` saves on every change, even before it has read what is there, which would
 * replace a saved draft with an empty one. So writes wait for the read.
 */
export function savedStore(name, initial) {
  const key = `seberang.${name}`;
  let loaded = false;
  let loading;
  const store = create(
    persist(() => initial, {
      name: key,
      version: formatOf(name),
      migrate: (saved, format) => migrate(name, saved, format),
      storage: createJSONStorage(() => ({
        getItem: AsyncStorage.getItem,
        setItem: async (_, value) => loaded && write(key, value),
      })),
      // By default it merges into the present state, which would keep what another tab removed.
      merge: (saved) => ({ ...initial, ...saved }),
      skipHydration: true,
      onRehydrateStorage: () => () => {
        loaded = true;
      },
    }),
  );
  const load = () => (loading ??= store.persist.rehydrate());
  loaders.push(load);
  if (started) load();
  onSavedElsewhere(key, store.persist.rehydrate);
  return store;
}

/** Resolves once every store has been read. The app and the background task may both call it. */
export function loadSavedStores() {
  started = true;
  return Promise.all(loaders.map((load) => load()));
}
