const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const importSort = require('eslint-plugin-simple-import-sort');
const globals = require('globals');
const typescript = require('typescript-eslint');

const OFFLINE = 'The app makes no network calls.';
const HERMES = 'Hermes, the engine on phones, lacks this.';

const NETWORK_GLOBALS = [
  'fetch',
  'XMLHttpRequest',
  'WebSocket',
  'EventSource',
  'RTCPeerConnection',
];
const NETWORK_METHODS = [
  'sendBeacon',
  'upload',
  'createUploadTask',
  'downloadFileAsync',
  'createDownloadTask',
  'openURL',
];
const MISSING_GLOBALS = [
  'crypto',
  'Temporal',
  'document',
  'navigator',
  'localStorage',
  'scheduler',
];
const MISSING_METHODS = [
  'toSorted',
  'fromAsync',
  'toBase64',
  'fromBase64',
  'transfer',
  'formatRange',
  'formatToParts',
];
const MISSING_INTL = [
  'PluralRules',
  'Segmenter',
  'RelativeTimeFormat',
  'DurationFormat',
  'ListFormat',
  'DisplayNames',
  'Locale',
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'test-results', '**/expo-env.d.ts']),
  expo,
  {
    plugins: { 'import-sort': importSort },
    languageOptions: { globals: globals.node },
    rules: { 'import-sort/imports': 'error', 'import/no-named-as-default-member': 'off' },
  },
  {
    files: ['test/**'],
    languageOptions: { globals: globals.jest },
    // Playwright's fixtures must destructure their first argument.
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['*.{ts,tsx}', '{src,dev}/**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // The type checker does this better.
      'import/namespace': 'off',
      // A port is asynchronous even where one adapter's library is not.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['index.tsx', 'src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': ['error', { name: 'expo/fetch', message: OFFLINE }],
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: OFFLINE })),
        ...MISSING_GLOBALS.map((name) => ({ name, message: HERMES })),
      ],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK_GLOBALS, ...NETWORK_METHODS].map((property) => ({
          property,
          message: OFFLINE,
        })),
        ...MISSING_METHODS.map((property) => ({ property, message: HERMES })),
        ...MISSING_INTL.map((property) => ({ object: 'Intl', property, message: HERMES })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(https?|wss?):/]', message: OFFLINE },
        { selector: 'Property[key.name=/^(notation|signDisplay)$/]', message: HERMES },
      ],
    },
  },
]);
