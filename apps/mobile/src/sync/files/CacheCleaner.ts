import type { Model } from '@nozbe/watermelondb';
import type { CollectionChangeSet } from '@nozbe/watermelondb/Collection';
import type { LocalDatabase } from '../../database/openDatabase';
import { queryRecords } from '../../database/queryRecords';
import { parseRecord } from '../../database/tables';
import type { Dependencies } from '../../ports/Dependencies';
import { getDelivery } from '../outboxRoutes';
import type { LocalFiles } from './LocalFiles';
import { queryReferencedIds } from './queryReferencedIds';

const MAX_CACHE_BYTES = 500 * 1024 * 1024;
// Listing thousands of files blocks the JavaScript thread, so an eviction frees enough to make the next one rare.
const TARGET_CACHE_BYTES = 400 * 1024 * 1024;

const ATTACHMENT_TABLES = ['asset_documents', 'checks', 'deviations', 'diary_entries', 'messages'] as const;
type AttachmentTable = (typeof ATTACHMENT_TABLES)[number];

interface CleanerContext extends Pick<Dependencies, 'appLifecycle' | 'errorReporter' | 'fileStorage'> {
  database: LocalDatabase;
  files: LocalFiles;
}

function getAttachmentIds(table: AttachmentTable, model: Model): string[] {
  const record: unknown = JSON.parse(String(model._getRaw('data')));
  if (table === 'asset_documents') return [parseRecord(table, record).attachment.id];
  return getDelivery(table, parseRecord(table, record)).attachmentIds;
}

/**
 * Deletes the phone's copies of attachments that the server has: when their record is deleted from the phone, and
 * when they exceed `MAX_CACHE_BYTES`.
 */
export class CacheCleaner {
  private readonly unsubscribeFunctions: (() => void)[] = [];

  constructor(private readonly context: CleanerContext) {}

  startCleaning(): void {
    const { appLifecycle, database, errorReporter } = this.context;
    const reportError = (error: unknown): void => errorReporter.reportError(error);
    for (const table of ATTACHMENT_TABLES) {
      const subscription = database
        .get(table)
        .changes.subscribe((changes) => void this.deleteOrphanedFiles(table, changes).catch(reportError));
      this.unsubscribeFunctions.push(() => subscription.unsubscribe());
    }
    this.unsubscribeFunctions.push(
      appLifecycle.subscribeToForeground((isInForeground) => {
        if (!isInForeground) this.evictOldestFiles().catch(reportError);
      }),
    );
  }

  stopCleaning(): void {
    this.unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }

  /** The phone may have the only copy of these. An upload's row is written before its file, so none is missed. */
  private async queryUnsentIds(attachmentIds: string[]): Promise<Set<string>> {
    const { database } = this.context;
    const uploads = await queryRecords(database, 'uploads');
    return new Set([...uploads.map(({ id }) => id), ...(await queryReferencedIds(database, attachmentIds))]);
  }

  private async deleteOrphanedFiles(table: AttachmentTable, changes: CollectionChangeSet<Model>): Promise<void> {
    const deletions = changes.filter(({ type }) => type === 'destroyed');
    const attachmentIds = deletions.flatMap(({ record }) => getAttachmentIds(table, record));
    if (attachmentIds.length === 0) return;
    const unsentIds = await this.queryUnsentIds(attachmentIds);
    for (const id of attachmentIds) if (!unsentIds.has(id)) this.context.files.deleteAttachment(id);
  }

  private async evictOldestFiles(): Promise<void> {
    const { database, files, fileStorage } = this.context;
    let totalBytes = files.getTotalSize();
    if (totalBytes <= MAX_CACHE_BYTES) return;

    const storedFiles = files.listFiles().sort((first, second) => first.modifiedAtMs - second.modifiedAtMs);
    const unsentIds = await this.queryUnsentIds(storedFiles.map((file) => file.attachmentId));
    const documentIds = new Set(
      (await queryRecords(database, 'asset_documents')).map(({ attachment }) => attachment.id),
    );
    // A machine's documents are evicted last, because they must open in the cab without coverage.
    const evictableFiles = [
      ...storedFiles.filter((file) => !documentIds.has(file.attachmentId)),
      ...storedFiles.filter((file) => documentIds.has(file.attachmentId)),
    ].filter((file) => !unsentIds.has(file.attachmentId));

    for (const { uri, sizeBytes } of evictableFiles) {
      if (totalBytes <= TARGET_CACHE_BYTES) return;
      fileStorage.deleteFile(uri);
      totalBytes -= sizeBytes;
    }
  }
}
