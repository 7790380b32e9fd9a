/** React Native's lint rules, plus who may import whom and what a phone cannot run. */
const hermesRules = require('./tools/lint/hermesRules.cjs');
const { folderZones, libraryRules } = require('./tools/lint/importRules.cjs');

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['android/', 'ios/', 'dist/', 'dev/public/', 'test-results/'],
  reportUnusedDisableDirectives: true,
  settings: {
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
  },
  rules: {
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': [
      'error',
      { basePath: __dirname, zones: folderZones },
    ],
    // The lexicon and the media readers work on bits.
    'no-bitwise': 'off',
    'no-catch-shadow': 'off',
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    {
      files: ['*.js', '*.cjs'],
      parser: 'espree',
      parserOptions: { ecmaVersion: 'latest' },
      env: { node: true },
    },
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        // Unlike its TypeScript twin, ESLint's own allows `const Row = memo(function Row() {})`.
        '@typescript-eslint/no-shadow': 'off',
        'no-shadow': ['error', { ignoreOnInitialization: true }],
        '@typescript-eslint/no-unused-vars': [
          'error',
          { argsIgnorePattern: '^_', ignoreRestSiblings: true },
        ],
      },
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['**/test/**'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    {
      files: [
        'apps/mobile/{App,index,src/**/*}.{js,ts,tsx}',
        'packages/*/src/**/*.ts',
      ],
      rules: hermesRules,
    },
    {
      files: ['apps/mobile/{App,src/**/*}.tsx'],
      rules: {
        // Wording goes through react-i18next; bare punctuation is not wording.
        'react/jsx-no-literals': [
          'error',
          { allowedStrings: ['·', '/', '%', '×', '–', '…', '→', '.', ':'] },
        ],
      },
    },
    ...libraryRules,
    {
      files: ['**/test/**/*.{ts,tsx}'],
      // Vitest and Playwright take a message after the value.
      rules: { 'jest/valid-expect': ['error', { maxArgs: 2 }] },
    },
  ],
};
