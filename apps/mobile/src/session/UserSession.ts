import type { ApiClient } from '../api/ApiClient';
import { DraftStore } from '../database/DraftStore';
import type { LocalDatabase } from '../database/openDatabase';
import type { Dependencies } from '../ports/Dependencies';
import { Outbox } from '../sync/Outbox';
import { SyncEngine } from '../sync/SyncEngine';

/** Everything that belongs to the signed-in user. */
export class UserSession {
  readonly sync: SyncEngine;
  readonly outbox: Outbox;
  readonly drafts: DraftStore;

  constructor(
    dependencies: Dependencies,
    readonly userId: string,
    readonly database: LocalDatabase,
    readonly api: ApiClient,
  ) {
    this.sync = new SyncEngine({ ...dependencies, api, database });
    this.outbox = new Outbox(database, dependencies.clock, () => void this.sync.runner.requestFlush());
    this.drafts = new DraftStore(database, dependencies.errorReporter);
  }

  /** Never waits for the network. */
  async startSession(): Promise<void> {
    await this.drafts.loadDrafts();
    await this.sync.startSyncing();
  }

  /** Stops starting requests at once, and resolves when those in progress have ended. */
  stopSession(): Promise<void> {
    return this.sync.stopSyncing();
  }
}
