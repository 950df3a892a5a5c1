import type { Attachment } from '@groundworks/domain/attachments/schemas';
import { type RawBuilder, sql } from 'kysely';

/** A subquery for the attachment that the outer row's `attachment_id` names. */
export function selectAttachmentJson(outerTable: 'messages' | 'asset_documents'): RawBuilder<Attachment | null> {
  return sql`(
    SELECT json_build_object('id', id, 'mime', mime, 'size_bytes', size_bytes, 'file_name', file_name)
    FROM attachments
    WHERE company_id = ${sql.table(outerTable)}.company_id AND id = ${sql.table(outerTable)}.attachment_id
  )`;
}
