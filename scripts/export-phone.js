// Exports the Android and iOS bundles, which catches imports that only a browser accepts, and
// holds the Android one to its weight.
import fs from 'node:fs';
import { join } from 'node:path';
import { inRoot, runExpo } from './expo.js';

const ANDROID_LIMIT_MB = 7.5;

const folder = inRoot('app/dist/phone');
const platforms = ['--platform', 'android', '--platform', 'ios'];
await runExpo(['export', ...platforms, '--output-dir', folder], {
  EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? 'https://api.example.com',
});

const megabytes = (paths) =>
  [...new Set(paths)].reduce((sum, path) => sum + fs.statSync(join(folder, path)).size, 0) / 1e6;

const { fileMetadata } = JSON.parse(fs.readFileSync(join(folder, 'metadata.json')));
for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const [code, rest] = [megabytes([bundle]), megabytes(assets.map(({ path }) => path))];
  const total = code + rest;
  console.log(
    `${platform}: ${total.toFixed(2)} MB (${code.toFixed(2)} bytecode, ${rest.toFixed(2)} assets)`,
  );
  if (platform === 'android' && total > ANDROID_LIMIT_MB) {
    throw new Error(`The Android export is over ${ANDROID_LIMIT_MB} MB`);
  }
}
