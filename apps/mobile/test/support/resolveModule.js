const resolveReactNativeModule = require('@react-native/jest-preset/jest/resolver');

// These packages ship a Node file beside each `.native` one, which needs the native module.
const NODE_VARIANT_PATTERN = /@nozbe[\\/]watermelondb|react-native-worklets/;

module.exports = function resolveModule(request, options) {
  if (!NODE_VARIANT_PATTERN.test(options.basedir) && !NODE_VARIANT_PATTERN.test(request)) {
    return resolveReactNativeModule(request, options);
  }
  const extensions = options.extensions?.filter((extension) => !extension.includes('native'));
  return resolveReactNativeModule(request, { ...options, extensions });
};
