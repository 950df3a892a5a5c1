import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@groundworks/domain/common/dates';
import { describe, expect, test, vi } from 'vitest';
import { deleteAbandonedFilesTask } from '../../src/features/attachments/deleteAbandonedFiles';
import { createCompanyAdmin, createCrew, startUserSession } from '../support/fixtures';
import { deviationBody, reportDeviation } from '../support/reportDeviation';
import { fetchBody } from '../support/requests';
import { clock, server, testServer } from '../support/testServer';
import { createPdf, createUpload, downloadAttachment, sendChunk, uploadAttachment } from '../support/uploadAttachment';
import { listStoredFiles } from './listStoredFiles';

async function runTaskAfterDays(dayCount: number) {
  clock.advanceTime(dayCount * DAY_MS);
  await deleteAbandonedFilesTask.run(server.context, undefined).finally(() => clock.resetTime());
}

async function uploadPhoto() {
  const user = await createCompanyAdmin();
  return { user, id: await uploadAttachment(user) };
}

function removePhotos(user, deviation) {
  return fetchBody(user, 'PUT', `/deviations/${deviation.id}`, deviationBody);
}

test('deletes the chunks of an upload that has been idle for a week', async () => {
  const user = await createCompanyAdmin();
  const id = randomUUID();
  await createUpload(user, id, 1000);
  await sendChunk(user, id, 0, createPdf(300));

  await runTaskAfterDays(8);

  expect(await listStoredFiles(user.company_id)).toEqual([]);
});

test('keeps an unclaimed attachment for a week', async () => {
  const { user, id } = await uploadPhoto();

  await runTaskAfterDays(6);

  expect(await listStoredFiles(user.company_id)).toEqual([id]);
});

test('deletes an unclaimed attachment and its thumbnail after a week', async () => {
  const { user, id } = await uploadPhoto();
  await downloadAttachment(user, `${id}/thumbnail`);

  await runTaskAfterDays(8);

  expect(await listStoredFiles(user.company_id)).toEqual([]);
});

test('deletes a photo that was removed from its record', async () => {
  const { user, id } = await uploadPhoto();
  await removePhotos(user, await reportDeviation(user, { photo_ids: [id] }));

  await runTaskAfterDays(8);

  expect(await listStoredFiles(user.company_id)).toEqual([]);
});

test('keeps a photo that another record still holds', async () => {
  const { user, id } = await uploadPhoto();
  await reportDeviation(user, { photo_ids: [id] });
  await removePhotos(user, await reportDeviation(user, { photo_ids: [id] }));

  await runTaskAfterDays(400);

  expect(await listStoredFiles(user.company_id)).toEqual([id]);
});

test('accepts a new upload of a deleted id', async () => {
  const { user, id } = await uploadPhoto();
  await runTaskAfterDays(8);

  await uploadAttachment(user, { id });

  expect(await reportDeviation(user, { photo_ids: [id] })).toMatchObject({ photo_ids: [id] });
});

describe('after a run that failed to delete a file', () => {
  async function failDeletion() {
    await runTaskAfterDays(8);
    const photo = await uploadPhoto();
    vi.spyOn(testServer.fileStore, 'deleteFile').mockRejectedValueOnce(new Error('store is unavailable'));
    await expect(runTaskAfterDays(8)).rejects.toThrow('store is unavailable');
    return photo;
  }

  test('no record can claim the attachment', async () => {
    const { user, id } = await failDeletion();

    await expect(reportDeviation(user, { photo_ids: [id] })).rejects.toThrow('attachment_not_found');
  });

  test('a new upload of the id is told to retry later', async () => {
    const { user, id } = await failDeletion();

    expect((await createUpload(user, id, 1000)).status).toBe(429);
  });

  test('the next run deletes the file', async () => {
    const { user } = await failDeletion();

    await runTaskAfterDays(9);

    expect(await listStoredFiles(user.company_id)).toEqual([]);
  });
});

test("keeps a record's photo readable when the company's abandoned one is deleted", async () => {
  const { foreman, operator } = await createCrew();
  const id = await uploadAttachment(operator);
  await reportDeviation(operator, { photo_ids: [id] });
  await uploadAttachment(operator);

  await runTaskAfterDays(8);

  expect((await downloadAttachment(foreman, id)).status).toBe(200);
});

test('keeps a photo that was removed from its record and added again', async () => {
  const { user, id } = await uploadPhoto();
  const deviation = await reportDeviation(user, { photo_ids: [id] });
  await removePhotos(user, deviation);
  await fetchBody(user, 'PUT', `/deviations/${deviation.id}`, { ...deviationBody, photo_ids: [id] });

  await runTaskAfterDays(8);

  expect(await listStoredFiles(user.company_id)).toEqual([id]);
});

test("keeps an upload with a recent chunk when the company's idle one is deleted", async () => {
  const user = await createCompanyAdmin();
  const id = randomUUID();
  await createUpload(user, id, 1000);
  await createUpload(user, randomUUID(), 1000);
  clock.advanceTime(4 * DAY_MS);
  await sendChunk(await startUserSession(user.email), id, 0, createPdf(300));

  await runTaskAfterDays(4);

  expect(await listStoredFiles(user.company_id)).toHaveLength(1);
});
