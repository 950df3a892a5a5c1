import type { TransactionContext } from '../../../database/transactions';
import { HttpError } from '../../../http/HttpError';
import type { IngestResult } from './schemas';
import { type CompanyPosition, storePositions, type TrackerFixes } from './storePositions';
import type { ValidatedRecord } from './validateRecord';

export interface IngestRequest {
  token: string;
  records: ValidatedRecord[];
}

export interface Commit {
  /** The company id is null for a token that is invalid or revoked. */
  companyIdsByToken: Map<string, string | null>;
  unknownTrackerKeys: Set<string>;
  /** The positions that became their asset's latest. */
  latestPositions: CompanyPosition[];
}

function getTrackerKey(companyId: string, trackerId: string): string {
  return `${companyId}:${trackerId}`;
}

/** A tracker whose records were all rejected has no fixes, but its contact is still recorded. */
function groupFixesByTracker(requests: IngestRequest[], tokens: string[]): TrackerFixes[] {
  const trackersByKey = new Map<string, TrackerFixes>();
  for (const { token, records } of requests) {
    const tokenIndex = tokens.indexOf(token);
    for (const { trackerId, fix } of records) {
      if (trackerId === null) continue;
      const key = `${tokenIndex}:${trackerId}`;
      const tracker = trackersByKey.get(key) ?? { tokenIndex, trackerId, fixes: [] };
      trackersByKey.set(key, tracker);
      if (fix !== null) tracker.fixes.push(fix);
    }
  }
  return [...trackersByKey.values()];
}

/** Stores the valid records of all `requests` in one transaction. */
export async function commitRequests(
  { database, clock }: TransactionContext,
  requests: IngestRequest[],
): Promise<Commit> {
  const tokens = [...new Set(requests.map((request) => request.token))];
  const result = await storePositions(database, tokens, groupFixesByTracker(requests, tokens), clock.getCurrentTime());
  const unknownKeys = result.unknown_trackers.map((tracker) => getTrackerKey(tracker.company_id, tracker.tracker_id));
  return {
    companyIdsByToken: new Map(tokens.map((token, index) => [token, result.company_ids[index] ?? null])),
    unknownTrackerKeys: new Set(unknownKeys),
    latestPositions: result.new_latest_positions,
  };
}

/** Returns the answer to one of the requests that shared `commit`. */
export function getIngestResult(commit: Commit, { token, records }: IngestRequest): IngestResult {
  const companyId = commit.companyIdsByToken.get(token);
  if (!companyId) throw new HttpError(401, 'unauthorized', 'ingest token is missing, invalid or revoked');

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
