const reactNativeConfig = require('@react-native/eslint-config/flat');
const i18next = require('eslint-plugin-i18next');
const { importX, createNodeResolver } = require('eslint-plugin-import-x');
const testingLibrary = require('eslint-plugin-testing-library');
const globals = require('globals');

const SHIPPED_FILES = ['index.js', 'App.jsx', 'src/**/*.{js,jsx}'];

// A directory imports only from its own row and the rows after it.
const LAYERS = [
  ['services'],
  ['stacks'],
  ['screens'],
  ['components', 'hooks', 'context'],
  ['store'],
  ['commands', 'effects', 'backup', 'photos', 'weather'],
  ['database'],
  ['domain', 'localization', 'utils', 'constants'],
].map(row => row.map(directory => `./src/${directory}`));

const importZones = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1).flat(),
  })),
  { target: './App.jsx', from: './src/services' },
  {
    target: ['./src', './App.jsx', './index.js'],
    from: ['./dev', './test', './benchmarks', './scripts'],
  },
];

const restrictGlobals = (names, message) =>
  names.map(name => ({ name, message }));

const NETWORK_GLOBAL_NAMES = ['fetch', 'XMLHttpRequest', 'WebSocket'];
const NETWORK_MESSAGE = 'Only src/services/httpClient.js uses the network.';
const HERMES_MESSAGE = 'Hermes does not provide this API.';

const missingGlobals = restrictGlobals(
  [
    'window',
    'document',
    'localStorage',
    'navigator',
    'crypto',
    'Buffer',
    'TextDecoder',
    'structuredClone',
    'FinalizationRegistry',
  ],
  HERMES_MESSAGE,
);

const missingProperties = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'Segmenter' },
].map(restriction => ({ ...restriction, message: HERMES_MESSAGE }));

const networkProperties = ['global', 'globalThis'].flatMap(object =>
  NETWORK_GLOBAL_NAMES.map(property => ({
    object,
    property,
    message: NETWORK_MESSAGE,
  })),
);

const localDateSyntax = [
  'MemberExpression[property.name=/^[gs]et(FullYear|Month|Date|Day|Hours|Minutes|TimezoneOffset)$/]',
  'NewExpression[callee.name="Date"][arguments.length>1]',
].map(selector => ({
  selector,
  message: 'Hermes caches the UTC offset. Use src/domain/localTime.js.',
}));

const systemClockSyntax = [
  'MemberExpression[object.name="Date"][property.name="now"]',
  'NewExpression[callee.name="Date"][arguments.length=0]',
].map(selector => ({ selector, message: 'Use the clock service.' }));

const colorLiteralSyntax = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
  message: 'Colours are defined in src/constants/theme.js.',
};

module.exports = [
  { ignores: ['android/', 'ios/', 'output/', 'vendor/'] },
  ...reactNativeConfig,
  {
    files: ['**/*.{js,jsx,mjs}'],
    languageOptions: {
      ecmaVersion: 'latest',
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: { TextEncoder: 'readonly' },
    },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.js', '.jsx', '.mjs'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [
        createNodeResolver({ extensions: ['.js', '.jsx', '.mjs', '.json'] }),
      ],
    },
    rules: {
      'import-x/default': 'error',
      'import-x/named': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': ['error', { zones: importZones }],
      'import-x/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // Group colours and chart geometry are computed while rendering.
      'react-native/no-inline-styles': 'off',
      'react/react-in-jsx-scope': 'off',
    },
  },
  {
    files: SHIPPED_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': 'error',
      'no-restricted-globals': [
        'error',
        ...missingGlobals,
        ...restrictGlobals(NETWORK_GLOBAL_NAMES, NETWORK_MESSAGE),
      ],
      'no-restricted-imports': [
        'error',
        {
          name: '@fortawesome/free-solid-svg-icons',
          message: 'Metro does not tree-shake. Import by path.',
        },
      ],
      'no-restricted-properties': [
        'error',
        ...missingProperties,
        ...networkProperties,
      ],
      'no-restricted-syntax': [
        'error',
        ...localDateSyntax,
        ...systemClockSyntax,
        colorLiteralSyntax,
      ],
    },
  },
  {
    files: ['src/services/httpClient.js'],
    rules: { 'no-restricted-globals': ['error', ...missingGlobals] },
  },
  {
    files: ['src/services/**/*.js', 'src/constants/theme.js'],
    rules: { 'no-restricted-syntax': ['error', ...localDateSyntax] },
  },
  {
    ...testingLibrary.configs['flat/react'],
    files: ['test/**/*.test.jsx'],
    settings: { 'testing-library/custom-renders': 'off' },
  },
  {
    files: ['dev/**/*.{js,jsx}', 'benchmarks/**/*.js', 'test/e2e/**/*.js'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['*.config.js', '{test,scripts,benchmarks}/**/*.{js,jsx,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['test/**/*.{js,jsx}'],
    ignores: ['test/e2e/**', 'test/fakes/**'],
    languageOptions: { globals: globals.jest },
  },
];
