const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@exodus/bytes',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'd3-',
  'immer',
  'internmap',
  'lucide-react-native',
  'react-error-boundary',
  'react-redux',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testEnvironment: '<rootDir>/__tests__/support/environment.js',
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  // These need the Go server, and run with `npm run test:integration`.
  testPathIgnorePatterns: ['<rootDir>/__tests__/integration/'],
  testTimeout: 60_000,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: [
    '<rootDir>/__tests__/support/setup.ts',
    '<rootDir>/__tests__/support/setupRendering.ts',
  ],
  moduleNameMapper: {
    // Runs WatermelonDB's SQLite adapter on better-sqlite3.
    '^\\./makeDispatcher$':
      '@nozbe/watermelondb/adapters/sqlite/makeDispatcher/index.js',
  },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
  ],
};
