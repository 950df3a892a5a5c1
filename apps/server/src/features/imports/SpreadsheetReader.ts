import type { Cell } from '@groundworks/domain/imports/cellSchemas';
import { Piscina } from 'piscina';
import * as v from 'valibot';
import { HttpError } from '../../http/HttpError';

/** The header must be among this many first rows that are not empty. */
export const LEADING_ROW_COUNT = 30;

const MAX_INFLATED_MEGABYTES = 50;
const MAX_HEAP_MEGABYTES = 192;
const READ_TIMEOUT_MS = 25_000;
const MAX_THREAD_COUNT = 2;
const THREAD_IDLE_TIMEOUT_MS = 60_000;

export interface SheetRow {
  rowNumber: number;
  cells: Cell[];
}

export interface Sheet {
  /** Null for a CSV file. */
  name: string | null;
  /** Without the empty rows. */
  rows: SheetRow[];
  /** The CSV rows whose quotation marks do not pair up. */
  malformedRowNumbers: number[];
}

export interface SpreadsheetTask {
  bytes: Uint8Array;
  leadingRowCount: number;
  maxInflatedBytes: number;
}

export type SpreadsheetTaskResult =
  { sheets: Sheet[] } | { failure: 'too_large' } | { failure: 'unreadable'; message: string };

const ResourceLimitErrorSchema = v.union([
  v.object({ code: v.literal('ERR_WORKER_OUT_OF_MEMORY') }),
  v.object({ name: v.literal('AbortError') }),
]);

/**
 * Reads CSV and XLSX files in worker threads with limited memory and time. A small XLSX file can expand to gigabytes,
 * through compression or through one value in a distant cell.
 */
export class SpreadsheetReader {
  private readonly pool = new Piscina<SpreadsheetTask, SpreadsheetTaskResult>({
    filename: new URL('./spreadsheetWorker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: MAX_THREAD_COUNT,
    idleTimeout: THREAD_IDLE_TIMEOUT_MS,
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES },
  });

  async readSheets(bytes: Uint8Array): Promise<Sheet[]> {
    const result = await this.runTask(bytes);
    if ('sheets' in result) return result.sheets;
    if (result.failure === 'unreadable') {
      throw new HttpError(400, 'unreadable_spreadsheet', `body is not a valid XLSX file (${result.message})`);
    }
    const limits = `${MAX_INFLATED_MEGABYTES} MB inflated, ${MAX_HEAP_MEGABYTES} MB of memory and ${READ_TIMEOUT_MS} ms`;
    throw new HttpError(413, 'spreadsheet_too_large', `file must be readable within ${limits}`);
  }

  stopThreads(): Promise<void> {
    return this.pool.destroy();
  }

  private async runTask(bytes: Uint8Array): Promise<SpreadsheetTaskResult> {
    const task = { bytes, leadingRowCount: LEADING_ROW_COUNT, maxInflatedBytes: MAX_INFLATED_MEGABYTES * 1024 * 1024 };
    try {
      return await this.pool.run(task, { signal: AbortSignal.timeout(READ_TIMEOUT_MS) });
    } catch (error) {
      if (v.is(ResourceLimitErrorSchema, error)) return { failure: 'too_large' };
      throw error;
    }
  }
}
