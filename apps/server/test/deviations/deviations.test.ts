import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createCompanyAdmin, createCrew, createProject, createUser, createWorkDay } from '../support/fixtures';
import { changeDeviationStatus, deviationBody, fetchDeviations, reportDeviation } from '../support/reportDeviation';
import { createRefusal, pullChanges, sendRequest } from '../support/requests';
import { clock } from '../support/testServer';
import { createPdf, downloadAttachment, uploadAttachment } from '../support/uploadAttachment';

function putDeviation(user, overrides, id = randomUUID()) {
  return sendRequest(user, 'PUT', `/deviations/${id}`, { ...deviationBody, ...overrides });
}

test('stores a new deviation as open and reported by the caller, whatever the body says', async () => {
  const { foreman, operator } = await createCrew();

  const deviation = await reportDeviation(operator, { status: 'closed', reporter_id: foreman.id });

  expect(deviation).toMatchObject({ ...deviationBody, status: 'open', reporter_id: operator.id, lat: null, lon: null });
});

test('stores a repeated request once', async () => {
  const { operator } = await createCrew();
  const deviation = await reportDeviation(operator);

  await putDeviation(operator, deviation, deviation.id);

  expect(await fetchDeviations(operator)).toEqual([deviation]);
});

test("dates a queued deviation by created_at in the company's time zone", async () => {
  const deviation = await reportDeviation(await createCompanyAdmin(), { created_at: '2024-05-12T22:30:00Z' });

  expect(deviation).toMatchObject({ created_at: '2024-05-12T22:30:00.000Z', date: '2024-05-13' });
});

test("dates a deviation by the server's clock when created_at is in the future", async () => {
  clock.setTime('2026-05-12T10:00:00Z');

  const deviation = await reportDeviation(await createCompanyAdmin(), { created_at: '2099-01-01T00:00:00Z' });

  expect(deviation.date).toBe('2026-05-12');
});

test('accepts a deviation that was queued before its project closed', async () => {
  const admin = await createCompanyAdmin();
  const project = await createProject(admin, { status: 'closed' });

  expect(await putDeviation(admin, { project_id: project.id })).toMatchObject({ status: 200 });
});

test.each([
  ['a blank text', { text: ' ' }],
  ['an unknown category', { category: 'weather' }],
  ['lat without lon', { lat: 59.2 }],
  ['11 photos', { photo_ids: Array.from({ length: 11 }, () => randomUUID()) }],
])('refuses a deviation with %s', async (_description, overrides) => {
  expect(await putDeviation(await createCompanyAdmin(), overrides)).toMatchObject(
    createRefusal(400, 'invalid_request'),
  );
});

test("refuses another company's project", async () => {
  const project = await createProject(await createCompanyAdmin());

  const response = await putDeviation(await createCompanyAdmin(), { project_id: project.id });

  expect(response).toMatchObject(createRefusal(404, 'not_found'));
});

test('answers a late retry with the edit that followed it', async () => {
  const { operator } = await createCrew();
  const deviation = await reportDeviation(operator);
  await putDeviation(operator, { text: 'Cracked windscreen' }, deviation.id);

  const { body } = await putDeviation(operator, deviation, deviation.id);

  expect(body.text).toBe('Cracked windscreen');
});

test('keeps asset_id and created_at through an edit', async () => {
  const { operator, asset } = await createWorkDay();
  const { id, created_at } = await reportDeviation(operator, { asset_id: asset.id });

  const { body } = await putDeviation(operator, { asset_id: null, created_at: '2024-01-01T00:00:00Z' }, id);

  expect(body).toMatchObject({ asset_id: asset.id, created_at });
});

test("refuses a foreman's edit of an operator's deviation", async () => {
  const { foreman, operator } = await createCrew();
  const deviation = await reportDeviation(operator);

  expect(await putDeviation(foreman, {}, deviation.id)).toMatchObject(createRefusal(403, 'forbidden'));
});

test('answers 404 to an edit of a deviation that the caller cannot read', async () => {
  const { foreman, operator } = await createCrew();
  const deviation = await reportDeviation(foreman);

  expect(await putDeviation(operator, {}, deviation.id)).toMatchObject(createRefusal(404, 'not_found'));
});

test('shows other operators only the deviations that name an asset', async () => {
  const { admin, operator, asset } = await createWorkDay();
  await reportDeviation(operator);
  const assetDeviation = await reportDeviation(operator, { asset_id: asset.id });

  expect(await fetchDeviations(await createUser(admin))).toEqual([assetDeviation]);
});

test.each(['status', 'category', 'severity', 'reporter_id', 'project_id', 'asset_id'])(
  'filters the list by %s',
  async (field) => {
    const { foreman, operator, project, asset } = await createWorkDay();
    await reportDeviation(foreman, { category: 'delay', severity: 'low' });
    const { id } = await reportDeviation(operator, { project_id: project.id, asset_id: asset.id });
    const deviation = await changeDeviationStatus(foreman, id, 'closed');

    expect(await fetchDeviations(foreman, `${field}=${deviation[field]}`)).toEqual([deviation]);
  },
);

test('lists the deviations between from and to, newest first', async () => {
  const admin = await createCompanyAdmin();
  for (const day of [11, 12, 13, 14]) await reportDeviation(admin, { created_at: `2024-05-${day}T10:00:00Z` });

  const deviations = await fetchDeviations(admin, 'from=2024-05-12&to=2024-05-13');

  expect(deviations.map((deviation) => deviation.date)).toEqual(['2024-05-13', '2024-05-12']);
});

test('includes an old deviation in a first pull only while it is not closed', async () => {
  const admin = await createCompanyAdmin();
  const openDeviation = await reportDeviation(admin, { created_at: '2024-05-12T10:00:00Z' });
  const closedDeviation = await reportDeviation(admin, { created_at: '2024-05-12T10:00:00Z' });
  await changeDeviationStatus(admin, closedDeviation.id, 'closed');

  expect((await pullChanges(admin)).getRecords('deviations')).toEqual([openDeviation]);
});

test("lets a deviation's readers download its photo", async () => {
  const { foreman, operator } = await createCrew();
  const photoId = await uploadAttachment(operator);

  await reportDeviation(operator, { photo_ids: [photoId] });

  expect((await downloadAttachment(foreman, photoId)).status).toBe(200);
});

test("ends the readers' access to a photo that an edit removes", async () => {
  const { foreman, operator } = await createCrew();
  const photoId = await uploadAttachment(operator);
  const deviation = await reportDeviation(operator, { photo_ids: [photoId] });

  await putDeviation(operator, { photo_ids: [] }, deviation.id);

  expect((await downloadAttachment(foreman, photoId)).status).toBe(404);
});

test('refuses a photo that the reporter cannot read', async () => {
  const { foreman, operator } = await createCrew();

  const response = await putDeviation(operator, { photo_ids: [await uploadAttachment(foreman)] });

  expect(response).toMatchObject(createRefusal(404, 'attachment_not_found'));
});

test('refuses a PDF as a photo', async () => {
  const admin = await createCompanyAdmin();
  const pdfId = await uploadAttachment(admin, { content: createPdf(), fileName: 'drawing.pdf' });

  expect(await putDeviation(admin, { photo_ids: [pdfId] })).toMatchObject(createRefusal(400, 'invalid_request'));
});
