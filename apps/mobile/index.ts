import { BlobUtilFileTransfer } from './src/adapters/BlobUtilFileTransfer';
import { ExpoClipboard } from './src/adapters/ExpoClipboard';
import { ExpoFilePicker } from './src/adapters/ExpoFilePicker';
import { ExpoFileSharer } from './src/adapters/ExpoFileSharer';
import { ExpoFileStorage } from './src/adapters/ExpoFileStorage';
import { ExpoIdGenerator } from './src/adapters/ExpoIdGenerator';
import { ExpoImageConverter } from './src/adapters/ExpoImageConverter';
import { ExpoLocationProvider } from './src/adapters/ExpoLocationProvider';
import { ExpoPushReceiver } from './src/adapters/ExpoPushReceiver';
import { ExpoSecureStore } from './src/adapters/ExpoSecureStore';
import { ExpoSplashScreen } from './src/adapters/ExpoSplashScreen';
import { getDeviceLanguage } from './src/adapters/getDeviceLanguage';
import { MapLibreMapView } from './src/adapters/MapLibreMapView';
import { NativeAppLifecycle } from './src/adapters/NativeAppLifecycle';
import { NativeCamera } from './src/adapters/NativeCamera';
import { NativeDateTimePicker } from './src/adapters/NativeDateTimePicker';
import { NativeDialogs } from './src/adapters/NativeDialogs';
import { NativeLinkOpener } from './src/adapters/NativeLinkOpener';
import { NativeNetwork } from './src/adapters/NativeNetwork';
import { NativePdfView } from './src/adapters/NativePdfView';
import { SentryErrorReporter } from './src/adapters/SentryErrorReporter';
import { SqliteDatabaseDriver } from './src/adapters/SqliteDatabaseDriver';
import { SystemClock } from './src/adapters/SystemClock';
import { PluralRules } from './src/i18n/PluralRules';
import { registerApp } from './src/registerApp';

Object.assign(Intl, { PluralRules });

registerApp({
  serverUrl: String(process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:3000'),
  deviceLanguage: getDeviceLanguage(),
  appLifecycle: new NativeAppLifecycle(),
  camera: new NativeCamera(),
  clipboard: new ExpoClipboard(),
  clock: new SystemClock(),
  databaseDriver: new SqliteDatabaseDriver(),
  dialogs: new NativeDialogs(),
  errorReporter: new SentryErrorReporter({ dsn: String(process.env.EXPO_PUBLIC_SENTRY_DSN ?? '') }),
  filePicker: new ExpoFilePicker(),
  fileSharer: new ExpoFileSharer(),
  fileStorage: new ExpoFileStorage(),
  fileTransfer: new BlobUtilFileTransfer(),
  idGenerator: new ExpoIdGenerator(),
  imageConverter: new ExpoImageConverter(),
  linkOpener: new NativeLinkOpener(),
  locationProvider: new ExpoLocationProvider(),
  network: new NativeNetwork(),
  pushReceiver: new ExpoPushReceiver(),
  secureStore: new ExpoSecureStore(),
  splashScreen: new ExpoSplashScreen(),
  DateTimePicker: NativeDateTimePicker,
  PdfView: NativePdfView,
  MapView: MapLibreMapView,
});
