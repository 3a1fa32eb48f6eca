// The native projects that `expo prebuild` writes, read from a copy of the app.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { LANGUAGES } from '../domain/language.js';
import { version } from '../server/version.js';
import { inRoot, runExpo } from '../scripts/expo.js';

const require = createRequire(import.meta.url);
const plist = require('@expo/plist').default;
const { readXMLAsync } = require('expo/config-plugins').XML;
const { palette } = require('../app/src/styles/palette.js');

const copy = fs.mkdtempSync(join(tmpdir(), 'seberang-prebuild-'));
after(() => fs.rmSync(copy, { recursive: true }));
const SOURCES = ['app.config.js', 'package.json', 'assets', 'plugins', 'src/styles'];
for (const path of ['package.json', ...SOURCES.map((source) => `app/${source}`)]) {
  fs.cpSync(inRoot(path), join(copy, path), { recursive: true });
}
fs.symlinkSync(inRoot('node_modules'), join(copy, 'node_modules'), 'junction');
const template = inRoot('node_modules/expo/template.tgz');
await runExpo(['prebuild', '--no-install', '--template', template], {}, join(copy, 'app'));

const iosName = fs
  .readdirSync(join(copy, 'app/ios'))
  .find((name) => name.endsWith('.xcodeproj'))
  .replace('.xcodeproj', '');
const readIos = (name) => fs.readFileSync(join(copy, 'app/ios', iosName, name), 'utf8');
const readAndroid = (path) => readXMLAsync({ path: join(copy, 'app/android/app/src/main', path) });
const named = (elements, name) => elements.find(({ $ }) => $.name === name);

const info = plist.parse(readIos('Info.plist'));
const { manifest } = await readAndroid('AndroidManifest.xml');
const application = manifest.application[0].$;

test('iOS has a scene manifest, without which iOS 27 stops the app at launch', () => {
  const { UIWindowSceneSessionRoleApplication: scenes } =
    info.UIApplicationSceneManifest.UISceneConfigurations;
  assert.match(scenes[0].UISceneDelegateClassName, /SceneDelegate$/);
});

test('iOS refuses plain HTTP, except to a development server on the local network', () => {
  assert.deepEqual(
    { ...info.NSAppTransportSecurity },
    { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
  );
});

test('iOS allows the background check, and asks for no other permission or entitlement', () => {
  assert.deepEqual(info.UIBackgroundModes, ['processing']);
  assert.equal(info.BGTaskSchedulerPermittedIdentifiers.length, 1);
  assert.deepEqual(
    Object.keys(info).filter((key) => /UsageDescription|FileSharing/.test(key)),
    [],
  );
  assert.deepEqual(Object.keys(plist.parse(readIos(`${iosName}.entitlements`))), []);
});

test('each release has a higher build number in both stores', () => {
  const [major, minor, patch] = version.split('.').map(Number);
  const build = String(major * 1_000_000 + minor * 1000 + patch);
  const gradle = fs.readFileSync(join(copy, 'app/android/app/build.gradle'), 'utf8');
  assert.equal(/versionCode (\d+)/.exec(gradle)[1], build);
  assert.equal(info.CFBundleVersion, build);
});

const reasonsIn = (source) =>
  plist
    .parse(source)
    .NSPrivacyAccessedAPITypes.flatMap((api) =>
      api.NSPrivacyAccessedAPITypeReasons.map((code) => `${api.NSPrivacyAccessedAPIType} ${code}`),
    );

test("iOS's privacy manifest has every library's reasons, and no tracking", () => {
  const ours = readIos('PrivacyInfo.xcprivacy');
  const theirs = fs
    .readdirSync(inRoot('node_modules'), { recursive: true })
    .filter((path) => path.endsWith('.xcprivacy'))
    .flatMap((path) => reasonsIn(fs.readFileSync(inRoot(`node_modules/${path}`), 'utf8')));
  assert.deepEqual(reasonsIn(ours).sort(), [...new Set(theirs)].sort());
  assert.equal(plist.parse(ours).NSPrivacyTracking, false);
});

test('Android moves none of its storage to a new phone', async () => {
  assert.equal(application['android:dataExtractionRules'], '@xml/data_extraction_rules');
  const rules = (await readAndroid('res/xml/data_extraction_rules.xml'))['data-extraction-rules'];
  for (const way of ['cloud-backup', 'device-transfer']) {
    assert.deepEqual(
      rules[way][0].exclude.map(({ $ }) => $.domain + $.path),
      ['root.', 'file.', 'database.', 'sharedpref.', 'external.'],
    );
  }
});

/** The manifests that Gradle merges into the app's, as far as npm has them. */
function libraryManifests() {
  const paths = Object.keys(require('../package-lock.json').packages)
    .map((folder) => inRoot(`${folder}/android/src/main/AndroidManifest.xml`))
    .filter((path) => path.includes('node_modules') && fs.existsSync(path));
  return Promise.all(paths.map(async (path) => (await readXMLAsync({ path })).manifest));
}

test('Android asks only for what the app and its libraries use, and makes no backup', async () => {
  const declared = [manifest, ...(await libraryManifests())].flatMap(
    (each) => each['uses-permission'] ?? [],
  );
  const namesOf = (permissions) => permissions.map(({ $ }) => $['android:name']);
  const blocked = namesOf(declared.filter(({ $ }) => $['tools:node'] === 'remove'));
  const asked = new Set(namesOf(declared).filter((name) => !blocked.includes(name)));
  assert.deepEqual([...asked].map((name) => name.replace('android.permission.', '')).sort(), [
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED', // The background check resumes after a restart.
    'VIBRATE',
  ]);
  assert.equal(application['android:allowBackup'], 'false');
  assert.notEqual(application['android:usesCleartextTraffic'], 'true');
});

test("both stay light in a dark phone, and Android's date dialog and splash are in our colours", async () => {
  const [{ string }, { style }, { color }] = await Promise.all(
    ['strings', 'styles', 'colors'].map(
      async (name) => (await readAndroid(`res/values/${name}.xml`)).resources,
    ),
  );
  const themed = (theme, item) => named(named(style, theme).item, item)._.replace(/^@\w+\//, '');
  const dialog = themed('AppTheme', 'android:datePickerDialogTheme');
  assert.equal(named(color, themed(dialog, 'colorAccent'))._, palette.orangeDeep);
  assert.equal(
    named(color, themed('Theme.App.SplashScreen', 'windowSplashScreenBackground'))._,
    palette.orange,
  );
  assert.equal(named(string, 'expo_system_ui_user_interface_style')._, 'light');
  assert.equal(info.UIUserInterfaceStyle, 'Light');
});

test('both tell the system of every language that has a catalogue', async () => {
  const { locale } = (await readAndroid('res/xml/locales_config.xml'))['locale-config'];
  assert.deepEqual(
    locale.map(({ $ }) => $['android:name']),
    LANGUAGES,
  );
  assert.equal(application['android:localeConfig'], '@xml/locales_config');
  assert.deepEqual(info.CFBundleLocalizations, LANGUAGES);
});
