const { palette } = require('./src/styles/palette');
const { version } = require('../package.json');

const identifier = 'my.seberang.app';

module.exports = {
  name: 'Seberang',
  slug: 'seberang',
  version,
  orientation: 'default',
  userInterfaceStyle: 'light', // On Android, expo-system-ui applies it.
  primaryColor: palette.orangeDeep,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: identifier,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: identifier,
    // The session token is in AsyncStorage, so the app's files stay out of cloud backups.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: palette.orange },
    blockedPermissions: require('./plugins/unusedPermissions'),
  },
  web: { output: 'single', favicon: './assets/icon.png', lang: 'en-MY', themeColor: palette.navy },
  experiments: { reactCompiler: true },
  plugins: [
    // First in the list is last to run, so ours can undo what the libraries' add.
    './plugins/withoutRemotePush',
    './plugins/withoutBackgroundFetch',
    // iOS 27 stops an app with no scene manifest at launch. Expo SDK 58 writes one without this.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      '@react-native-community/datetimepicker',
      { android: { datePicker: { colorAccent: { light: palette.orangeDeep } } } },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ms'] }],
    'expo-background-task',
    'expo-font',
    'expo-status-bar',
    ['expo-notifications', { icon: './assets/notification.png', color: palette.orange }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 240, backgroundColor: palette.orange },
    ],
  ],
};
