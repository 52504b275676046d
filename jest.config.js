const { transform } = require('jest-expo/jest-preset');

// Local times in tests must not depend on the machine.
process.env.TZ = 'UTC';

const ES_MODULE_PACKAGES = ['d3-', 'internmap', 'p-timeout', 'expo'];
const REACT_NATIVE_PACKAGES = [
  'react-native',
  '@react-native',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
];

const sharedOptions = {
  roots: ['<rootDir>/app', '<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  transform: { ...transform, '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!${[...ES_MODULE_PACKAGES, ...REACT_NATIVE_PACKAGES].join('|')})`,
  ],
};

module.exports = {
  // On a cold cache, the first screen test of a run also transforms the whole app.
  testTimeout: 180_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/test/integration/', '/src/platform/'],
    },
    {
      ...sharedOptions,
      displayName: 'screens',
      preset: 'jest-expo',
      resolver: '<rootDir>/test/jestResolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setUpScreenTests.ts'],
      testMatch: ['**/*.test.tsx', '**/src/platform/**/*.test.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'integration',
      testMatch: ['**/test/integration/**/*.test.ts'],
    },
  ],
};
