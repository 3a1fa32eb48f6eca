import assert from 'node:assert/strict';
import { describe } from 'node:test';
import { englishLeft } from './support/english.js';
import { allThatIsSaid, axeFaults, layoutFaults } from './support/faults.js';
import { browserTest } from './support/inChromium.js';
import { lookAround, VIEWS } from './support/views.js';

async function inspect(walk, language, scene) {
  const page = scene.user.page;
  const read = () => page().evaluate(allThatIsSaid);
  const faults = [];
  async function stop(name, english) {
    const found = [
      ...(english ? englishLeft(english, await read()) : []),
      ...(await page().evaluate(layoutFaults)),
      ...(await axeFaults(page())),
    ];
    faults.push(...found.map((fault) => `${name}: ${fault}`));
  }
  await lookAround(walk, language, scene, stop, read);
  assert.deepEqual(faults, []);
}

describe(
  'every screen and sheet meets WCAG 2.1 AA, fits, and is in one language',
  { concurrency: 2 },
  () => {
    for (const [view, { language, layout, parts }] of Object.entries(VIEWS)) {
      for (const [part, walk] of Object.entries(parts)) {
        const name = `${view}, in "${language}": ${part}`;
        browserTest(name, (scene) => inspect(walk, language, scene), layout);
      }
    }
  },
);
