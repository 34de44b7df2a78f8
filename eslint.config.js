const { builtinModules } = require('node:module');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** The directories of src/, highest first. A layer imports only the layers after it. */
const LAYERS = [
  'components',
  'hooks',
  'services',
  'stores',
  'models',
  'pubsub',
  'opcua',
  'platform',
  'lib',
];
const REACT_FREE_LAYERS = ['services', 'stores', 'models', 'pubsub', 'opcua', 'lib'];

const SHIPPED_FILES = ['index.ts', 'app/**', 'src/**'].map((pattern) => [pattern, '**/*.{ts,tsx}']);
const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

const SHIPPED_IMPORT_BANS = [
  { regex: `^(node:.*|${builtinModules.join('|')})$`, message: 'Hermes has no Node built-ins.' },
  { regex: '(^|/)(dev|tests)/|^node-opcua', message: 'Shipped code excludes development code.' },
  {
    regex: '^(lucide-react-native|date-fns)$',
    allowTypeImports: true,
    message: 'Import the single module; the barrel adds thousands of modules to the bundle.',
  },
];
const NATIVE_ADAPTER_BAN = {
  regex: 'platform/native',
  message: 'Only index.ts imports the native adapters.',
};
const REACT_BAN = {
  regex: '^(react|expo|@expo|@react-native)',
  message: 'This layer must run without React Native.',
};

function createImportRule(patterns) {
  return { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] };
}

function createLayerConfig(layer, layerIndex) {
  const higherLayers = ['app', 'registerApp', ...LAYERS.slice(0, layerIndex)];
  const directionBan = {
    regex: `^@/(${higherLayers.join('|')})(/|$)`,
    message: `${layer}/ must not import a higher layer.`,
  };
  const reactBans = REACT_FREE_LAYERS.includes(layer) ? [REACT_BAN] : [];
  return {
    files: [`src/${layer}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: createImportRule([
      ...SHIPPED_IMPORT_BANS,
      NATIVE_ADAPTER_BAN,
      directionBan,
      ...reactBans,
    ]),
  };
}

const HERMES_MESSAGE = 'Hermes does not implement this.';

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'src/styles/uniwind-types.d.ts']),
  expoConfig,
  {
    // dev/ and bench/ have their own package.json, from which src/ would count as external.
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      eqeqeq: ['error', 'always'],
      // tsc checks these, and the plugin parses all of node_modules to do so.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      ...createImportRule([...SHIPPED_IMPORT_BANS, NATIVE_ADAPTER_BAN]),
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: 'Buffer', message: HERMES_MESSAGE },
        { name: 'crypto', message: HERMES_MESSAGE },
        ...['__DEV__', 'process', 'window', 'document'].map((name) => ({
          name,
          message: 'Shipped code does not depend on its environment.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { property: 'throwIfAborted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Array', property: 'fromAsync' },
          { object: 'Uint8Array', property: 'fromBase64' },
          { object: 'Intl', property: 'PluralRules' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
          { object: 'Intl', property: 'ListFormat' },
          { object: 'Intl', property: 'Segmenter' },
        ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "CallExpression[callee.property.name='abort'][arguments.length>0]",
          message: "React Native's AbortController ignores the reason.",
        },
      ],
    },
  },
  { files: ['index.ts'], rules: createImportRule(SHIPPED_IMPORT_BANS) },
  ...LAYERS.map(createLayerConfig),
]);
