// The phone app's release settings, as Expo would write them into the native projects.
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { inRoot, startExpo } from '../scripts/expo.js';

const expo = startExpo(['config', '--type', 'introspect', '--json'], {
  stdio: ['ignore', 'pipe', 'inherit'],
});
const config = await json(expo.stdout);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

test('both platforms have our identifier', () => {
  assert.equal(config.ios.bundleIdentifier, 'my.seberang.app');
  assert.equal(config.android.package, 'my.seberang.app');
  assert.equal(ios.infoPlist.CFBundleDisplayName, 'Seberang');
});

test('the icon and the splash are our own', () => {
  const [, splash] = config.plugins.find(([name]) => name === 'expo-splash-screen');
  for (const image of [config.icon, config.android.adaptiveIcon.foregroundImage, splash.image]) {
    assert.ok(existsSync(inRoot(`app/${image}`)), image);
  }
  const ground = android.colors.resources.color.find(
    ({ $ }) => $.name === 'splashscreen_background',
  );
  assert.equal(ground._, '#FD501E');
});

test('Android asks for the network and vibration only, and makes no backup', () => {
  const asked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  assert.deepEqual(asked.map(({ $ }) => $['android:name']).sort(), [
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
  assert.notEqual(manifest.application[0].$['android:usesCleartextTraffic'], 'true');
});

test('iOS asks for no permission or entitlement, and refuses plain HTTP', () => {
  assert.deepEqual(
    Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription')),
    [],
  );
  assert.deepEqual(ios.entitlements, {});
  assert.deepEqual(ios.infoPlist.NSAppTransportSecurity, { NSAllowsArbitraryLoads: false });
});
