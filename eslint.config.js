const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** From the top layer down. A layer imports only the layers after it. */
const APP_LAYERS = [
  ['src/navigation'],
  ['src/screens'],
  ['src/components', 'src/hooks', 'src/widgets'],
  ['src/context'],
  ['src/storage', 'src/services'],
  ['src/utils'],
  ['src/theme'],
];

const layerZones = APP_LAYERS.flatMap((target, layerIndex) =>
  APP_LAYERS.slice(0, layerIndex)
    .flat()
    .map((from) => ({ target, from, except: from === 'src/navigation' ? ['./types.ts'] : [] })),
);

const PRODUCTION_PATHS = [
  'index.ts',
  'App.tsx',
  'registerApp.tsx',
  'src',
  'domain',
  'backend',
  'content-compiler',
  'webview',
];
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.test.{ios,android}.ts', '**/testing/**', 'e2e/**'];
const HERMES_FILES = ['index.ts', '*.tsx', 'src/**/*.{ts,tsx}', 'domain/src/**/*.ts'];
const HERMES_MESSAGE = 'Hermes does not implement this API.';
const BROWSER_MESSAGE = 'Browser stand-ins belong in dev/.';

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.cache/', 'ios/', 'android/', 'test-results/']),
  expoConfig,
  {
    rules: {
      // tsc checks these, and the rules would parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-nested-ternary': 'error',
      // Playwright reads a fixture's dependencies from its destructured first parameter.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    files: ['**/*.config.js', 'plugins/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: PRODUCTION_PATHS, from: 'dev' },
            { target: ['domain', 'backend', 'content-compiler'], from: 'src' },
            { target: ['src', 'domain'], from: ['backend', 'content-compiler', 'webview'] },
          ],
        },
      ],
    },
  },
  {
    files: HERMES_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-nodejs-modules': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        ...['date-fns', '@expo/vector-icons', '@tawny/domain'].map((name) => ({
          name,
          message: 'Metro does not tree-shake: import a subpath.',
        })),
      ],
      'no-restricted-globals': [
        'error',
        ...['crypto', 'WebAssembly', 'Iterator'].map((name) => ({ name, message: HERMES_MESSAGE })),
        ...['window', 'document', 'localStorage', 'navigator'].map((name) => ({
          name,
          message: BROWSER_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { property: 'throwIfAborted' },
          { property: 'formatToParts' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Array', property: 'fromAsync' },
          { object: 'AbortSignal' },
        ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.name="Intl"][property.name!=/^(Collator|NumberFormat|DateTimeFormat)$/]',
          message: HERMES_MESSAGE,
        },
        {
          selector: 'Property[key.name="notation"][value.value="compact"]',
          message: HERMES_MESSAGE,
        },
        {
          selector:
            'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
          message: 'Hermes does not implement iterator helpers.',
        },
        {
          selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
          message: BROWSER_MESSAGE,
        },
      ],
    },
  },
  {
    files: ['domain/src/**/*.ts'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^@?(react|expo)([-/]|$)' }] }],
    },
  },
]);
