import { randomUUID } from 'node:crypto';
import type { TestUser } from './fixtures';
import { fetchBody } from './requests';
import { createPdf, uploadAttachment } from './uploadAttachment';

export async function addAssetDocument(foreman: TestUser, assetId: string, content = createPdf()) {
  const attachment_id = await uploadAttachment(foreman, { content, fileName: 'Certificate.pdf' });
  return fetchBody(foreman, 'PUT', `/asset-documents/${randomUUID()}`, { asset_id: assetId, attachment_id });
}
