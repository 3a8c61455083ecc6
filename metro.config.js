const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's default configuration, with a debug ID that links a crash report to its source map.
module.exports = getSentryExpoConfig(__dirname, {
  includeWebReplay: false,
  enableSourceContextInDevelopment: false,
});
