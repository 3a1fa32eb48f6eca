// A test runs under both presets unless it is listed here. Sharing out the slow ones halves their time.
const ONLY = {
  ios: [
    'flows/account',
    'flows/checked-fare',
    'flows/confirm',
    'flows/corrections',
    'flows/counter',
    'flows/draft',
    'flows/leaving',
    'flows/news',
    'flows/password',
    'flows/sailing-form',
    'flows/size-and-fare',
    'flows/stray-taps',
    'flows/vehicle',
  ],
  android: [
    'confirmSequences',
    'flows/change',
    'flows/connection',
    'flows/following',
    'flows/malay',
    'flows/offline',
    'flows/sailings',
    'flows/ship-choice',
    'flows/ship-dates',
    'flows/ship-list',
    'flows/staff',
    'flows/tracking',
    'migrations',
    'reviewSequences',
  ],
};

const project = (platform, other) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.js'],
  testPathIgnorePatterns: ONLY[other].map((name) => `<rootDir>/test/${name}.test.js`),
  globals: { STRICT_CATALOGUE: true },
  setupFiles: ['<rootDir>/test/support/setup.js'],
  // Its Node build, so that tests call a real server on loopback.
  moduleNameMapper: { '^axios$': require.resolve('axios') },
});

// Much of a scenario is waiting, so every core gets a worker.
module.exports = {
  projects: [project('ios', 'android'), project('android', 'ios')],
  testTimeout: 120_000,
  maxWorkers: '100%',
};
