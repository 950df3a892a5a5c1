import { canEditSiteRecord } from '@groundworks/domain/diary/canEditSiteRecord';
import type { Actor } from '../../database/transactions';
import { HttpError } from '../../http/HttpError';

export function assertCanEdit({ userId, role }: Actor, ownerId: string): void {
  if (!canEditSiteRecord({ id: userId, role }, ownerId)) {
    throw new HttpError(403, 'forbidden', `only user ${ownerId} or a foreman may write this record`);
  }
}
