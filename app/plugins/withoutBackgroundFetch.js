const { withInfoPlist } = require('expo/config-plugins');

/** expo-task-manager always declares the "fetch" mode. The background check needs only "processing". */
module.exports = (config) =>
  withInfoPlist(config, (modded) => {
    const plist = modded.modResults;
    plist.UIBackgroundModes = plist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return modded;
  });
