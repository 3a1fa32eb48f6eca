import { readdirSync, readFileSync } from 'node:fs';
import { catalogueOf } from '@seberang/domain/language';

test('every file of scenarios has a flow that runs it on a phone', () => {
  const scenarios = readdirSync(`${__dirname}/../../e2e/scenarios`);
  const flowOf = (file) => file.replace(/\.js$/, '.test.js');
  expect(readdirSync(`${__dirname}/flows`).sort()).toEqual(scenarios.map(flowOf).sort());
  for (const file of scenarios) {
    expect(readFileSync(`${__dirname}/flows/${flowOf(file)}`, 'utf8')).toContain(`/${file}'`);
  }
});

test('the flows run with a catalogue that throws on an unknown key', () => {
  expect(() => catalogueOf('en').routeStep.dateHnt).toThrow('has no "dateHnt"');
});
