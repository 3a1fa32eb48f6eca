const { readdirSync } = require('node:fs');

const PLATFORMS = ['ios', 'android'];

// The acceptance checks and the phone-only paths run under both presets. The other flows are
// dealt out between the two, which halves their time.
const DEALT = [
  ...readdirSync(`${__dirname}/test/flows`)
    .filter((file) => file !== 'acceptance.test.js')
    .map((file) => `flows/${file}`),
  'confirmSequences.test.js',
];

const project = (platform, place) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.js'],
  testPathIgnorePatterns: DEALT.filter((_, index) => index % PLATFORMS.length !== place),
  setupFiles: ['<rootDir>/test/support/setup.js'],
  // Its Node build, so that tests call a real server on loopback.
  moduleNameMapper: { '^axios$': require.resolve('axios') },
});

// Much of a scenario is waiting, so every core gets a worker.
module.exports = {
  projects: PLATFORMS.map(project),
  testTimeout: 120_000,
  maxWorkers: '100%',
};
