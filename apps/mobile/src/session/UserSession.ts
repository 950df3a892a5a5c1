import type { ApiClient } from '../api/ApiClient';
import { DraftStore } from '../database/DraftStore';
import type { LocalDatabase } from '../database/openDatabase';
import type { Dependencies } from '../ports/Dependencies';
import { CacheCleaner } from '../sync/files/CacheCleaner';
import { LocalFiles } from '../sync/files/LocalFiles';
import { TransferClient } from '../sync/files/TransferClient';
import { UploadCleaner } from '../sync/files/UploadCleaner';
import { UploadQueue } from '../sync/files/UploadQueue';
import { Outbox } from '../sync/Outbox';
import { SyncEngine } from '../sync/SyncEngine';

/** Everything that belongs to the signed-in user. */
export class UserSession {
  readonly sync: SyncEngine;
  readonly outbox: Outbox;
  readonly drafts: DraftStore;
  readonly transfers: TransferClient;
  readonly files: LocalFiles;
  readonly uploads: UploadQueue;
  private readonly uploadCleaner: UploadCleaner;
  private readonly cacheCleaner: CacheCleaner;
  private unsubscribeFunctions: (() => void)[] = [];

  constructor(
    private readonly dependencies: Dependencies,
    readonly userId: string,
    readonly database: LocalDatabase,
    readonly api: ApiClient,
  ) {
    const requestFlush = (): void => void this.sync.runner.requestFlush();
    this.transfers = new TransferClient(dependencies, api);
    this.files = new LocalFiles(dependencies, this.transfers, userId);
    this.uploads = new UploadQueue({
      ...dependencies,
      database,
      files: this.files,
      transfers: this.transfers,
      onUploadEnd: requestFlush,
    });
    this.uploadCleaner = new UploadCleaner({ ...dependencies, database, uploads: this.uploads });
    this.cacheCleaner = new CacheCleaner({ ...dependencies, database, files: this.files });
    this.sync = new SyncEngine({ ...dependencies, api, database, uploads: this.uploads });
    this.outbox = new Outbox(database, dependencies.clock, requestFlush);
    this.drafts = new DraftStore(database, dependencies.errorReporter);
  }

  /** Removes everything that the phone stores for this user, unsent items included. */
  async eraseLocalData(): Promise<void> {
    await this.stopSession();
    this.files.deleteAllFiles();
    await this.database.write(() => this.database.unsafeResetDatabase());
  }

  /** Reads what the screens need from the phone, and makes no request. */
  async startSession(): Promise<void> {
    this.files.deleteExports();
    this.cacheCleaner.startCleaning();
    await this.drafts.loadDrafts();
    await this.uploads.loadUploads();
    await this.sync.loadStatus();
    this.uploadCleaner.startCleaning();
  }

  startNetworking(): void {
    this.startUploading();
    this.sync.startSyncing();
  }

  /** Stops starting requests at once, and resolves when those in progress have ended. */
  async stopSession(): Promise<void> {
    this.unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    this.uploadCleaner.stopCleaning();
    this.cacheCleaner.stopCleaning();
    this.transfers.stopTransfers();
    await Promise.all([this.uploads.stopUploads(), this.sync.stopSyncing()]);
  }

  private startUploading(): void {
    const { appLifecycle, network } = this.dependencies;
    const resumeUploads = (): void => this.uploads.resumeUploads();
    this.unsubscribeFunctions = [
      network.subscribeToConnectivity(resumeUploads),
      appLifecycle.subscribeToForeground(resumeUploads),
      this.sync.status.subscribe((status, previousStatus) => {
        if (status.isOnline && !previousStatus.isOnline) resumeUploads();
      }),
    ];
    resumeUploads();
  }
}
