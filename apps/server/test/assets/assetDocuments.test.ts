import { randomUUID } from 'node:crypto';
import { MAX_ASSET_DOCUMENT_COUNT } from '@groundworks/domain/assets/schemas';
import { expect, test } from 'vitest';
import { addAssetDocument } from '../support/addAssetDocument';
import { createWorkDay } from '../support/fixtures';
import { createRefusal, fetchBody, pullChanges, sendRequest } from '../support/requests';
import { downloadAttachment, uploadAttachment } from '../support/uploadAttachment';

async function createDocumentedAsset() {
  const workDay = await createWorkDay();
  const document = await addAssetDocument(workDay.foreman, workDay.asset.id);
  const body = { asset_id: workDay.asset.id, attachment_id: document.attachment.id };
  return { ...workDay, document, body, path: `/asset-documents/${document.id}` };
}

test('syncs a document with its file name to operators', async () => {
  const { operator, asset } = await createDocumentedAsset();

  expect((await pullChanges(operator)).getRecords('asset_documents')).toMatchObject([
    { asset_id: asset.id, attachment: { file_name: 'Certificate.pdf' } },
  ]);
});

test('lets an operator download a document', async () => {
  const { operator, document } = await createDocumentedAsset();

  expect((await downloadAttachment(operator, document.attachment.id)).status).toBe(200);
});

test("ends an operator's access to a removed document", async () => {
  const { foreman, operator, document, path } = await createDocumentedAsset();

  await fetchBody(foreman, 'DELETE', path);

  expect((await downloadAttachment(operator, document.attachment.id)).status).toBe(404);
});

test('answers a repeated PUT with the stored document', async () => {
  const { foreman, document, path, body } = await createDocumentedAsset();

  expect(await fetchBody(foreman, 'PUT', path, body)).toEqual(document);
});

test('accepts a repeated DELETE', async () => {
  const { foreman, path } = await createDocumentedAsset();
  await fetchBody(foreman, 'DELETE', path);

  expect((await sendRequest(foreman, 'DELETE', path)).status).toBe(204);
});

test('refuses an attachment that the foreman cannot read', async () => {
  const { foreman, operator, asset } = await createWorkDay();
  const body = { asset_id: asset.id, attachment_id: await uploadAttachment(operator) };

  const response = await sendRequest(foreman, 'PUT', `/asset-documents/${randomUUID()}`, body);

  expect(response).toMatchObject(createRefusal(404, 'attachment_not_found'));
});

test('refuses a document beyond the limit', async () => {
  const { foreman, body } = await createDocumentedAsset();
  for (let count = 1; count < MAX_ASSET_DOCUMENT_COUNT; count++) {
    await fetchBody(foreman, 'PUT', `/asset-documents/${randomUUID()}`, body);
  }

  const response = await sendRequest(foreman, 'PUT', `/asset-documents/${randomUUID()}`, body);

  expect(response).toMatchObject(createRefusal(409, 'too_many_documents'));
});

test('does not restore a removed document when its PUT arrives again', async () => {
  const { foreman, path, body } = await createDocumentedAsset();
  await fetchBody(foreman, 'DELETE', path);

  expect(await sendRequest(foreman, 'PUT', path, body)).toMatchObject(createRefusal(410, 'record_deleted'));
});

test("keeps an asset's other documents when one is removed", async () => {
  const { foreman, asset, path } = await createDocumentedAsset();
  const otherDocument = await addAssetDocument(foreman, asset.id);

  await fetchBody(foreman, 'DELETE', path);

  expect((await pullChanges(foreman)).getRecords('asset_documents')).toEqual([otherDocument]);
});
