const { assertReleaseApiUrl } = require('./scripts/assertReleaseApiUrl');
const { compilerOptions } = require('./tsconfig.json');

// `react-native bundle --dev false` sets NODE_ENV.
if (process.env.NODE_ENV === 'production') {
  assertReleaseApiUrl(__dirname);
}

const removeWildcard = pattern => pattern.replace('/*', '');

const alias = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([name, [directory]]) => [
    removeWildcard(name),
    removeWildcard(directory),
  ]),
);

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { alias }],
    'module:react-native-dotenv',
    // zod uses `export * as`, which the React Native preset does not compile.
    '@babel/plugin-transform-export-namespace-from',
  ],
  overrides: [
    {
      // WatermelonDB's models use legacy decorators.
      test: /src[\\/]database[\\/]/,
      plugins: [
        ['@babel/plugin-proposal-decorators', { legacy: true }],
        ['@babel/plugin-transform-class-properties', { loose: true }],
      ],
    },
  ],
};
