const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');

/** A directory of `src/` may import its own layer and the layers after it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['services', 'store'],
  ['database', 'api'],
  ['domain'],
  ['theme', 'types', 'utils'],
];

const toSourcePaths = directories => directories.map(name => `./src/${name}`);

const layerZones = LAYERS.map((layer, index) => ({
  target: toSourcePaths(layer),
  from: ['./dev', ...toSourcePaths(LAYERS.slice(0, index).flat())],
}));

const ROOT_IMPORT_BANS = ['lodash', 'lucide-react-native'].map(name => ({
  name,
  allowTypeImports: true,
  message: 'Import one module by its path: Metro bundles the whole package.',
}));

module.exports = [
  {
    ignores: [
      'android/',
      'build/',
      'coverage/',
      'ios/',
      'playwright-report/',
      'src/api/generated/',
      'test-results/',
    ],
  },
  ...reactNativeConfig,
  {
    plugins: { import: importPlugin },
    settings: {
      'import/resolver': { typescript: { project: 'tsconfig.json' } },
      'import/internal-regex': `^@(${LAYERS.flat().join('|')})?/`,
    },
    rules: {
      'import/no-duplicates': 'error',
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          pathGroups: [
            {
              pattern: '{react,react-native}',
              group: 'external',
              position: 'before',
            },
          ],
          pathGroupsExcludedImportTypes: ['builtin'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['App.tsx', '{src,dev,scripts}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-nested-ternary': 'error',
      'no-restricted-imports': ['error', { paths: ROOT_IMPORT_BANS }],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: ROOT_IMPORT_BANS,
          patterns: ['react', 'react-*', '@react-*/*', '@nozbe/*'],
        },
      ],
      'no-restricted-properties': [
        'error',
        {
          object: 'Date',
          property: 'now',
          message: 'Take the current time as a parameter.',
        },
      ],
    },
  },
];
