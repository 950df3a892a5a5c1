import type { Language } from '@groundworks/domain/common/fields';
import { createContext, use } from 'react';
import type { AppLifecycle } from './AppLifecycle';
import type { Camera } from './Camera';
import type { Clipboard } from './Clipboard';
import type { Clock } from './Clock';
import type { DatabaseDriver } from './DatabaseDriver';
import type { DateTimePicker } from './DateTimePicker';
import type { Dialogs } from './Dialogs';
import type { ErrorReporter } from './ErrorReporter';
import type { FilePicker } from './FilePicker';
import type { FileSharer } from './FileSharer';
import type { FileStorage } from './FileStorage';
import type { FileTransfer } from './FileTransfer';
import type { IdGenerator } from './IdGenerator';
import type { ImageConverter } from './ImageConverter';
import type { LinkOpener } from './LinkOpener';
import type { LocationProvider } from './LocationProvider';
import type { MapView } from './MapView';
import type { Network } from './Network';
import type { PdfView } from './PdfView';
import type { PushReceiver } from './PushReceiver';
import type { SecureStore } from './SecureStore';
import type { SplashScreen } from './SplashScreen';

/** What an entry point passes to `registerApp`. */
export interface Dependencies {
  serverUrl: string;
  /** The language until a user has signed in. */
  deviceLanguage: Language;
  appLifecycle: AppLifecycle;
  camera: Camera;
  clipboard: Clipboard;
  clock: Clock;
  databaseDriver: DatabaseDriver;
  dialogs: Dialogs;
  errorReporter: ErrorReporter;
  filePicker: FilePicker;
  fileSharer: FileSharer;
  fileStorage: FileStorage;
  fileTransfer: FileTransfer;
  idGenerator: IdGenerator;
  imageConverter: ImageConverter;
  linkOpener: LinkOpener;
  locationProvider: LocationProvider;
  network: Network;
  pushReceiver: PushReceiver;
  secureStore: SecureStore;
  splashScreen: SplashScreen;
  DateTimePicker: DateTimePicker;
  PdfView: PdfView;
  MapView: MapView;
}

export const DependenciesContext = createContext<Dependencies | null>(null);

export function useDependencies(): Dependencies {
  const dependencies = use(DependenciesContext);
  if (!dependencies) throw new Error('useDependencies must be called inside DependenciesContext');
  return dependencies;
}
