import * as v from 'valibot';
import { runUnsyncedTransaction, runWriteTransaction, type TenantScope } from '../../database/transactions';
import type { ServerContext } from '../../ServerContext';
import type { Task } from '../../tasks/Task';
import { getThumbnailKey, type AttachmentRow } from './queries';
import { deleteUpload } from './uploadQueries';

async function deleteIdleUploads(scope: TenantScope): Promise<void> {
  const uploads = await scope.transaction
    .selectFrom('uploads')
    .selectAll()
    .where('company_id', '=', scope.companyId)
    .where('expires_at', '<', scope.now.toISOString())
    .execute();
  for (const upload of uploads) await deleteUpload(scope, upload);
}

/** Runs under the company lock, so a record claims an attachment either before this or not at all. */
async function markExpiredAttachments(scope: TenantScope): Promise<AttachmentRow[]> {
  const attachments = await scope.transaction
    .updateTable('attachments')
    .set({ is_expired: true })
    .where('company_id', '=', scope.companyId)
    .where('expires_at', '<', scope.now.toISOString())
    .returningAll()
    .execute();
  const attachmentIds = attachments.map(({ id }) => id);
  await scope.transaction
    .deleteFrom('attachment_claims')
    .where('company_id', '=', scope.companyId)
    .where((builder) => builder('attachment_id', '=', builder.fn.any(builder.val(attachmentIds))))
    .execute();
  return attachments;
}

/** The row goes last. It keeps a new upload of the id from being deleted, and lets a failed run continue. */
async function deleteAttachment(context: ServerContext, attachment: AttachmentRow): Promise<void> {
  const { company_id: companyId, id } = attachment;
  await context.fileStore.deleteFile(attachment.object_key);
  await context.fileStore.deleteFile(getThumbnailKey(attachment));
  await runUnsyncedTransaction(context, { companyId }, ({ transaction }) =>
    transaction.deleteFrom('attachments').where('company_id', '=', companyId).where('id', '=', id).execute(),
  );
}

/** Loses nothing that a draft or a queued record needs: the phone keeps its copy, and uploads it again. */
export const deleteAbandonedFilesTask: Task = {
  name: 'delete_abandoned_files',
  payloadSchema: v.unknown(),
  schedule: '40 2 * * *',
  // The attempts end long before the next day's run, so two runs never overlap.
  maxAttempts: 3,
  async run(context): Promise<void> {
    const { database, clock } = context;
    const now = clock.getCurrentTime().toISOString();
    const tenants = await database
      .selectFrom('attachments')
      .select('company_id as companyId')
      .where('expires_at', '<', now)
      .union(database.selectFrom('uploads').select('company_id as companyId').where('expires_at', '<', now))
      .execute();

    for (const tenant of tenants) {
      await runWriteTransaction(context, tenant, deleteIdleUploads);
      const attachments = await runWriteTransaction(context, tenant, markExpiredAttachments);
      for (const attachment of attachments) await deleteAttachment(context, attachment);
    }
  },
};
