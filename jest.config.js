// These packages publish only ES modules or untranspiled source.
const TRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/dev'],
  testRegex: '__tests__/.*\\.test\\.tsx?$',
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSPILED_PACKAGES.join('|')})/)`,
  ],
  // The first test of a file also pays for React Native's lazy imports.
  testTimeout: 60_000,
};
