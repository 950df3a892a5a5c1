import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { TextInput } from 'react-native';
import { FakePushReceiver } from '../../dev/FakePushReceiver';
import { SqliteDatabaseDriver } from '../../src/adapters/SqliteDatabaseDriver';
import { createFakeFilePorts } from './createFakeFilePorts';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeClock } from './FakeClock';
import { FakeDialogs } from './FakeDialogs';
import { FakeLocationProvider } from './FakeLocationProvider';
import { FakeMapView } from './FakeMapView';
import { FakeNetwork } from './FakeNetwork';

/** Returns the app's dependencies: real SQLite files in `storageDirectory`, and a fake for each device port. */
export function createFakePorts(storageDirectory: string) {
  const secureItems = new Map<string, string>();
  const network = new FakeNetwork();

  return {
    ...createFakeFilePorts(join(storageDirectory, 'documents'), network),
    serverUrl: process.env.TEST_SERVER_URL,
    deviceLanguage: 'en',
    appLifecycle: new FakeAppLifecycle(),
    clock: new FakeClock(),
    databaseDriver: {
      createAdapter: (options) =>
        new SqliteDatabaseDriver().createAdapter({
          ...options,
          dbName: join(storageDirectory, `${options.dbName}.db`),
        }),
    },
    clipboard: { copyText: jest.fn().mockResolvedValue(undefined) },
    dialogs: new FakeDialogs(),
    errorReporter: { reportError: jest.fn(), setCompanyId: jest.fn() },
    idGenerator: { generateId: () => randomUUID() },
    linkOpener: {
      openUrl: jest.fn().mockResolvedValue(undefined),
      openSystemSettings: jest.fn().mockResolvedValue(undefined),
    },
    locationProvider: new FakeLocationProvider(),
    network,
    pushReceiver: new FakePushReceiver(randomUUID()),
    secureStore: {
      getItem: async (key) => secureItems.get(key) ?? null,
      setItem: async (key, value) => void secureItems.set(key, value),
    },
    splashScreen: { hideScreen: jest.fn() },
    MapView: FakeMapView,
    DateTimePicker: ({ onConfirm }) => <TextInput testID="date-time-picker" onChangeText={onConfirm} />,
  };
}
