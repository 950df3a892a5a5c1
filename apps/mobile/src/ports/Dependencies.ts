import type { Language } from '@groundworks/domain/common/fields';
import { createContext, use } from 'react';
import type { AppLifecycle } from './AppLifecycle';
import type { Clock } from './Clock';
import type { DatabaseDriver } from './DatabaseDriver';
import type { DateTimePicker } from './DateTimePicker';
import type { Dialogs } from './Dialogs';
import type { ErrorReporter } from './ErrorReporter';
import type { IdGenerator } from './IdGenerator';
import type { LinkOpener } from './LinkOpener';
import type { Network } from './Network';
import type { SecureStore } from './SecureStore';

/** What an entry point passes to `registerApp`. */
export interface Dependencies {
  serverUrl: string;
  /** The language until a user has signed in. */
  deviceLanguage: Language;
  appLifecycle: AppLifecycle;
  clock: Clock;
  databaseDriver: DatabaseDriver;
  dialogs: Dialogs;
  errorReporter: ErrorReporter;
  idGenerator: IdGenerator;
  linkOpener: LinkOpener;
  network: Network;
  secureStore: SecureStore;
  DateTimePicker: DateTimePicker;
}

export const DependenciesContext = createContext<Dependencies | null>(null);

export function useDependencies(): Dependencies {
  const dependencies = use(DependenciesContext);
  if (!dependencies) throw new Error('useDependencies must be called inside DependenciesContext');
  return dependencies;
}
