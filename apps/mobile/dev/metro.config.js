const { getDefaultConfig } = require('expo/metro-config');

// Without this file, Expo would load the phone app's configuration from the parent directory.
module.exports = getDefaultConfig(__dirname);
