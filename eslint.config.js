const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** A layer imports only the layers after it. */
const LAYERS = [
  'app',
  'components',
  'lib/hooks',
  'stores',
  'lib/actions',
  'lib/db',
  'lib/domain',
  'types',
];
/** Shared by the layers, so they import nothing above lib/domain. */
const SUPPORT_DIRECTORIES = ['lib/services', 'lib/i18n', 'lib/theme', 'lib/device'];
const PRODUCTION_DIRECTORIES = [...LAYERS, ...SUPPORT_DIRECTORIES];

const RESTRICTED_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
  { target: SUPPORT_DIRECTORIES, from: LAYERS.slice(0, LAYERS.indexOf('lib/domain')) },
  { target: ['lib/domain', 'types'], from: SUPPORT_DIRECTORIES },
  {
    target: [
      ...PRODUCTION_DIRECTORIES.filter((directory) => directory !== 'lib/device'),
      'root.tsx',
    ],
    from: 'lib/device',
    message: 'Only entry points import lib/device.',
  },
  { target: [...PRODUCTION_DIRECTORIES, 'index.tsx', 'root.tsx'], from: ['dev', 'test', 'e2e'] },
];

// Node and Chromium have these, so no test would notice that Hermes does not.
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'crypto', property: 'randomUUID' },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: RESTRICTED_ZONES }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
    },
  },
  {
    files: PRODUCTION_DIRECTORIES.map((directory) => `${directory}/**/*.{ts,tsx}`),
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
      ],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-imports': [
        'error',
        {
          paths: ['lucide-react-native', 'date-fns'].map((name) => ({
            name,
            allowTypeImports: true,
            message: 'Import the single module: the index adds the whole package to the bundle.',
          })),
        },
      ],
    },
  },
  {
    files: ['lib/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(?!\\.|@/types/|date-fns/)',
              message: 'lib/domain imports only types and date-fns.',
            },
          ],
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
]);
