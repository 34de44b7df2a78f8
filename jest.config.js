const expoPreset = require('jest-expo/jest-preset');

/** Packages that publish only ES modules or untranspiled source, by name prefix. */
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@react-native',
  '@scure',
  '@shopify/flash-list',
  'aedes/',
  'd3-',
  'expo',
  'internmap',
  'lucide-react-native',
  'mqtt/dist',
  'react-native',
  'standard-navigation',
  'uniwind',
];

/** Jest runs CommonJS, where `import()` must become `require`. */
const plugins = ['@babel/plugin-transform-dynamic-import'];
const [, expoBabelOptions] = expoPreset.transform['\\.[jt]sx?$'];
const screenTransformer = ['babel-jest', { ...expoBabelOptions, plugins }];

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/bench/node_modules', '<rootDir>/(dev/)?dist'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      transform: { '\\.m?[jt]sx?$': ['babel-jest', { plugins }] },
    },
    {
      ...sharedOptions,
      displayName: 'screens',
      preset: 'jest-expo',
      testMatch: ['**/*.test.tsx'],
      transform: { '\\.[jt]sx?$': screenTransformer, '\\.mjs$': screenTransformer },
      setupFilesAfterEnv: ['<rootDir>/tests/support/setUpScreenTests.tsx'],
      moduleNameMapper: {
        '\\.css$': '<rootDir>/tests/support/emptyModule.ts',
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          'react-native-gesture-handler/src/components/ReanimatedSwipeable',
        ...sharedOptions.moduleNameMapper,
      },
    },
  ],
};
