import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { test } from 'node:test';

const require = createRequire(import.meta.url);
const isAtLeast = (version, least) => version.localeCompare(least, 'en', { numeric: true }) >= 0;

// Expo SDK 57 names Reanimated 4.5.1, which can put a settled sheet back where it started and leave
// only its scrim: https://github.com/software-mansion/react-native-reanimated/pull/9987
test('Reanimated has the fix for settled sheets, and is excluded only while Expo lacks it', () => {
  const [name, fixed] = ['react-native-reanimated', '4.5.5'];
  assert.ok(isAtLeast(require(`${name}/package.json`).version, fixed));
  const named = require('expo/bundledNativeModules.json')[name].replace(/^[~^]/, '');
  const excluded = require('../app/package.json').expo?.install?.exclude ?? [];
  assert.equal(excluded.includes(name), !isAtLeast(named, fixed));
});

test('the Node versions that we admit are those that Metro takes', () => {
  assert.equal(require('../package.json').engines.node, require('metro/package.json').engines.node);
});
