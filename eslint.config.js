const reactNative = require('@react-native/eslint-config/flat');
const globals = require('globals');

const NOT_ON_HERMES = ['toSorted', 'groupBy'].map(property => ({
  property,
  message: 'Hermes lacks it, so it would pass the tests and fail on a phone.',
}));

const ZONE_PLUGIN = {
  name: 'dayjs/plugin/timezone',
  message: 'It fails on Hermes. Use domain/practiceTime.',
};

/** Imports run one way: screens → hooks and store → services → what was handed in. */
function forbidImports(files, folders, packages = []) {
  return {
    files,
    ignores: ['**/*.test.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            ZONE_PLUGIN,
            { ...ZONE_PLUGIN, name: `${ZONE_PLUGIN.name}.js` },
            ...packages,
          ],
          patterns: [
            {
              regex: `^(\\.\\.?/)+(src/)?(${folders.join('|')})(/|$)`,
              message: 'See "Imports" in docs/architecture.md.',
            },
          ],
        },
      ],
    },
  };
}

const UNSHIPPED = ['dev', 'bench', 'e2e', '__tests__'];
const OUTSIDE_APP = [...UNSHIPPED, 'server', 'device'];
const INTERFACE = ['screens', 'navigation', 'components'];

module.exports = [
  { ignores: ['android', 'ios', 'build', '.dev', 'test-results', '**/.expo'] },
  ...reactNative,
  {
    files: ['**/*.js', '**/*.jsx'],
    languageOptions: {
      ecmaVersion: 'latest',
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: globals.es2025,
    },
    rules: {
      // The project has no Flow types, and these two rules fail on ESLint 9.
      'ft-flow/define-flow-type': 'off',
      'ft-flow/use-flow-type': 'off',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{server,dev,bench,e2e,__tests__,.ci}/**', '*.config.js'],
    languageOptions: { globals: globals.node },
  },
  { files: ['__tests__/**'], languageOptions: { globals: globals.jest } },
  {
    files: [
      'dev/{preview,pictures,device}/**',
      'e2e/**',
      'server/**/public/**',
    ],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['src/**', 'domain/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-properties': ['error', ...NOT_ON_HERMES],
    },
  },
  forbidImports(['index.js'], [...UNSHIPPED, 'server']),
  forbidImports(['App.jsx', 'src/**'], OUTSIDE_APP),
  forbidImports(['src/screens/**'], [...OUTSIDE_APP, 'services'], ['axios']),
  forbidImports(['src/{hooks,components}/**'], [...OUTSIDE_APP, 'screens']),
  forbidImports(['src/store/**'], [...OUTSIDE_APP, ...INTERFACE, 'hooks']),
  forbidImports(
    ['src/services/**'],
    [...OUTSIDE_APP, ...INTERFACE, 'hooks', 'store'],
    ['react', 'react-native'],
  ),
  forbidImports(
    ['src/device/**'],
    [...UNSHIPPED, ...INTERFACE, 'server', 'hooks', 'store', 'services'],
  ),
  forbidImports(['server/src/**'], [...UNSHIPPED, 'src']),
  forbidImports(['domain/**'], [...UNSHIPPED, 'src', 'server']),
];
