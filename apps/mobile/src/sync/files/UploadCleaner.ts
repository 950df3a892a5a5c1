import type { LocalDatabase } from '../../database/openDatabase';
import type { Dependencies } from '../../ports/Dependencies';
import { queryReferencedIds } from './queryReferencedIds';
import type { UploadQueue } from './UploadQueue';

/** Submitting a form deletes its draft and queues its record in two writes, and a sweep must not fall between them. */
export const SWEEP_DELAY_MS = 10_000;

interface CleanerContext extends Pick<Dependencies, 'clock' | 'errorReporter'> {
  database: LocalDatabase;
  uploads: UploadQueue;
}

/**
 * Cancels the upload and deletes the file of an attachment that no draft or queued record names any longer. An
 * attachment that none has ever named may be in a screen's state, so it is kept until the next session.
 */
export class UploadCleaner {
  private readonly deletableIds = new Set<string>();
  private subscription?: { unsubscribe(): void };
  private cancelSweep?: () => void;
  private changeCount = 0;

  constructor(private readonly context: CleanerContext) {}

  startCleaning(): void {
    this.getUploadIds().forEach((id) => this.deletableIds.add(id));
    // Emits once on subscription.
    this.subscription = this.context.database
      .withChangesForTables(['drafts', 'outbox_entries'])
      .subscribe(() => this.handleChange());
  }

  stopCleaning(): void {
    this.subscription?.unsubscribe();
    this.cancelSweep?.();
  }

  private getUploadIds(): string[] {
    return Object.keys(this.context.uploads.statesById.getState());
  }

  private handleChange(): void {
    const { clock, errorReporter } = this.context;
    const reportError = (error: unknown): void => errorReporter.reportError(error);
    this.changeCount++;
    this.markReferencedUploads().catch(reportError);
    this.cancelSweep?.();
    this.cancelSweep = clock.startTimer(SWEEP_DELAY_MS, () => void this.deleteUnusedUploads().catch(reportError));
  }

  private async markReferencedUploads(): Promise<void> {
    const newIds = this.getUploadIds().filter((id) => !this.deletableIds.has(id));
    for (const id of await queryReferencedIds(this.context.database, newIds)) this.deletableIds.add(id);
  }

  private async deleteUnusedUploads(): Promise<void> {
    const { database, uploads } = this.context;
    const { changeCount } = this;
    const candidateIds = this.getUploadIds().filter((id) => this.deletableIds.has(id));
    const referencedIds = await queryReferencedIds(database, candidateIds);
    // A write during the queries may have moved a reference past them. It has scheduled another sweep.
    if (changeCount !== this.changeCount) return;
    await uploads.deleteAttachments(candidateIds.filter((id) => !referencedIds.includes(id)));
  }
}
