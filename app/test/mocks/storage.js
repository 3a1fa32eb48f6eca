const { setTimeout: sleep } = require('node:timers/promises');

// Bound to the device of this start of the app, and outliving it.
const { device } = global;

module.exports = {
  // Like the real one, it reads when its turn comes, after any write that got in first.
  getItem: (key) => sleep(device.readDelay).then(() => device.storage.get(key) ?? null),
  setItem: async (key, value) => void device.storage.set(key, value),
  removeItem: async (key) => void device.storage.delete(key),
};
