import { isDatabaseUnavailable } from '../../../database/connectionErrors';
import { HttpError } from '../../../http/HttpError';
import type { ServerContext } from '../../../ServerContext';
import { type Commit, commitRecords, getIngestResult } from './commitRecords';
import { GroupCommitQueue, type QueueLimits, RETRY_HEADERS } from './GroupCommitQueue';
import { PositionPublisher } from './PositionPublisher';
import type { IngestResult } from './schemas';
import { type ValidatedRecord, validateRecord } from './validateRecord';

const QUEUE_LIMITS: QueueLimits = {
  groupDelayMs: 5,
  readyRequestCount: 64,
  // Leaves most of the connection pool to the app's requests.
  maxCommitCount: 4,
  // Leaves one commit to the other tokens.
  maxCommitCountPerToken: 3,
  maxWeight: 150_000,
  maxWeightPerToken: 50_000,
};

/** The path of every tracker protocol's records: validation, group commit, then the realtime event. */
export class IngestPipeline {
  private readonly queue = new GroupCommitQueue<ValidatedRecord, Commit>(QUEUE_LIMITS, (token, records) =>
    this.commitGroup(token, records),
  );
  private readonly publisher: PositionPublisher;

  constructor(private readonly context: ServerContext) {
    this.publisher = new PositionPublisher(context);
  }

  /** Resolves after the commit. */
  ingestRecords(token: string, inputs: unknown[]): Promise<IngestResult> {
    const nowMs = this.context.clock.getCurrentTime().getTime();
    const records = inputs.map((input) => validateRecord(input, nowMs));
    return this.queue.submitRecords(token, records).then((commit) => getIngestResult(commit, records));
  }

  stopPipeline(): Promise<void> {
    return this.publisher.stopPublishing();
  }

  private async commitGroup(token: string, records: ValidatedRecord[]): Promise<Commit> {
    try {
      const commit = await commitRecords(this.context, token, records);
      this.publisher.addPositions(commit.companyId, commit.latestPositions);
      return commit;
    } catch (error) {
      if (error instanceof HttpError || isDatabaseUnavailable(error)) throw error;
      // Reported once for the group, and not once for each of its requests.
      this.context.errorReporter.reportError(error, { companyId: null });
      throw new HttpError(503, 'unavailable', 'the records were not committed', RETRY_HEADERS);
    }
  }
}
