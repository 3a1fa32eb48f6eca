// The native halves of expo-task-manager and expo-background-task. Their JavaScript is the real one.
const { device } = global;
const registered = (device.tasks ??= new Set());
const finishers = [];

export const taskManager = {
  __expo_module_name__: 'ExpoTaskManager',
  addListener(_, execute) {
    device.runTask = (taskName) =>
      new Promise((finish) => {
        execute({ executionInfo: { taskName, eventId: finishers.push(finish) - 1 } });
      });
  },
  notifyTaskFinishedAsync: async (_, { eventId, result }) => finishers[eventId](result),
  isTaskRegisteredAsync: async (name) => registered.has(name),
};

export const backgroundTask = {
  getStatusAsync: async () => 2, // Available
  registerTaskAsync: async (name) => void registered.add(name),
  unregisterTaskAsync: async (name) => void registered.delete(name),
};
