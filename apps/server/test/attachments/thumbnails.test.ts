import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createCompanyAdmin } from '../support/fixtures';
import { createRefusal, sendRequest } from '../support/requests';
import { testServer } from '../support/testServer';
import {
  createJpeg,
  createPdf,
  createTransparentWebp,
  downloadAttachment,
  uploadAttachment,
} from '../support/uploadAttachment';

/** Returns a small JPEG whose frame header declares 60,000 by 60,000 pixels. */
function createOversizedJpeg() {
  const content = createJpeg();
  const frameOffset = content.indexOf(Buffer.from([0xff, 0xc0]));
  content.writeUInt16BE(60_000, frameOffset + 5);
  content.writeUInt16BE(60_000, frameOffset + 7);
  return content;
}

test('makes an upright JPEG with a long edge of 512 pixels', async () => {
  const user = await createCompanyAdmin();
  const image = sharp({ create: { width: 2048, height: 1536, channels: 3, background: 'gray' } });
  const id = await uploadAttachment(user, { content: await image.withMetadata({ orientation: 6 }).jpeg().toBuffer() });

  const { content } = await downloadAttachment(user, `${id}/thumbnail`);

  expect(await sharp(content).metadata()).toMatchObject({ format: 'jpeg', width: 384, height: 512 });
});

test('makes transparent pixels white', async () => {
  const user = await createCompanyAdmin();
  const id = await uploadAttachment(user, { content: createTransparentWebp() });

  const { content } = await downloadAttachment(user, `${id}/thumbnail`);

  expect(new Set(await sharp(content).raw().toBuffer())).toEqual(new Set([255]));
});

test('serves a second request without the original', async () => {
  const user = await createCompanyAdmin();
  const id = await uploadAttachment(user);
  const { content } = await downloadAttachment(user, `${id}/thumbnail`);

  await testServer.fileStore.deleteFile(`${user.company_id}/${id}`);

  expect((await downloadAttachment(user, `${id}/thumbnail`)).content).toEqual(content);
});

test.each([
  ['a PDF', createPdf()],
  ['a corrupt image', createJpeg().fill(0, 4)],
  ['an image of 3.6 gigapixels', createOversizedJpeg()],
])('answers 404 for %s', async (_description, content) => {
  const user = await createCompanyAdmin();
  const id = await uploadAttachment(user, { content });

  const response = await sendRequest(user, 'GET', `/attachments/${id}/thumbnail`);

  expect(response).toMatchObject(createRefusal(404, 'thumbnail_unavailable'));
});
