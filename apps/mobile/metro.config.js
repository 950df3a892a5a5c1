const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's defaults, plus the debug id by which Sentry matches a bundle to its source map.
const config = getSentryExpoConfig(__dirname);

// Expo's import transform emits a getter function for every export. Babel's, which is Metro's default and the one that
// the tests run, assigns most exports and so gives 200 KB less bytecode.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
