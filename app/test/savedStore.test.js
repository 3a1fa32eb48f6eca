import { loadSavedStores, savedStore } from '../src/stores/savedStore';

jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: jest.fn(async () => null),
  setItem: jest.fn(async () => {}),
}));
const storage = require('@react-native-async-storage/async-storage');

test('a store says whether a change was saved, and keeps one that was not', async () => {
  const store = savedStore('example', { count: 0 });
  await loadSavedStores();
  expect(await store.setState({ count: 1 })).toBe(true);

  storage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  expect(await store.setState({ count: 2 })).toBe(false);
  await loadSavedStores();
  expect(store.getState()).toEqual({ count: 2 });
});
