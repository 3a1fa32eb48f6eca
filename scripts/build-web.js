// Builds the web app into web/, unless that already holds a build of these very sources.
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import subsetFont from 'subset-font';
import { inRoot, runExpo } from './expo.js';

const require = createRequire(import.meta.url);
const ICONS = '@react-native-vector-icons/material-design-icons';
const SOURCES = [
  'app/src',
  'app/public',
  'app/assets/fonts',
  'app/assets/icon.png',
  'app/App.js',
  'app/index.js',
  'app/app.config.js',
  'app/babel.config.js',
  'domain',
  'package-lock.json',
  'scripts/build-web.js',
];

const filesIn = (path) =>
  fs.statSync(path).isFile()
    ? [path]
    : fs.readdirSync(path).flatMap((name) => filesIn(join(path, name)));

/** A font with every icon whose name is quoted somewhere in the app. */
async function cutIconFont() {
  const all = require(`${ICONS}/glyphmaps/MaterialDesignIcons.json`);
  const quoted = filesIn(inRoot('app/src')).flatMap(
    (file) => fs.readFileSync(file, 'utf8').match(/(?<=['"])[a-z0-9-]+(?=['"])/g) ?? [],
  );
  const used = Object.fromEntries(
    quoted.filter((name) => Object.hasOwn(all, name)).map((name) => [name, all[name]]),
  );
  const font = fs.readFileSync(require.resolve(`${ICONS}/fonts/MaterialDesignIcons.ttf`));
  const folder = inRoot('app/assets/generated');
  fs.mkdirSync(folder, { recursive: true });
  fs.writeFileSync(join(folder, 'icons.json'), JSON.stringify(used));
  fs.writeFileSync(
    join(folder, 'icons.ttf'),
    await subsetFont(font, String.fromCodePoint(...Object.values(used))),
  );
}

function compress(file) {
  const content = fs.readFileSync(file);
  fs.writeFileSync(`${file}.br`, brotliCompressSync(content));
  fs.writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }));
}

const hash = createHash('sha256');
SOURCES.map(inRoot)
  .flatMap(filesIn)
  .forEach((file) => hash.update(fs.readFileSync(file)));
const stamp = inRoot(`web/.built-${hash.digest('hex').slice(0, 16)}`);

if (!fs.existsSync(stamp)) {
  console.error('Building the web app…');
  await cutIconFont();
  // Expo exports only inside its project.
  const exported = inRoot('app/dist/web');
  await runExpo(['export', '--platform', 'web', '--output-dir', exported]);
  fs.rmSync(join(exported, 'metadata.json'));
  filesIn(exported)
    .filter((file) => /\.(html|js|ttf|ico)$/.test(file))
    .forEach(compress);
  fs.rmSync(inRoot('web'), { recursive: true, force: true });
  fs.renameSync(exported, inRoot('web'));
  fs.writeFileSync(stamp, '');
}
