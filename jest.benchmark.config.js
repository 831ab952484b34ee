const appConfig = require('./jest.config');

module.exports = {
  ...appConfig,
  testMatch: ['<rootDir>/benchmarks/*.benchmark.{ts,tsx}'],
  testTimeout: 900_000,
  maxWorkers: 1,
  verbose: false,
  showSeed: true,
};
