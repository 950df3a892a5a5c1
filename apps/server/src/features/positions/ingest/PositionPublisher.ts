import { mergeLatestPositions } from '@groundworks/domain/positions/mergeLatestPositions';
import type { Position } from '@groundworks/domain/positions/schemas';
import { publishCompanyEvent } from '../../../realtime/notifications';
import type { ServerContext } from '../../../ServerContext';

const PUBLISH_INTERVAL_MS = 250;
// NOTIFY payloads must be under 8000 bytes, and a position's JSON has at most 190.
const MAX_POSITIONS_PER_EVENT = 40;

/** Publishes committed positions in batches, because a NOTIFY inside each transaction would serialize the commits. */
export class PositionPublisher {
  private positionsByCompanyId = new Map<string, Map<string, Position>>();
  private pendingPublication: Promise<void> | null = null;
  private readonly timer = setInterval(() => this.startPublication(), PUBLISH_INTERVAL_MS).unref();

  constructor(private readonly context: Pick<ServerContext, 'database' | 'logger'>) {}

  /** Keeps one position for each asset, which bounds the memory when the database is slow. */
  addPositions(companyId: string, positions: Position[]): void {
    const positionsByAssetId = this.positionsByCompanyId.get(companyId) ?? new Map<string, Position>();
    this.positionsByCompanyId.set(companyId, mergeLatestPositions(positionsByAssetId, positions));
  }

  async stopPublishing(): Promise<void> {
    clearInterval(this.timer);
    await this.pendingPublication;
    await this.publishPositions();
  }

  private startPublication(): void {
    this.pendingPublication ??= this.publishPositions().finally(() => (this.pendingPublication = null));
  }

  private async publishPositions(): Promise<void> {
    const { positionsByCompanyId } = this;
    this.positionsByCompanyId = new Map();
    try {
      for (const [companyId, positionsByAssetId] of positionsByCompanyId) {
        const remainingPositions = [...positionsByAssetId.values()];
        while (remainingPositions.length > 0) {
          const positions = remainingPositions.splice(0, MAX_POSITIONS_PER_EVENT);
          await publishCompanyEvent(this.context.database, companyId, { channel: 'positions', positions });
        }
      }
    } catch (error) {
      // The positions are stored, and an open map fetches them again.
      this.context.logger.warn({ err: error }, 'publishing positions failed');
    }
  }
}
