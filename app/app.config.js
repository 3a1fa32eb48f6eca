const { palette } = require('./src/styles/palette');
const { version } = require('../package.json');

const identifier = 'my.seberang.app';

// The stores refuse an upload whose number is not above the last one. 1.2.3 is 1002003.
const build = version.split('.').reduce((number, part) => number * 1000 + Number(part), 0);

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
    buildNumber: String(build),
    privacyManifests: require('./plugins/privacyManifest'),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: identifier,
    versionCode: build,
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
    './plugins/withoutDeviceTransfer',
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
