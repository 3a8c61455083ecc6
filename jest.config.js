// A zone that is not UTC exposes code that reads the process's zone instead of the phone's.
process.env.TZ = 'America/St_Johns';

module.exports = {
  preset: 'jest-expo/android',
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['<rootDir>/(src|modules|dev|scripts|bench)/**/*.test.ts?(x)'],
  testTimeout: 120_000,
};
