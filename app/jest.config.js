const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.js'],
  setupFiles: ['<rootDir>/test/support/setup.js'],
  // Its Node build, so that tests call a real server on loopback.
  moduleNameMapper: { '^axios$': require.resolve('axios') },
});

// Much of a scenario is waiting, so every core gets a worker.
module.exports = {
  projects: ['ios', 'android'].map(project),
  testTimeout: 120_000,
  maxWorkers: '100%',
};
