import { isDatabaseUnavailable } from '../../../database/connectionErrors';
import { HttpError } from '../../../http/HttpError';
import type { ServerContext } from '../../../ServerContext';
import { type Commit, commitRequests, getIngestResult, type IngestRequest } from './commitRequests';
import { GroupCommitQueue, type GroupLimits } from './GroupCommitQueue';
import { type CapacityLimits, IngestCapacity, RETRY_HEADERS } from './IngestCapacity';
import { PositionPublisher } from './PositionPublisher';
import type { IngestResult } from './schemas';
import { validateRecord } from './validateRecord';

// A request weighs its number of records, but at least this: it holds a socket and buffers while it waits.
const MIN_REQUEST_WEIGHT = 20;
const CAPACITY_LIMITS: CapacityLimits = { maxWeight: 150_000, maxWeightPerToken: 50_000 };
// Four commits leave most of the connection pool to the app's requests.
const GROUP_LIMITS: GroupLimits = { fullWeight: 2000, maxDelayMs: 20, maxCommitCount: 4 };

/** The path of every tracker protocol's records: validation, group commit, then the realtime event. */
export class IngestPipeline {
  private readonly capacity = new IngestCapacity(CAPACITY_LIMITS);
  private readonly queue = new GroupCommitQueue<IngestRequest, Commit>(GROUP_LIMITS, (requests) =>
    this.commitGroup(requests),
  );
  private readonly publisher: PositionPublisher;

  constructor(private readonly context: ServerContext) {
    this.publisher = new PositionPublisher(context);
  }

  /** Resolves after the commit. It is not async, because an async function would keep `inputs` in memory until then. */
  ingestRecords(token: string, inputs: unknown[]): Promise<IngestResult> {
    const nowMs = this.context.clock.getCurrentTime().getTime();
    return this.submitRequest({ token, records: inputs.map((input) => validateRecord(input, nowMs)) });
  }

  stopPipeline(): Promise<void> {
    return this.publisher.stopPublishing();
  }

  private async submitRequest(request: IngestRequest): Promise<IngestResult> {
    const weight = Math.max(request.records.length, MIN_REQUEST_WEIGHT);
    this.capacity.reserveWeight(request.token, weight);
    try {
      return getIngestResult(await this.queue.submitItem(request, weight), request);
    } finally {
      this.capacity.releaseWeight(request.token, weight);
    }
  }

  private async commitGroup(requests: IngestRequest[]): Promise<Commit> {
    try {
      const commit = await commitRequests(this.context, requests);
      this.publisher.addPositions(commit.latestPositions);
      return commit;
    } catch (error) {
      if (isDatabaseUnavailable(error)) throw error;
      // Reported once for the group, and not once for each of its requests.
      this.context.errorReporter.reportError(error, { companyId: null });
      throw new HttpError(503, 'unavailable', 'the records were not committed', RETRY_HEADERS);
    }
  }
}
