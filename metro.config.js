const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's default configuration, with a debug ID that links a crash report to its source map.
const config = getSentryExpoConfig(__dirname, {
  includeWebReplay: false,
  enableSourceContextInDevelopment: false,
});

// Babel converts the ES modules, as it does under Jest. Expo's own conversion adds a getter function
// for each export, which enlarges the bytecode. Tree shaking needs that conversion, and stays off
// because it is reported to crash Reanimated in release builds.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
