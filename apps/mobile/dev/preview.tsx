// The entry point of the browser preview. It is for looking at screens, and proves nothing about a phone.
import '@expo/metro-runtime';
import { router } from 'expo-router';
import { NativeAppLifecycle } from '../src/adapters/NativeAppLifecycle';
import { SystemClock } from '../src/adapters/SystemClock';
import { activateLanguage } from '../src/i18n/activateLanguage';
import { registerApp } from '../src/registerApp';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import {
  browserDatabaseDriver,
  browserDialogs,
  browserLinkOpener,
  browserNetwork,
  browserSecureStore,
} from './browserPorts';

// For the screenshot script.
Object.assign(window, { preview: { router, activateLanguage } });

registerApp({
  serverUrl: localStorage.getItem('serverUrl') ?? String(process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:3000'),
  deviceLanguage: navigator.language.startsWith('sv') ? 'sv' : 'en',
  appLifecycle: new NativeAppLifecycle(),
  clock: new SystemClock(),
  databaseDriver: browserDatabaseDriver,
  dialogs: browserDialogs,
  errorReporter: { reportError: console.error },
  idGenerator: { generateId: () => crypto.randomUUID() },
  linkOpener: browserLinkOpener,
  network: browserNetwork,
  secureStore: browserSecureStore,
  DateTimePicker: BrowserDateTimePicker,
});
