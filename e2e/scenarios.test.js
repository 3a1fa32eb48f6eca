// The scenarios that also run under Jest's iOS and Android presets.
import { readdirSync } from 'node:fs';
import { describe } from 'node:test';
import { browserTest } from './support/inChromium.js';

const files = readdirSync(new URL('scenarios', import.meta.url));
const groups = await Promise.all(files.map((file) => import(`./scenarios/${file}`)));

groups.forEach((group, index) => {
  describe(files[index], { concurrency: 2 }, () => {
    for (const [name, scenario] of Object.entries(group.default)) browserTest(name, scenario);
  });
});
