const { palette } = require('./src/styles/palette');
const { version } = require('../package.json');

const identifier = 'my.seberang.app';

module.exports = {
  name: 'Seberang',
  slug: 'seberang',
  version,
  orientation: 'default',
  userInterfaceStyle: 'light',
  primaryColor: palette.orangeDeep,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: identifier,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
  },
  android: {
    package: identifier,
    // The session token is in AsyncStorage, so the app's files stay out of cloud backups.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: palette.orange },
    blockedPermissions: require('./plugins/unusedPermissions'),
  },
  web: { output: 'single', favicon: './assets/icon.png', lang: 'en-MY', themeColor: palette.navy },
  plugins: [
    './plugins/withoutRemotePush', // First in the list is last to run.
    '@react-native-community/datetimepicker',
    'expo-font',
    'expo-status-bar',
    ['expo-notifications', { icon: './assets/notification.png', color: palette.orange }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 240, backgroundColor: palette.orange },
    ],
  ],
};
