const appConfig = require('./jest.config');

const SUPPORT_DIRECTORY = '<rootDir>/__tests__/integration/support';

module.exports = {
  ...appConfig,
  testMatch: ['<rootDir>/__tests__/integration/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: [],
  globalSetup: `${SUPPORT_DIRECTORY}/globalSetup.ts`,
  globalTeardown: `${SUPPORT_DIRECTORY}/globalTeardown.ts`,
  moduleNameMapper: {
    ...appConfig.moduleNameMapper,
    // React Native's export conditions would select the browser build.
    '^yaml$': require.resolve('yaml'),
  },
};
