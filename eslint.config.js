const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const NATIVE_IO_LIBRARIES = {
  regex:
    '^(react-native-(udp|tcp-socket|audio-api|mmkv)|@react-native-community/.*|expo-(crypto|document-picker|file-system|haptics|keep-awake|notifications|secure-store|sharing|sqlite))$',
  message: 'Only src/services/device imports native I/O libraries.',
};
const NODE_MODULES = { regex: '^node:', message: 'Node modules do not exist on a phone.' };
const UI_LIBRARIES = {
  regex: '^(react|react-native.*|expo.*|zustand)$',
  message: 'Services are plain TypeScript. For stores, import zustand/vanilla.',
};

const missingOnHermes = (name) => ({ name, message: `Hermes does not define ${name}.` });
const GLOBALS_MISSING_ON_HERMES = [
  'Buffer',
  'crypto',
  'document',
  'FinalizationRegistry',
  'SharedArrayBuffer',
  'WebAssembly',
  'window',
].map(missingOnHermes);
const PROPERTIES_MISSING_ON_HERMES = [
  { property: 'toSorted' },
  { property: 'fromBase64' },
  { property: 'toBase64' },
  { property: 'throwIfAborted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
];
const GLOBAL_TIMERS = ['setTimeout', 'setInterval', 'setImmediate', 'performance'].map((name) => ({
  name,
  message: 'Use the injected Clock.',
}));

// Imports point one way: screens, src/components, hooks, services, platform.
const IMPORT_ZONES = [
  { target: ['./src', './components', './index.tsx'], from: ['./dev', './test', './bench'] },
  { target: './components', from: './src' },
  { target: './src/components', from: './src/screens' },
  { target: './src/hooks', from: ['./src/screens', './src/components'] },
  {
    target: './src/services',
    from: ['./src/screens', './src/components', './src/hooks', './components'],
  },
  {
    target: [
      './src/App.tsx',
      './src/{screens,components,hooks}/**',
      './src/services/*.ts',
      './src/services/!(device)/**',
      './dev/**',
    ],
    from: './src/services/device',
  },
];

module.exports = defineConfig([
  globalIgnores(['dist', 'android', 'ios', '.expo', 'test-results']),
  expoConfig,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'import/order': [
        'error',
        { alphabetize: { order: 'asc', caseInsensitive: true }, 'newlines-between': 'never' },
      ],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      // Metro loads images by require, and large data is required at its first use.
      '@typescript-eslint/no-require-imports': [
        'error',
        { allow: ['^world-atlas/', '^@ham2k/lib-country-files$', '\\.png$'] },
      ],
    },
  },
  // Nothing imports a test, so it cannot be in a cycle, and this rule is the slowest.
  { files: ['test/**/*.{test,spec}.ts'], rules: { 'import/no-cycle': 'off' } },
  {
    files: ['src/**', 'components/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', ...GLOBALS_MISSING_ON_HERMES],
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_ON_HERMES],
    },
  },
  {
    files: ['src/**', 'components/**'],
    ignores: ['src/services/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [NATIVE_IO_LIBRARIES, NODE_MODULES] }],
    },
  },
  {
    files: ['src/services/**'],
    ignores: ['src/services/device/**'],
    rules: {
      'no-restricted-globals': ['error', ...GLOBALS_MISSING_ON_HERMES, ...GLOBAL_TIMERS],
      'no-restricted-imports': [
        'error',
        { patterns: [NATIVE_IO_LIBRARIES, NODE_MODULES, UI_LIBRARIES] },
      ],
      'no-restricted-properties': [
        'error',
        ...PROPERTIES_MISSING_ON_HERMES,
        { object: 'Date', property: 'now', message: 'Use the injected Clock.' },
      ],
    },
  },
]);
