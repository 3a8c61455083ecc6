const { transformIgnorePatterns } = require('jest-expo/android/jest-preset');

// A zone that is not UTC exposes code that reads the process's zone instead of the phone's.
process.env.TZ = 'America/St_Johns';

module.exports = {
  preset: 'jest-expo/android',
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/dev/testing/setUpJest.js'],
  testMatch: ['<rootDir>/(src|modules|dev|scripts|bench)/**/*.test.ts?(x)'],
  testTimeout: 120_000,
  // The time picker depends on the color packages, which are ES modules.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(color|'),
  ),
};
