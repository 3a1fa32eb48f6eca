const { join } = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require('expo/config-plugins');

const NAME = 'data_extraction_rules';
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const nothing = [{ exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) }];
const xml = { 'data-extraction-rules': { 'cloud-backup': nothing, 'device-transfer': nothing } };

const withRules = (config) =>
  withDangerousMod(config, [
    'android',
    async (modded) => {
      const folder = join(modded.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await XML.writeXMLAsync({ path: join(folder, `${NAME}.xml`), xml });
      return modded;
    },
  ]);

/** From Android 12, `allowBackup: false` still lets the session token move to a new phone. */
module.exports = (config) =>
  withAndroidManifest(withRules(config), (modded) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modded.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${NAME}`;
    return modded;
  });
