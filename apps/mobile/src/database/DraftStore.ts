import { createStore } from 'zustand/vanilla';
import type { ErrorReporter } from '../ports/ErrorReporter';
import type { LocalDatabase } from './openDatabase';
import { queryRecords } from './queryRecords';
import { createDeletion, createUpsert, type RecordChange, writeChanges } from './writeChanges';

/** Unsubmitted input by key. It is held in memory, so a form reads it synchronously, and stored on every change. */
export class DraftStore {
  readonly valuesByKey = createStore<ReadonlyMap<string, unknown>>(() => new Map());

  constructor(
    private readonly database: LocalDatabase,
    private readonly errorReporter: ErrorReporter,
  ) {}

  async loadDrafts(): Promise<void> {
    const drafts = await queryRecords(this.database, 'drafts');
    this.valuesByKey.setState(new Map(drafts.map(({ id, value }) => [id, value])), true);
  }

  getDraft(key: string): unknown {
    return this.valuesByKey.getState().get(key);
  }

  saveDraft(key: string, value: unknown): void {
    this.valuesByKey.setState(new Map(this.valuesByKey.getState()).set(key, value), true);
    this.storeChange(createUpsert('drafts', { id: key, value }));
  }

  deleteDraft(key: string): void {
    const values = new Map(this.valuesByKey.getState());
    if (!values.delete(key)) return;
    this.valuesByKey.setState(values, true);
    this.storeChange(createDeletion('drafts', key));
  }

  private storeChange(change: RecordChange): void {
    writeChanges(this.database, () => [change]).catch((error: unknown) => this.errorReporter.reportError(error));
  }
}
