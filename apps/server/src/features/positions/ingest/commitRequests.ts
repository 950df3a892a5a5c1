import type { Database } from '../../../database/connectDatabase';
import type { TransactionContext } from '../../../database/transactions';
import { HttpError } from '../../../http/HttpError';
import { hashSecretToken } from '../../../http/secretTokens';
import type { IngestResult } from './schemas';
import { type CompanyPosition, storePositions, type TrackerFixes } from './storePositions';
import type { ValidatedRecord } from './validateRecord';

export interface IngestRequest {
  token: string;
  records: ValidatedRecord[];
}

/** The company id is undefined for a token that is invalid or revoked. */
type CompanyIdsByToken = Map<string, string | undefined>;

export interface Commit {
  companyIdsByToken: CompanyIdsByToken;
  unknownTrackerKeys: Set<string>;
  /** The positions that became their asset's latest. */
  latestPositions: CompanyPosition[];
}

function getTrackerKey(companyId: string, trackerId: string): string {
  return `${companyId}:${trackerId}`;
}

async function queryCompanyIds(database: Database, requests: IngestRequest[]): Promise<CompanyIdsByToken> {
  const tokens = new Set(requests.map((request) => request.token));
  const credentials = [...tokens].map((token) => ({ token, hash: hashSecretToken(token) }));
  const hashes = credentials.map(({ hash }) => hash);
  const rows = await database
    .selectFrom('ingest_tokens')
    .select(['token_hash', 'company_id'])
    .where((builder) => builder('token_hash', '=', builder.fn.any(builder.val(hashes))))
    .where('revoked_at', 'is', null)
    .execute();
  const companyIdsByHash = new Map(rows.map((row) => [row.token_hash, row.company_id]));
  return new Map(credentials.map(({ token, hash }) => [token, companyIdsByHash.get(hash)]));
}

/** A tracker whose records were all rejected has no fixes, but its contact is still recorded. */
function groupFixesByTracker(requests: IngestRequest[], companyIdsByToken: CompanyIdsByToken): TrackerFixes[] {
  const trackersByKey = new Map<string, TrackerFixes>();
  for (const { token, records } of requests) {
    const companyId = companyIdsByToken.get(token);
    if (companyId === undefined) continue;
    for (const { trackerId, fix } of records) {
      if (trackerId === null) continue;
      const key = getTrackerKey(companyId, trackerId);
      const tracker = trackersByKey.get(key) ?? { company_id: companyId, tracker_id: trackerId, fixes: [] };
      trackersByKey.set(key, tracker);
      if (fix !== null) tracker.fixes.push(fix);
    }
  }
  return [...trackersByKey.values()];
}

/**
 * Stores the valid records of all `requests` in one transaction. Nothing is cached, so a revoked token or a changed
 * `tracker_id` holds in every process.
 */
export async function commitRequests(
  { database, clock }: TransactionContext,
  requests: IngestRequest[],
): Promise<Commit> {
  const companyIdsByToken = await queryCompanyIds(database, requests);
  const trackers = groupFixesByTracker(requests, companyIdsByToken);
  const result = await storePositions(database, trackers, clock.getCurrentTime());
  const unknownKeys = result.unknown_trackers.map((tracker) => getTrackerKey(tracker.company_id, tracker.tracker_id));
  return { companyIdsByToken, unknownTrackerKeys: new Set(unknownKeys), latestPositions: result.new_latest_positions };
}

/** Returns the answer to one of the requests that shared `commit`. */
export function getIngestResult(commit: Commit, { token, records }: IngestRequest): IngestResult {
  const companyId = commit.companyIdsByToken.get(token);
  if (companyId === undefined) throw new HttpError(401, 'unauthorized', 'ingest token is missing, invalid or revoked');

  const rejections: IngestResult['rejections'] = [];
  records.forEach(({ trackerId, rejectionCode }, index) => {
    if (rejectionCode !== null) {
      rejections.push({ index, code: rejectionCode });
    } else if (commit.unknownTrackerKeys.has(getTrackerKey(companyId, trackerId))) {
      rejections.push({ index, code: 'unknown_tracker' });
    }
  });
  return { accepted_count: records.length - rejections.length, rejections };
}
