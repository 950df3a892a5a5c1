import type { ApiClient } from '../api/ApiClient';
import type { LocalDatabase } from '../database/openDatabase';
import type { Dependencies } from '../ports/Dependencies';
import type { UploadQueue } from './files/UploadQueue';

export interface SyncContext extends Pick<Dependencies, 'appLifecycle' | 'clock' | 'errorReporter' | 'network'> {
  api: ApiClient;
  database: LocalDatabase;
  uploads: UploadQueue;
}
