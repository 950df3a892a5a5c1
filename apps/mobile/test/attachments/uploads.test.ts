import { randomUUID } from 'node:crypto';
import { waitFor } from '@testing-library/react-native';
import { fetchDeviations } from '../../../server/test/support/reportDeviation';
import { callControlRoute, fetchBody } from '../../../server/test/support/requests';
import { createJpeg, createPdf, downloadAttachment } from '../../../server/test/support/uploadAttachment';
import { queryRecords } from '../../src/database/queryRecords';
import { CHUNK_BYTES } from '../../src/sync/files/sendUpload';
import { STALL_TIMEOUT_MS } from '../../src/sync/files/TransferClient';
import { queueCheck } from '../support/queueCheck';
import { pickFile, queueDeviation, restartSession, startOperatorApp } from './queueAttachments';

const createPendingResponse = () => new Promise<Response>(() => undefined);

/** Advances the phone's clock through the backoff delays, and returns the photos of each stored deviation. */
async function waitForDeliveredPhotos({ phone, session, foreman }) {
  await waitFor(async () => {
    phone.clock.advanceTime(200);
    expect(await queryRecords(session.database, 'outbox_entries')).toEqual([]);
  });
  const downloadPhoto = async (id) => (await downloadAttachment(foreman, id)).content.toString('base64');
  return Promise.all(
    (await fetchDeviations(foreman)).map(({ photo_ids }) => Promise.all(photo_ids.map(downloadPhoto))),
  );
}

async function waitForRejection({ session }, expectedCode: string) {
  await waitFor(async () => {
    expect(await queryRecords(session.database, 'outbox_entries')).toMatchObject([{ rejection_code: expectedCode }]);
  });
}

describe('with the connection cut in the middle of the second photo and the app restarted', () => {
  const photos = [createJpeg(1.5 * CHUNK_BYTES), createJpeg(3.5 * CHUNK_BYTES)];

  async function interruptUploadAndRestart() {
    const app = await startOperatorApp();
    const { network } = app.phone;
    network.setOnline(false);
    const photoIds = [await pickFile(app, photos[0]), await pickFile(app, photos[1])];
    await queueDeviation(app, photoIds);
    const secondPhotoChunk = new RegExp(`^PATCH .*${photoIds[1]}`);
    network.interceptRequests(secondPhotoChunk, (forwardRequest) => forwardRequest(), 2);
    network.interceptRequests(secondPhotoChunk, createPendingResponse);
    network.setOnline(true);
    await waitFor(() => expect(network.countRequests(secondPhotoChunk)).toBe(3));

    await restartSession(app);
    return app;
  }

  test('there is one deviation, and both photos are byte-identical', async () => {
    const app = await interruptUploadAndRestart();

    expect(await waitForDeliveredPhotos(app)).toEqual([photos.map((photo) => photo.toString('base64'))]);
  });

  test('only the interrupted chunk is sent again', async () => {
    const app = await interruptUploadAndRestart();

    await waitForDeliveredPhotos(app);

    expect(app.phone.fileTransfer.attemptedBytes).toBe(photos[0].length + photos[1].length + CHUNK_BYTES);
  });
});

describe('while a 25 MB upload is in progress', () => {
  async function startLargeUpload() {
    const app = await startOperatorApp();
    app.phone.network.interceptRequests(/^PATCH \/uploads/, createPendingResponse, 1);
    await pickFile(app, createPdf(25 * 1024 * 1024), 'drawing.pdf');
    await waitFor(() => expect(app.phone.network.countRequests(/^PATCH/)).toBe(1));
    return app;
  }

  test('a later check is delivered', async () => {
    const { session, asset, foreman } = await startLargeUpload();

    const checkId = await queueCheck(session, asset);
    await session.sync.runner.requestFlush();

    expect((await fetchBody(foreman, 'GET', '/checks')).items).toMatchObject([{ id: checkId }]);
  });

  test('a later deviation with a photo is delivered', async () => {
    const app = await startLargeUpload();

    await queueDeviation(app, [await pickFile(app)]);

    await waitFor(async () => expect(await fetchDeviations(app.foreman)).toHaveLength(1));
  });
});

