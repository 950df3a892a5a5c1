import type { Attachment } from '@groundworks/domain/attachments/schemas';
import { DAY_MS } from '@groundworks/domain/common/dates';
import type { Selectable } from 'kysely';
import type { DB } from '../../database/generatedTableTypes';
import type { ActorScope, Tenant, TenantScope } from '../../database/transactions';

const UNCLAIMED_RETENTION_MS = 7 * DAY_MS;

export type AttachmentRow = Selectable<DB['attachments']>;

export function getObjectKey({ companyId }: Tenant, attachmentId: string): string {
  return `${companyId}/${attachmentId}`;
}

export function getThumbnailKey({ company_id, id }: AttachmentRow): string {
  return `${company_id}/thumbnails/${id}`;
}

/** Returns when an idle upload, or an attachment that no record holds, counts as abandoned. */
export function getExpiryTimestamp(now: Date): string {
  return new Date(now.getTime() + UNCLAIMED_RETENTION_MS).toISOString();
}

export function findAttachment(scope: TenantScope, id: string): Promise<AttachmentRow | undefined> {
  return scope.transaction
    .selectFrom('attachments')
    .selectAll()
    .where('company_id', '=', scope.companyId)
    .where('id', '=', id)
    .executeTakeFirst();
}

export async function insertAttachment(scope: ActorScope, attachment: Attachment): Promise<void> {
  await scope.transaction
    .insertInto('attachments')
    .values({
      ...attachment,
      company_id: scope.companyId,
      uploader_id: scope.userId,
      object_key: getObjectKey(scope, attachment.id),
      created_at: scope.now.toISOString(),
      expires_at: getExpiryTimestamp(scope.now),
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
