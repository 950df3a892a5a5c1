import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createAsset, createCompanyAdmin, createCrew, createUser } from '../support/fixtures';
import { deviationBody, reportDeviation } from '../support/reportDeviation';
import { createRefusal, sendRequest } from '../support/requests';
import { testServer } from '../support/testServer';
import { createPdf, downloadAttachment, uploadAttachment } from '../support/uploadAttachment';

/** Only the reporter and the foremen read a deviation that names no asset. */
async function createPrivatePhoto() {
  const crew = await createCrew();
  const photoId = await uploadAttachment(crew.operator);
  const deviation = await reportDeviation(crew.operator, { photo_ids: [photoId] });
  return { ...crew, colleague: await createUser(crew.admin), photoId, deviation };
}

function saveDeviation(user, photoIds: string[], id = randomUUID()) {
  return sendRequest(user, 'PUT', `/deviations/${id}`, { ...deviationBody, photo_ids: photoIds });
}

test('hides an attachment that no record holds from an admin', async () => {
  const { admin, operator } = await createCrew();

  expect((await downloadAttachment(admin, await uploadAttachment(operator))).status).toBe(404);
});

test.each(['', '/thumbnail'])('serves /attachments/:id%s to exactly the readers of the record', async (suffix) => {
  const { operator, foreman, colleague, photoId } = await createPrivatePhoto();
  const callers = [operator, foreman, colleague, await createCompanyAdmin(), { accessToken: '' }];

  const responses = await Promise.all(callers.map((caller) => downloadAttachment(caller, photoId + suffix)));

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 404, 404, 401]);
});

test('serves an attachment to the readers of any record that holds it', async () => {
  const { admin, foreman, colleague, photoId } = await createPrivatePhoto();

  await reportDeviation(foreman, { photo_ids: [photoId], asset_id: (await createAsset(admin)).id });

  expect((await downloadAttachment(colleague, photoId)).status).toBe(200);
});

test('ends access when the record no longer holds the attachment', async () => {
  const { operator, foreman, photoId, deviation } = await createPrivatePhoto();

  await saveDeviation(operator, [], deviation.id);

  expect((await downloadAttachment(foreman, photoId)).status).toBe(404);
});

test("refuses a record that claims an attachment which its author can't read", async () => {
  const { colleague, photoId } = await createPrivatePhoto();

  expect(await saveDeviation(colleague, [photoId])).toMatchObject(createRefusal(404, 'attachment_not_found'));
});

test("refuses a record that claims another company's attachment", async () => {
  const { photoId } = await createPrivatePhoto();

  const response = await saveDeviation(await createCompanyAdmin(), [photoId]);

  expect(response).toMatchObject(createRefusal(404, 'attachment_not_found'));
});

test('names the missing attachment, so that the app can upload it again', async () => {
  const { operator, photoId } = await createPrivatePhoto();
  const missingId = randomUUID();

  const { body } = await saveDeviation(operator, [photoId, missingId]);

  expect(body.error.message).toBe(`attachment ${missingId} does not exist`);
});

test('lets a record claim again what it held before, after its author has lost access', async () => {
  const { operator, foreman, photoId, deviation } = await createPrivatePhoto();
  const secondDeviation = await reportDeviation(foreman, { photo_ids: [photoId] });
  await saveDeviation(operator, [], deviation.id);
  await saveDeviation(foreman, [], secondDeviation.id);

  expect((await saveDeviation(foreman, [photoId], secondDeviation.id)).body.photo_ids).toEqual([photoId]);
});

test.each([createPdf(), Buffer.from('AC1032')])('refuses document %# as a photo', async (content) => {
  const user = await createCompanyAdmin();

  const response = await saveDeviation(user, [await uploadAttachment(user, { content })]);

  expect(response).toMatchObject(createRefusal(400, 'invalid_request'));
});

test.each(['', '/thumbnail'])('answers 404 on /attachments/:id%s when a restore left no file', async (suffix) => {
  const { operator, photoId } = await createPrivatePhoto();
  await testServer.fileStore.deleteDirectory(operator.company_id);

  expect((await downloadAttachment(operator, photoId + suffix)).status).toBe(404);
});
