import { readFileSync } from 'node:fs';
import { waitFor } from '@testing-library/react-native';
import { createJpeg, uploadAttachment } from '../../../server/test/support/uploadAttachment';
import { NetworkError } from '../../src/api/errors';
import { queryRecords } from '../../src/database/queryRecords';
import { describePhoto } from '../../src/sync/files/LocalFiles';
import { SWEEP_DELAY_MS } from '../../src/sync/files/UploadCleaner';
import { startHeadlessApp } from '../support/phones';
import { pickFile, queueDeviation, restartSession, startOperatorApp } from './queueAttachments';

async function startOfflineApp() {
  const app = await startOperatorApp();
  app.phone.network.setOnline(false);
  return app;
}

/** Advances the clock until the phone holds the files of exactly these attachments. */
async function waitForFiles({ phone, session }, expectedIds: string[]) {
  const expectedPaths = expectedIds.map((id) => `files/${session.userId}/attachments/${id}.jpg`);
  await waitFor(() => {
    phone.clock.advanceTime(SWEEP_DELAY_MS);
    expect(phone.fileStorage.listPaths().sort()).toEqual(expectedPaths.sort());
  });
}

async function saveDraft({ session }, photoIds: string[]) {
  session.drafts.saveDraft('form', { photoIds });
  await waitFor(async () =>
    expect(await queryRecords(session.database, 'drafts')).toEqual([{ id: 'form', value: { photoIds } }]),
  );
}

async function deliverPhoto(app) {
  const photoId = await pickFile(app);
  await app.session.uploads.waitForUpload(photoId);
  const deviationId = await queueDeviation(app, [photoId]);
  await app.session.sync.runner.requestFlush();
  return { photoId, deviationId };
}

test('deletes a photo that was removed from a draft, and keeps the other', async () => {
  const app = await startOfflineApp();
  const [keptId, removedId] = [await pickFile(app), await pickFile(app)];
  await saveDraft(app, [keptId, removedId]);

  await saveDraft(app, [keptId]);

  await waitForFiles(app, [keptId]);
});

test('keeps a photo of a discarded draft that a queued record also names', async () => {
  const app = await startOfflineApp();
  const [sharedId, draftOnlyId] = [await pickFile(app), await pickFile(app)];
  await saveDraft(app, [sharedId, draftOnlyId]);
  await queueDeviation(app, [sharedId]);

  app.session.drafts.deleteDraft('form');

  await waitForFiles(app, [sharedId]);
});

test('deletes the photos of a discarded record', async () => {
  const app = await startOfflineApp();
  const deviationId = await queueDeviation(app, [await pickFile(app)]);
  await app.session.sync.runner.requestFlush();

  await app.session.outbox.discardEntry(deviationId);

  await waitForFiles(app, []);
});

test('after a restart, keeps drafted and delivered photos and deletes one that nothing ever named', async () => {
  const app = await startOperatorApp();
  const { photoId: deliveredId } = await deliverPhoto(app);
  const draftedId = await pickFile(app);
  await saveDraft(app, [draftedId]);
  await pickFile(app);

  await restartSession(app);

  await waitForFiles(app, [deliveredId, draftedId]);
});

test('deletes a photo that an edit removed from a delivered record', async () => {
  const app = await startOperatorApp();
  const { deviationId } = await deliverPhoto(app);

  await app.session.outbox.updateRecord('deviations', deviationId, (deviation) => ({ ...deviation, photo_ids: [] }));
  await app.session.sync.runner.requestFlush();

  expect(app.phone.fileStorage.listPaths()).toEqual([]);
});

test("erases one user's files and keeps a colleague's on the same phone", async () => {
  const app = await startOperatorApp();
  const keptId = await pickFile(app);
  await app.sessionManager.signOut();
  const foremanApp = { ...app, ...(await startHeadlessApp(app.foreman, app.phone)) };
  await pickFile(foremanApp);
  await foremanApp.session.files.fetchThumbnail(await uploadAttachment(app.foreman));

  await foremanApp.session.eraseLocalData();

  expect(app.phone.fileStorage.listPaths()).toEqual([`files/${app.operator.id}/attachments/${keptId}.jpg`]);
});

test('has a file that was opened once, offline and after a restart', async () => {
  const app = await startOperatorApp();
  const content = createJpeg();
  const photo = describePhoto(await uploadAttachment(app.operator, { content }));
  await app.session.files.fetchOriginal(photo);
  app.phone.network.setOnline(false);

  await restartSession(app);

  expect(readFileSync(await app.session.files.fetchOriginal(photo))).toEqual(content);
});

test.each([
  ["a captive portal's page", {}],
  ['a truncated file', { 'content-disposition': 'attachment', 'content-length': '1000' }],
])("doesn't keep %s as a download", async (_description, headers) => {
  const { phone, session, operator } = await startOperatorApp();
  const photo = describePhoto(await uploadAttachment(operator));
  phone.network.interceptRequests(/^GET \/attachments/, async () => new Response('<html>', { headers }));

  await expect(session.files.fetchOriginal(photo)).rejects.toThrow(NetworkError);

  expect(phone.fileStorage.listPaths()).toEqual([]);
});
