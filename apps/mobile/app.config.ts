import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Groundworks',
  slug: 'groundworks',
  scheme: 'groundworks',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.groundworks.fleet', supportsTablet: true },
  android: { package: 'app.groundworks.fleet', allowBackup: false },
  plugins: ['expo-router', 'expo-localization', ['expo-build-properties', { ios: { enableSceneSupport: true } }]],
};

export default config;
