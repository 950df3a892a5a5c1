// Hermes has no Intl.Locale or Intl.PluralRules, which Lingui's plurals need.
import '@formatjs/intl-locale/polyfill-force.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/sv.js';
import { ExpoIdGenerator } from './src/adapters/ExpoIdGenerator';
import { ExpoSecureStore } from './src/adapters/ExpoSecureStore';
import { getDeviceLanguage } from './src/adapters/getDeviceLanguage';
import { NativeAppLifecycle } from './src/adapters/NativeAppLifecycle';
import { NativeDateTimePicker } from './src/adapters/NativeDateTimePicker';
import { NativeDialogs } from './src/adapters/NativeDialogs';
import { NativeLinkOpener } from './src/adapters/NativeLinkOpener';
import { NativeNetwork } from './src/adapters/NativeNetwork';
import { SqliteDatabaseDriver } from './src/adapters/SqliteDatabaseDriver';
import { SystemClock } from './src/adapters/SystemClock';
import { registerApp } from './src/registerApp';

registerApp({
  serverUrl: String(process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:3000'),
  deviceLanguage: getDeviceLanguage(),
  appLifecycle: new NativeAppLifecycle(),
  clock: new SystemClock(),
  databaseDriver: new SqliteDatabaseDriver(),
  dialogs: new NativeDialogs(),
  errorReporter: { reportError: console.error },
  idGenerator: new ExpoIdGenerator(),
  linkOpener: new NativeLinkOpener(),
  network: new NativeNetwork(),
  secureStore: new ExpoSecureStore(),
  DateTimePicker: NativeDateTimePicker,
});
