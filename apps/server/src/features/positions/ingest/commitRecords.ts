import type { Position } from '@groundworks/domain/positions/schemas';
import { sql } from 'kysely';
import type { TransactionContext } from '../../../database/transactions';
import { HttpError } from '../../../http/HttpError';
import { hashSecretToken } from '../../../http/secretTokens';
import { createStoreCall } from './createStoreCall';
import type { IngestResult } from './schemas';
import type { ValidatedRecord } from './validateRecord';

export interface Commit {
  companyId: string;
  unknownTrackerIds: Set<string>;
  /** The positions that became their asset's latest. */
  latestPositions: Position[];
}

/**
 * Stores the valid records of known trackers in one statement. Nothing is cached, so a revoked token or a changed
 * `tracker_id` holds in every process.
 */
export async function commitRecords(
  { database, clock }: TransactionContext,
  token: string,
  records: ValidatedRecord[],
): Promise<Commit> {
  const trackerIds = [...new Set(records.map((record) => record.trackerId))].filter((id) => id !== null);
  const fixes = records.map((record) => record.fix).filter((fix) => fix !== null);

  const { rows } = await sql<{ company_id: string; unknown_tracker_ids: string[]; new_latest_positions: Position[] }>`
    WITH sender AS MATERIALIZED (
      SELECT company_id FROM ingest_tokens WHERE token_hash = ${hashSecretToken(token)} AND revoked_at IS NULL
    )
    SELECT * FROM sender, ${createStoreCall(sql.ref('company_id'), trackerIds, fixes, clock.getCurrentTime())}
  `.execute(database);

  const [row] = rows;
  if (!row) throw new HttpError(401, 'unauthorized', 'ingest token is missing, invalid or revoked');
  return {
    companyId: row.company_id,
    unknownTrackerIds: new Set(row.unknown_tracker_ids),
    latestPositions: row.new_latest_positions,
  };
}

/** Returns the answer to one of the requests that shared `commit`. */
export function getIngestResult(commit: Commit, records: ValidatedRecord[]): IngestResult {
  const rejections: IngestResult['rejections'] = [];
  records.forEach(({ trackerId, rejectionCode }, index) => {
    if (rejectionCode !== null) rejections.push({ index, code: rejectionCode });
    else if (commit.unknownTrackerIds.has(trackerId)) rejections.push({ index, code: 'unknown_tracker' });
  });
  return { accepted_count: records.length - rejections.length, rejections };
}
