const ES_MODULE_PACKAGES = [
  '@react-native.*',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'd3-.*',
  'immer',
  'internmap',
  'react-error-boundary',
  'react-native.*',
  'react-redux',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/__tests__'],
  testMatch: ['**/*.test.ts?(x)'],
  testEnvironment: '<rootDir>/test/timeZoneEnvironment.js',
  testTimeout: 30000,
  clearMocks: true,
  // Each screen suite loads the whole app; the limit restarts a worker before its heap fills.
  workerIdleMemoryLimit: '1GB',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: {
    '\\.mjs$': 'babel-jest',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
};
