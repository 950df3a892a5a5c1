import { mergeLatestPositions } from '@groundworks/domain/positions/mergeLatestPositions';
import type { Position } from '@groundworks/domain/positions/schemas';
import { type RealtimeNotification, sendNotifications } from '../../../realtime/notifications';
import type { ServerContext } from '../../../ServerContext';
import type { CompanyPosition } from './storePositions';

// The map draws positions once a second.
const PUBLISH_INTERVAL_MS = 1000;
// NOTIFY payloads must be under 8000 bytes, and a position's JSON has at most 190.
const MAX_POSITIONS_PER_EVENT = 40;

function createNotifications(companyId: string, positions: Position[]): RealtimeNotification[] {
  const notifications: RealtimeNotification[] = [];
  for (let index = 0; index < positions.length; index += MAX_POSITIONS_PER_EVENT) {
    const event = { channel: 'positions', positions: positions.slice(index, index + MAX_POSITIONS_PER_EVENT) } as const;
    notifications.push({ type: 'event', company_id: companyId, event });
  }
  return notifications;
}

/** Publishes committed positions in batches, because a NOTIFY inside each transaction would serialize the commits. */
export class PositionPublisher {
  private readonly positionsByCompanyId = new Map<string, Map<string, Position>>();
  private pendingPublication: Promise<void> | null = null;
  private readonly timer = setInterval(() => this.startPublication(), PUBLISH_INTERVAL_MS).unref();

  constructor(private readonly context: Pick<ServerContext, 'database' | 'logger'>) {}

  /** Keeps one position for each asset, which bounds the memory when the database is slow. */
  addPositions(positions: CompanyPosition[]): void {
    for (const { company_id, ...position } of positions) {
      const positionsByAssetId = this.positionsByCompanyId.get(company_id) ?? new Map<string, Position>();
      this.positionsByCompanyId.set(company_id, mergeLatestPositions(positionsByAssetId, [position]));
    }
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
    const notifications = [...this.positionsByCompanyId].flatMap(([companyId, positionsByAssetId]) =>
      createNotifications(companyId, [...positionsByAssetId.values()]),
    );
    this.positionsByCompanyId.clear();
    if (notifications.length === 0) return;
    try {
      await sendNotifications(this.context.database, notifications);
    } catch (error) {
      // The positions are stored, and an open map fetches them again.
      this.context.logger.warn({ err: error }, 'publishing positions failed');
    }
  }
}
