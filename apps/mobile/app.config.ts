import type { ExpoConfig } from 'expo/config';

// This file runs in Node, whose types the app's project leaves out.
declare const process: { argv: string[]; env: Record<string, string | undefined> };

const APPLICATION_ID = 'app.groundworks.fleet';
const PRIMARY_COLOR = '#FFC400';

const { EAS_BUILD_PROFILE = 'development', EXPO_PUBLIC_SERVER_URL = '', SENTRY_ORG, SENTRY_PROJECT } = process.env;

// A local release build in Xcode or Gradle bundles with `expo export:embed`.
const isReleaseBuild =
  EAS_BUILD_PROFILE !== 'development' ||
  (process.argv.includes('export:embed') && process.env.NODE_ENV === 'production');

if (isReleaseBuild && !/^https:\/\/[^\s/]\S*$/.test(EXPO_PUBLIC_SERVER_URL)) {
  throw new Error(
    `EXPO_PUBLIC_SERVER_URL must be an https URL in a release build, received "${EXPO_PUBLIC_SERVER_URL}"`,
  );
}

const permissionTexts = {
  en: {
    NSCameraUsageDescription: 'Groundworks uses the camera for photos in checks, deviations, the site diary and chat.',
    NSPhotoLibraryUsageDescription: 'Groundworks attaches the photos that you choose to a report or a message.',
    // Without it, Save Image in the share sheet terminates the app.
    NSPhotoLibraryAddUsageDescription: 'Groundworks saves a photo to your library when you choose Save Image.',
    NSLocationWhenInUseUsageDescription:
      'Groundworks adds your position to a deviation that you report, and can place a site pin where you stand.',
  },
  sv: {
    NSCameraUsageDescription: 'Groundworks använder kameran för foton i tillsyn, avvikelser, dagbok och chatt.',
    NSPhotoLibraryUsageDescription: 'Groundworks bifogar de foton som du väljer till en rapport eller ett meddelande.',
    NSPhotoLibraryAddUsageDescription: 'Groundworks sparar ett foto i ditt bibliotek när du väljer Spara bild.',
    NSLocationWhenInUseUsageDescription:
      'Groundworks lägger till din position när du rapporterar en avvikelse och kan sätta en kartnål där du står.',
  },
};

// Expo's template or a library declares each of these, and the app uses none.
const blockedPermissions = [
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'READ_EXTERNAL_STORAGE',
  'RECEIVE_BOOT_COMPLETED',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

const plugins: ExpoConfig['plugins'] = [
  // The sitemap would list every route to anyone who opens groundworks://_sitemap.
  ['expo-router', { sitemap: false }],
  '@maplibre/maplibre-react-native',
  // Without scene support, an app built with Xcode 27 crashes at launch.
  ['expo-build-properties', { ios: { enableSceneSupport: true } }],
  ['expo-dev-client', { addGeneratedScheme: !isReleaseBuild }],
  ['expo-image-picker', { microphonePermission: false }],
  ['expo-localization', { supportedLocales: ['en', 'sv'] }],
  [
    'expo-location',
    { locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false, motionUsagePermission: false },
  ],
  [
    'expo-notifications',
    {
      icon: './assets/notification-icon.png',
      color: PRIMARY_COLOR,
      defaultChannel: 'messages',
      mode: isReleaseBuild ? 'production' : 'development',
    },
  ],
  ['expo-secure-store', { faceIDPermission: false }],
  [
    'expo-splash-screen',
    {
      image: './assets/splash-icon.png',
      imageWidth: 120,
      backgroundColor: '#F3F4F6',
      dark: { image: './assets/splash-icon.png', backgroundColor: '#101215' },
    },
  ],
];

// The plugin only uploads source maps and debug symbols, and fails a build that has no Sentry project.
if (SENTRY_ORG && SENTRY_PROJECT) {
  plugins.push(['@sentry/react-native/expo', { organization: SENTRY_ORG, project: SENTRY_PROJECT }]);
}

const config: ExpoConfig = {
  name: 'Groundworks',
  slug: 'groundworks',
  scheme: 'groundworks',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: permissionTexts.en }, sv: { ios: permissionTexts.sv } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...permissionTexts.en,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: !isReleaseBuild },
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: PRIMARY_COLOR,
    },
    permissions: ['android.permission.CAMERA', 'android.permission.POST_NOTIFICATIONS'],
    blockedPermissions,
  },
  plugins,
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
};

export default config;