test.each([
  ['the offset request', /^HEAD/, 0],
  ['the creation', /^POST \/uploads/, 0],
  ['the first chunk', /^PATCH/, 0],
  ['the last chunk', /^PATCH/, 1],
])('sends no byte twice when the response to %s is lost', async (_step, pattern, answeredCount) => {
  const app = await startOperatorApp();
  const photo = createJpeg(1.5 * CHUNK_BYTES);
  app.phone.network.interceptRequests(pattern, (forwardRequest) => forwardRequest(), answeredCount);
  app.phone.network.dropNextResponse(pattern);

  await queueDeviation(app, [await pickFile(app, photo)]);

  expect(await waitForDeliveredPhotos(app)).toEqual([[photo.toString('base64')]]);
  expect(app.phone.fileTransfer.attemptedBytes).toBe(photo.length);
});

test.each([
  ['HEAD', 200],
  ['HEAD', 401],
  ['POST', 200],
  ['POST', 403],
  ['PATCH', 200],
  ['PATCH', 401],
  ['PATCH', 409],
  ['PATCH', 502],
])('delivers the photo after a proxy answers its %s with status %d', async (method, status) => {
  const app = await startOperatorApp();
  const photo = createJpeg();
  app.phone.network.interceptRequests(
    new RegExp(`^${method} /uploads`),
    async () => new Response('<html>', { status }),
    1,
  );

  await queueDeviation(app, [await pickFile(app, photo)]);

  expect(await waitForDeliveredPhotos(app)).toEqual([[photo.toString('base64')]]);
});

test('aborts a stalled chunk and sends it again', async () => {
  const app = await startOperatorApp();
  app.phone.network.interceptRequests(/^PATCH/, createPendingResponse, 1);
  await queueDeviation(app, [await pickFile(app)]);
  await waitFor(() => expect(app.phone.network.countRequests(/^PATCH/)).toBe(1));

  app.phone.clock.advanceTime(STALL_TIMEOUT_MS);

  expect(await waitForDeliveredPhotos(app)).toHaveLength(1);
});

test('uploads a photo again that the server deleted while it sat in a draft', async () => {
  const app = await startOperatorApp();
  const photo = createJpeg();
  const photoId = await pickFile(app, photo);
  app.session.drafts.saveDraft('deviation', { photo_ids: [photoId] });
  await app.session.uploads.waitForUpload(photoId);
  await restartSession(app);
  await callControlRoute('/attachment-deletions', { id: photoId });

  await queueDeviation(app, [photoId]);

  expect(await waitForDeliveredPhotos(app)).toEqual([[photo.toString('base64')]]);
});

test("uploads an edited record's photo again when a restored backup lacks it", async () => {
  const app = await startOperatorApp();
  const photo = createJpeg();
  const photoId = await pickFile(app, photo);
  const deviationId = await queueDeviation(app, [photoId]);
  await waitForDeliveredPhotos(app);
  await callControlRoute('/attachment-deletions', { id: photoId });

  await app.session.outbox.updateRecord('deviations', deviationId, (deviation) => ({ ...deviation, text: 'Edited' }));

  expect(await waitForDeliveredPhotos(app)).toEqual([[photo.toString('base64')]]);
});

test('rejects a record whose photo neither the server nor the phone has', async () => {
  const app = await startOperatorApp();

  await queueDeviation(app, [await pickFile(app), randomUUID()]);

  await waitForRejection(app, 'attachment_not_found');
});

test('rejects a record whose upload the server refuses', async () => {
  const app = await startOperatorApp();

  await queueDeviation(app, [await pickFile(app, Buffer.from('not an image'))]);

  await waitForRejection(app, 'unsupported_file_type');
});

test('tries a refused upload again when the user retries its record', async () => {
  const app = await startOperatorApp();
  app.phone.network.answerWithError(/^POST \/uploads/, 403, 'forbidden', 1);
  const deviationId = await queueDeviation(app, [await pickFile(app)]);
  await waitForRejection(app, 'forbidden');

  await app.session.outbox.retryEntry(deviationId);

  expect(await waitForDeliveredPhotos(app)).toHaveLength(1);
});
