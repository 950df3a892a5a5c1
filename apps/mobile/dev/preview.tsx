// The entry point of the browser preview. It is for looking at screens, and proves nothing about a phone.
import '@expo/metro-runtime';
import { router } from 'expo-router';
import { NativeAppLifecycle } from '../src/adapters/NativeAppLifecycle';
import { SystemClock } from '../src/adapters/SystemClock';
import { activateLanguage } from '../src/i18n/activateLanguage';
import { registerApp } from '../src/registerApp';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFilePorts } from './browserFilePorts';
import { BrowserMapView } from './BrowserMapView';
import {
  browserDatabaseDriver,
  browserDialogs,
  browserLinkOpener,
  browserNetwork,
  browserSecureStore,
} from './browserPorts';
import { FakePushReceiver } from './FakePushReceiver';

const pushReceiver = new FakePushReceiver(crypto.randomUUID());

// For the screenshot script.
Object.assign(window, { preview: { router, pushReceiver, activateLanguage } });

// A multiline input grows with its text on a phone.
document.head.insertAdjacentHTML('beforeend', '<style>textarea { field-sizing: content }</style>');

registerApp({
  ...browserFilePorts,
  serverUrl: localStorage.getItem('serverUrl') ?? String(process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:3000'),
  deviceLanguage: navigator.language.startsWith('sv') ? 'sv' : 'en',
  appLifecycle: new NativeAppLifecycle(),
  clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
  clock: new SystemClock(),
  databaseDriver: browserDatabaseDriver,
  dialogs: browserDialogs,
  errorReporter: { reportError: console.error, setCompanyId: () => undefined },
  idGenerator: { generateId: () => crypto.randomUUID() },
  linkOpener: browserLinkOpener,
  // On the demo company's sewer site.
  locationProvider: { getCurrentLocation: () => Promise.resolve({ lat: 59.2331, lon: 17.9946 }) },
  network: browserNetwork,
  pushReceiver,
  secureStore: browserSecureStore,
  splashScreen: { hideScreen: () => undefined },
  DateTimePicker: BrowserDateTimePicker,
  MapView: BrowserMapView,
});
