import type { Position } from '@groundworks/domain/positions/schemas';
import { sql } from 'kysely';
import type { Database } from '../../../database/connectDatabase';
import { runUnsyncedTransaction, type TransactionContext } from '../../../database/transactions';
import { HttpError } from '../../../http/HttpError';
import { hashSecretToken } from '../../../http/secretTokens';
import type { IngestResult } from './schemas';
import { type PositionRow, storePositions } from './storePositions';
import type { ValidatedRecord } from './validateRecord';

interface Sender {
  companyId: string;
  assetIdsByTrackerId: Map<string | null, string>;
}

export interface Commit extends Sender {
  latestPositions: Position[];
}

/** Runs for every commit and is never cached, so a revoked token or a changed `tracker_id` holds in every process. */
async function resolveSender(database: Database, token: string, trackerIds: string[]): Promise<Sender> {
  const { rows } = await sql<{ company_id: string; asset_entries: [string, string][] | null }>`
    SELECT company_id, (
      SELECT json_agg(ARRAY[tracker_id, id::text]) FROM assets
      WHERE company_id = ingest_tokens.company_id AND tracker_id = ANY(${trackerIds}) AND is_active
    ) AS asset_entries
    FROM ingest_tokens WHERE token_hash = ${hashSecretToken(token)} AND revoked_at IS NULL
  `.execute(database);
  const [row] = rows;
  if (!row) throw new HttpError(401, 'unauthorized', 'ingest token is missing, invalid or revoked');
  return { companyId: row.company_id, assetIdsByTrackerId: new Map(row.asset_entries) };
}

/** Stores the valid records of known trackers in one transaction. */
export async function commitRecords(
  context: TransactionContext,
  token: string,
  records: ValidatedRecord[],
): Promise<Commit> {
  const trackerIds = [...new Set(records.map((record) => record.trackerId))].filter((id) => id !== null);
  const sender = await resolveSender(context.database, token, trackerIds);

  const rows: PositionRow[] = [];
  for (const { trackerId, fix } of records) {
    const asset_id = sender.assetIdsByTrackerId.get(trackerId);
    if (fix && asset_id !== undefined) rows.push({ asset_id, ...fix });
  }

  const latestPositions = await runUnsyncedTransaction(context, sender, (scope) =>
    storePositions(scope, rows, trackerIds),
  );
  return { ...sender, latestPositions };
}

/** Returns the answer to one of the requests that shared `commit`. */
export function getIngestResult(commit: Commit, records: ValidatedRecord[]): IngestResult {
  const rejections: IngestResult['rejections'] = [];
  records.forEach(({ trackerId, rejectionCode }, index) => {
    if (rejectionCode) rejections.push({ index, code: rejectionCode });
    else if (!commit.assetIdsByTrackerId.has(trackerId)) rejections.push({ index, code: 'unknown_tracker' });
  });
  return { accepted_count: records.length - rejections.length, rejections };
}
