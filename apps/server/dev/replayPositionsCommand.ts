import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { MINUTE_MS } from '@groundworks/domain/common/dates';
import { parseISO } from 'date-fns/parseISO';
import { config as loadEnvironmentFile } from 'dotenv';
import type { IngestResult } from '../src/features/positions/ingest/schemas';
import { parseTrackFile, shiftRecords } from './replay/parseTrackFile';
import { ReplayError } from './replay/ReplayError';
import { postRecords, postRecordsToDemoCompany } from './replay/replayRecords';

const USAGE = 'usage: npm run replay-positions -- FILE [--end-time TIMESTAMP] [--tracker-id ID] [--token=INGEST_TOKEN]';
// Longer than the stop timeout, so the file's last trip has ended.
const DEFAULT_END_TIME_AGE_MS = 10 * MINUTE_MS;

function parseEndTime(endTime: string | undefined): number {
  if (endTime === undefined) return Date.now() - DEFAULT_END_TIME_AGE_MS;
  const endTimeMs = parseISO(endTime).getTime();
  if (Number.isNaN(endTimeMs)) {
    throw new ReplayError(`--end-time must be ISO 8601, such as 2026-05-12T07:41:09Z, received "${endTime}"`);
  }
  return endTimeMs;
}

function printResult({ accepted_count, rejections }: IngestResult): void {
  console.log(`Accepted ${accepted_count} of ${accepted_count + rejections.length} records.`);
  for (const code of new Set(rejections.map((rejection) => rejection.code))) {
    const recordNumbers = rejections.filter((rejection) => rejection.code === code).map(({ index }) => index + 1);
    console.error(`Rejected ${recordNumbers.length} with ${code}, starting with record ${recordNumbers[0]}.`);
  }
}

async function replayFile(): Promise<IngestResult> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'end-time': { type: 'string' }, 'tracker-id': { type: 'string' }, token: { type: 'string' } },
  });
  const [filePath] = positionals;
  if (filePath === undefined || positionals.length > 1) throw new ReplayError(USAGE);

  // npm runs a script in the repository's root, and passes the caller's directory as INIT_CWD.
  const fileRecords = parseTrackFile(await readFile(resolve(process.env.INIT_CWD ?? '', filePath)));
  const records = shiftRecords(fileRecords, parseEndTime(values['end-time'])).map((record) => ({
    ...record,
    tracker_id: values['tracker-id'] ?? record.tracker_id,
  }));

  const { token } = values;
  const serverUrl = `http://localhost:${process.env.PORT ?? 3000}`;
  return token === undefined
    ? postRecordsToDemoCompany(serverUrl, records)
    : postRecords({ serverUrl, token }, records);
}

loadEnvironmentFile({ quiet: true });
try {
  const result = await replayFile();
  printResult(result);
  if (result.accepted_count === 0) process.exitCode = 1;
} catch (error) {
  // Node's errors for a missing file or an unknown option have a code.
  if (!(error instanceof ReplayError || (error instanceof Error && 'code' in error))) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
