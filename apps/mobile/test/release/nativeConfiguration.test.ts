import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { dependencies } from '../../package.json';

const APP_DIRECTORY = join(__dirname, '../..');
const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

async function introspectRelease(serverUrl: string) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: APP_DIRECTORY,
      env: {
        PATH: process.env.PATH,
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        EAS_BUILD_PROFILE: 'production',
        EXPO_PUBLIC_SERVER_URL: serverUrl,
      },
    },
  );
  const config = JSON.parse(stdout);
  const { ios, android } = config._internal.modResults;
  return { config, infoPlist: ios.infoPlist, entitlements: ios.entitlements, manifest: android.manifest.manifest };
}

/** Gradle merges these into the app's manifest, which introspection doesn't do. */
function readLibraryPermissions() {
  return Object.keys(dependencies)
    .map((name) => join(APP_DIRECTORY, '../../node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path))
    .flatMap((path) => [...readFileSync(path, 'utf8').matchAll(/<uses-permission\s+android:name="([^"]+)"/g)])
    .map(([, name]) => name);
}

let release;
beforeAll(async () => {
  release = await introspectRelease('https://api.example.com');
});

test.each(['', 'http://api.example.com'])('a release build refuses the server URL %j', async (serverUrl) => {
  await expect(introspectRelease(serverUrl)).rejects.toMatchObject({
    stderr: expect.stringContaining('EXPO_PUBLIC_SERVER_URL must be an https URL'),
  });
});

test('iOS asks only for the camera, photos and location while in use', () => {
  const keys = Object.keys(release.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  // expo-dev-launcher adds the local network key, and a build phase that removes it from release builds.
  expect(keys.sort()).toEqual([...USAGE_DESCRIPTION_KEYS, 'NSLocalNetworkUsageDescription'].sort());
});

test.each(USAGE_DESCRIPTION_KEYS)('%s has its own text in both languages', (key) => {
  const { en, sv } = release.config.locales;

  expect(release.infoPlist[key]).toBe(en.ios[key]);
  expect(sv.ios[key]).toMatch(/^Groundworks .*[åäö]/);
});

test('iOS uses production pushes, and no background mode', () => {
  expect(release.entitlements).toEqual({ 'aps-environment': 'production' });
  expect(release.infoPlist.UIBackgroundModes).toBeUndefined();
});

test('neither platform allows unencrypted traffic', () => {
  expect(release.infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
  expect(release.manifest.application[0].$['android:usesCleartextTraffic']).not.toBe('true');
});

test("Android has only the permissions that the app uses, its libraries' included", () => {
  const declarations = release.manifest['uses-permission'].map((element) => element.$);
  const permissions = new Set([...readLibraryPermissions(), ...declarations.map((entry) => entry['android:name'])]);
  for (const entry of declarations) if (entry['tools:node'] === 'remove') permissions.delete(entry['android:name']);

  expect([...permissions].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test("Android doesn't back up the local database", () => {
  expect(release.manifest.application[0].$['android:allowBackup']).toBe('false');
});

test("FCM draws a closed app's notifications with the app's icon", () => {
  expect(release.manifest.application[0]['meta-data']).toContainEqual({
    $: {
      'android:name': 'com.google.firebase.messaging.default_notification_icon',
      'android:resource': '@drawable/notification_icon',
    },
  });
});

test('every image that the configuration names exists', () => {
  const paths = JSON.stringify(release.config).match(/\.\/assets\/[\w-]+\.png/g);

  expect(paths.filter((path) => !existsSync(join(APP_DIRECTORY, path)))).toEqual([]);
});
