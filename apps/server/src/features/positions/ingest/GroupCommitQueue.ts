import { HttpError } from '../../../http/HttpError';

export const RETRY_HEADERS = { 'retry-after': '2' };

// A waiting request holds a socket and buffers, whatever its number of records.
const MIN_REQUEST_WEIGHT = 20;

export interface QueueLimits {
  /** The time for which a group collects requests before it may commit. */
  groupDelayMs: number;
  /** A group of this many requests skips the rest of the delay, so that it commits while the next ones are parsed. */
  readyRequestCount: number;
  /** Commits in progress. */
  maxCommitCount: number;
  maxCommitCountPerToken: number;
  /** Records that are waiting or being committed. */
  maxWeight: number;
  maxWeightPerToken: number;
}

interface QueuedRequest<Item, Result> {
  records: Item[];
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

/** Commits the concurrent requests of each token together, and refuses requests beyond its limits. */
export class GroupCommitQueue<Item, Result> {
  private readonly waitingRequestsByToken = new Map<string, QueuedRequest<Item, Result>[]>();
  // A Set iterates in insertion order, so the token that has waited longest goes first.
  private readonly readyTokens = new Set<string>();
  private readonly weightsByToken = new Map<string, number>();
  private readonly committingTokens: string[] = [];
  private totalWeight = 0;

  constructor(
    private readonly limits: QueueLimits,
    private readonly commitRecords: (token: string, records: Item[]) => Promise<Result>,
  ) {}

  /** Resolves with the result of the commit that held `records`. That commit starts after this call. */
  async submitRecords(token: string, records: Item[]): Promise<Result> {
    const weight = Math.max(records.length, MIN_REQUEST_WEIGHT);
    this.assertCapacity(token, weight);
    this.addWeight(token, weight);
    try {
      return await new Promise((resolve, reject) => this.enqueueRequest(token, { records, resolve, reject }));
    } finally {
      this.addWeight(token, -weight);
    }
  }

  private assertCapacity(token: string, weight: number): void {
    if ((this.weightsByToken.get(token) ?? 0) + weight > this.limits.maxWeightPerToken) {
      throw new HttpError(429, 'rate_limited', 'this ingest token has too many uncommitted records', RETRY_HEADERS);
    }
    if (this.totalWeight + weight > this.limits.maxWeight) {
      throw new HttpError(503, 'unavailable', 'the server has too many uncommitted records', RETRY_HEADERS);
    }
  }

  private addWeight(token: string, weight: number): void {
    const tokenWeight = (this.weightsByToken.get(token) ?? 0) + weight;
    if (tokenWeight === 0) this.weightsByToken.delete(token);
    else this.weightsByToken.set(token, tokenWeight);
    this.totalWeight += weight;
  }

  private enqueueRequest(token: string, request: QueuedRequest<Item, Result>): void {
    const group = this.waitingRequestsByToken.get(token) ?? [];
    this.waitingRequestsByToken.set(token, group);
    group.push(request);
    if (group.length === 1) setTimeout(() => this.markGroupReady(token, group), this.limits.groupDelayMs);
    if (group.length === this.limits.readyRequestCount) this.markGroupReady(token, group);
  }

  private markGroupReady(token: string, group: QueuedRequest<Item, Result>[]): void {
    const hasCommitStarted = this.waitingRequestsByToken.get(token) !== group;
    if (hasCommitStarted) return;
    this.readyTokens.add(token);
    this.startCommits();
  }

  private startCommits(): void {
    for (const token of this.readyTokens) {
      if (this.committingTokens.length >= this.limits.maxCommitCount) return;
      const commitCount = this.committingTokens.filter((committingToken) => committingToken === token).length;
      if (commitCount < this.limits.maxCommitCountPerToken) void this.commitGroup(token);
    }
  }

  private async commitGroup(token: string): Promise<void> {
    const requests = this.waitingRequestsByToken.get(token) ?? [];
    this.waitingRequestsByToken.delete(token);
    this.readyTokens.delete(token);
    this.committingTokens.push(token);
    try {
      const records = requests.flatMap((request) => request.records);
      const result = await this.commitRecords(token, records);
      for (const request of requests) request.resolve(result);
    } catch (error) {
      for (const request of requests) request.reject(error);
    }
    this.committingTokens.splice(this.committingTokens.indexOf(token), 1);
    this.startCommits();
  }
}
