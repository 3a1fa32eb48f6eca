// Writes the app's icons and its cut of the Inter font into app/assets. The results are committed.
import fs from 'node:fs';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';
import { launchChromium } from '../e2e/support/chromium.js';
import { inRoot } from './expo.js';

const require = createRequire(import.meta.url);
const { palette } = require('../app/src/styles/palette.js');

// Latin with its accents, general punctuation and arrows. Other scripts use the system's fonts.
const CHARACTER_RANGES = [
  [0x20, 0x17f],
  [0x2010, 0x2027],
  [0x2190, 0x2193],
];
const WEIGHTS = { Medium: 500, SemiBold: 600, ExtraBold: 800 };

const characters = CHARACTER_RANGES.flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, offset) => String.fromCodePoint(first + offset)),
).join('');

const inter = (path) => require.resolve(`@expo-google-fonts/inter/${path}`);
for (const [name, weight] of Object.entries(WEIGHTS)) {
  const font = fs.readFileSync(inter(`${weight}${name}/Inter_${weight}${name}.ttf`));
  fs.writeFileSync(
    inRoot(`app/assets/fonts/Inter-${name}.ttf`),
    await subsetFont(font, characters, { noLayoutClosure: true }),
  );
}
fs.copyFileSync(inter('LICENSE_FONT'), inRoot('app/assets/fonts/OFL.txt'));

/** A car on a hull over a wave, in white. */
const mark = (scale) => `
  <mask id="shape"><g fill="white" transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <path d="M25 44 v-6 q0 -3 3 -4 l6 -9 q2 -3 6 -3 h13 q4 0 6 3 l7 8 q11 1 11 7 v4 q0 2 -2 2 H27 q-2 0 -2 -2Z"/>
    <path d="M34 33 l4 -6 h7 v6Z M48 33 v-6 h6 l5 6Z" fill="black"/>
    <g stroke="black" stroke-width="2"><circle cx="36" cy="46" r="5.5"/><circle cx="66" cy="46" r="5.5"/></g>
    <path d="M15 53 H78 l9 -4 q-2 13 -12 20 H24 q-8 -6 -9 -16Z"/>
    <path d="M18 77 q5.3 -4 10.6 0 t10.7 0 t10.7 0 t10.7 0 t10.7 0 t10.6 0" fill="none" stroke="white" stroke-width="3.5" stroke-linecap="round"/>
  </g></mask>
  <rect width="100" height="100" fill="${palette.white}" mask="url(#shape)"/>`;

const IMAGES = {
  icon: [1024, `<rect width="100" height="100" fill="${palette.orange}"/>${mark(1)}`],
  // Android crops an adaptive icon, and the splash, to the middle two thirds.
  mark: [1024, mark(0.66)],
  notice: [96, mark(1.25)],
};

const browser = await launchChromium();
for (const [name, [size, drawing]] of Object.entries(IMAGES)) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<body style="margin:0"><svg style="display:block" viewBox="0 0 100 100">${drawing}</svg>`,
  );
  await page.screenshot({ path: inRoot(`app/assets/${name}.png`), omitBackground: true });
}
await browser.close();
