import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createCompanyAdmin } from '../support/fixtures';
import { createRefusal } from '../support/requests';
import { createJpeg, createUpload, sendTusRequest } from '../support/uploadAttachment';

test('answers 415 to a chunk with another content type', async () => {
  const admin = await createCompanyAdmin();
  const id = randomUUID();
  const content = createJpeg();
  await createUpload(admin, id, content.length);
  const headers = { 'upload-offset': '0', 'content-type': 'application/octet-stream' };

  const response = await sendTusRequest(admin, 'PATCH', `/uploads/${id}`, headers, content);

  expect(response).toMatchObject(createRefusal(415, 'unsupported_media_type'));
});

test('answers 412 with the supported version to another tus version', async () => {
  const response = await sendTusRequest(await createCompanyAdmin(), 'POST', '/uploads', { 'tus-resumable': '0.2.2' });

  expect(response.status).toBe(412);
  expect(response.headers.get('tus-version')).toBe('1.0.0');
});

test('sends tus-resumable with a validation error', async () => {
  const response = await sendTusRequest(await createCompanyAdmin(), 'POST', '/uploads');

  expect(response.status).toBe(400);
  expect(response.headers.get('tus-resumable')).toBe('1.0.0');
});
