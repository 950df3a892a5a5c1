import { HttpError } from '../../../http/HttpError';

export const RETRY_HEADERS = { 'retry-after': '2' };

export interface CapacityLimits {
  maxWeight: number;
  maxWeightPerToken: number;
}

/** Limits the records that are waiting or being committed, so that neither memory nor one token's share can grow. */
export class IngestCapacity {
  private readonly weightsByToken = new Map<string, number>();
  private totalWeight = 0;

  constructor(private readonly limits: CapacityLimits) {}

  reserveWeight(token: string, weight: number): void {
    if ((this.weightsByToken.get(token) ?? 0) + weight > this.limits.maxWeightPerToken) {
      throw new HttpError(429, 'rate_limited', 'this ingest token has too many uncommitted records', RETRY_HEADERS);
    }
    if (this.totalWeight + weight > this.limits.maxWeight) {
      throw new HttpError(503, 'unavailable', 'the server has too many uncommitted records', RETRY_HEADERS);
    }
    this.addWeight(token, weight);
  }

  releaseWeight(token: string, weight: number): void {
    this.addWeight(token, -weight);
  }

  private addWeight(token: string, weight: number): void {
    const tokenWeight = (this.weightsByToken.get(token) ?? 0) + weight;
    if (tokenWeight === 0) this.weightsByToken.delete(token);
    else this.weightsByToken.set(token, tokenWeight);
    this.totalWeight += weight;
  }
}
