import { isImageMime } from '@groundworks/domain/attachments/mimeTypes';
import type { SyncTable } from '@groundworks/domain/sync/records';
import { sql } from 'kysely';
import type { ActorScope } from '../../database/transactions';
import { HttpError } from '../../http/HttpError';
import { canReadAttachment } from './canReadAttachment';
import { findAttachment, getExpiryTimestamp } from './queries';

interface ClaimOptions {
  requiresImages?: boolean;
}

async function assertClaimable(scope: ActorScope, id: string, { requiresImages }: ClaimOptions): Promise<void> {
  const attachment = await findAttachment(scope, id);
  if (!attachment || !(await canReadAttachment(scope, attachment))) {
    throw new HttpError(404, 'attachment_not_found', `attachment ${id} does not exist`);
  }
  if (requiresImages && !isImageMime(attachment.mime)) {
    throw new HttpError(400, 'invalid_request', `attachment ${id} must be an image, received ${attachment.mime}`);
  }
}

async function updateExpiry(scope: ActorScope, attachmentIds: string[]): Promise<void> {
  if (attachmentIds.length === 0) return;
  await sql`
    UPDATE attachments SET expires_at = CASE WHEN NOT EXISTS (
      SELECT FROM attachment_claims
      WHERE company_id = attachments.company_id AND attachment_id = attachments.id AND NOT is_released
    ) THEN coalesce(expires_at, ${getExpiryTimestamp(scope.now)}) END
    WHERE company_id = ${scope.companyId} AND id = ANY(${attachmentIds})
  `.execute(scope.transaction);
}

/**
 * Replaces the set of attachments that a record holds. Call it in the write transaction that saves or deletes the
 * record. An attachment that the record held before needs no new check, because an edit made offline may still name it.
 */
export async function claimAttachments(
  scope: ActorScope,
  table: SyncTable,
  recordId: string,
  attachmentIds: string[],
  options: ClaimOptions = {},
): Promise<void> {
  const holder = { company_id: scope.companyId, table_name: table, record_id: recordId };
  const previousClaims = await scope.transaction
    .updateTable('attachment_claims')
    .set({ is_released: sql`attachment_id <> ALL(${attachmentIds})` })
    .where((builder) => builder.and(holder))
    .returning('attachment_id')
    .execute();
  const previousIds = previousClaims.map((claim) => claim.attachment_id);
  const addedIds = new Set(attachmentIds.filter((id) => !previousIds.includes(id)));

  for (const id of addedIds) {
    await assertClaimable(scope, id, options);
    await scope.transaction
      .insertInto('attachment_claims')
      .values({ ...holder, attachment_id: id })
      .execute();
  }
  await updateExpiry(scope, [...previousIds, ...addedIds]);
}
