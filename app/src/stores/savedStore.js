import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** The format of everything saved on the phone. Raising it needs a `migrate` below. */
export const STORAGE_VERSION = 1;

const stores = [];

/**
 * A store that outlives the app. zustand's `persist` saves on every change, even before it has read
 * what is there, which would replace a saved draft with an empty one. So writes wait for the read.
 */
export function savedStore(name, initial) {
  let loaded = false;
  const storage = createJSONStorage(() => ({
    getItem: AsyncStorage.getItem,
    setItem: async (key, value) => loaded && AsyncStorage.setItem(key, value).catch(console.warn),
  }));
  const store = create(
    persist(() => initial, {
      name: `seberang.${name}`,
      version: STORAGE_VERSION,
      storage,
      skipHydration: true,
      onRehydrateStorage: () => () => {
        loaded = true;
      },
    }),
  );
  stores.push(store);
  return store;
}

export const loadSavedStores = () => Promise.all(stores.map((store) => store.persist.rehydrate()));
