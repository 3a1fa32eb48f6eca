// Stand-ins for what only a phone has. All else, the server included, is real.
require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@tanstack/react-query', () => require('../mocks/reactQuery'));
jest.mock('@gorhom/bottom-sheet', () => require('../mocks/bottomSheet'));
jest.mock('@react-native-async-storage/async-storage', () => require('../mocks/storage'));
jest.mock('@react-native-community/netinfo', () => require('../mocks/netInfo'));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-notifications', () => require('../mocks/notifications'));
// The preset passes for Expo Go, which runs no background tasks.
jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));
jest.mock(
  'expo-task-manager/build/ExpoTaskManager',
  () => require('../mocks/backgroundTasks').taskManager,
);
jest.mock(
  'expo-background-task/build/ExpoBackgroundTaskModule',
  () => require('../mocks/backgroundTasks').backgroundTask,
);
jest.mock('react-native/Libraries/Share/Share', () => ({
  __esModule: true,
  default: { share: async ({ message }) => void (global.device.sharedText = message) },
}));
jest.mock('expo-print', () => require('../mocks/documents').print);
jest.mock('expo-sharing', () => require('../mocks/documents').sharing);
jest.mock('expo-file-system', () => require('../mocks/documents').fileSystem);
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: global.device?.language ?? 'en-MY' }],
}));
jest.mock('expo-crypto', () => ({ getRandomValues: require('node:crypto').randomFillSync }));
jest.mock('expo-clipboard', () => ({
  async setStringAsync(text) {
    global.device.clipboard = text;
    return true;
  },
}));
