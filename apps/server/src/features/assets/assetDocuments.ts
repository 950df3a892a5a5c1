import {
  type AssetDocument,
  type AssetDocumentInput,
  MAX_ASSET_DOCUMENT_COUNT,
} from '@groundworks/domain/assets/schemas';
import { assertNotDeleted, isDeleted } from '../../database/tombstones';
import type { ActorScope } from '../../database/transactions';
import { HttpError, NotFoundError } from '../../http/HttpError';
import { claimAttachments } from '../attachments/claimAttachments';
import { selectAssetDocuments } from './queries';

/** The limit bounds what a phone downloads ahead for today's machine. */
async function assertBelowDocumentLimit(scope: ActorScope, assetId: string): Promise<void> {
  const documents = await selectAssetDocuments(scope).where('asset_id', '=', assetId).execute();
  if (documents.length >= MAX_ASSET_DOCUMENT_COUNT) {
    const message = `asset ${assetId} must have at most ${MAX_ASSET_DOCUMENT_COUNT} documents`;
    throw new HttpError(409, 'too_many_documents', message);
  }
}

/** A document is written once. A repeated request gets the stored document. */
export async function addAssetDocument(
  scope: ActorScope,
  id: string,
  input: AssetDocumentInput,
): Promise<AssetDocument> {
  const documentQuery = selectAssetDocuments(scope).where('id', '=', id);
  const storedDocument = await documentQuery.executeTakeFirst();
  if (storedDocument) return storedDocument;
  await assertNotDeleted(scope, 'asset_documents', id);
  await assertBelowDocumentLimit(scope, input.asset_id);

  await claimAttachments(scope, 'asset_documents', id, [input.attachment_id]);
  await scope.transaction
    .insertInto('asset_documents')
    .values({ ...input, id, company_id: scope.companyId, created_at: scope.now.toISOString() })
    .execute();
  return documentQuery.executeTakeFirstOrThrow();
}

export async function deleteAssetDocument(scope: ActorScope, id: string): Promise<void> {
  if (await isDeleted(scope, 'asset_documents', id)) return;
  await scope.transaction
    .deleteFrom('asset_documents')
    .where('company_id', '=', scope.companyId)
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(() => new NotFoundError('asset document', id));
  await claimAttachments(scope, 'asset_documents', id, []);
}
