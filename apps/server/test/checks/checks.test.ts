import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createAsset, createCompanyAdmin, createUser, createWorkDay } from '../support/fixtures';
import { createRefusal, fetchBody, sendRequest } from '../support/requests';
import { createCheckBody, fetchChecks, submitCheck } from '../support/submitCheck';
import { downloadAttachment, uploadAttachment } from '../support/uploadAttachment';

const okResult = { item_id: 'fluids', result: 'ok' };

function putCheck(user, assetId, overrides = {}) {
  return sendRequest(user, 'PUT', `/checks/${randomUUID()}`, createCheckBody(assetId, overrides));
}

test("stores a result with the label from the asset's template", async () => {
  const { operator, asset } = await createWorkDay();

  const check = await submitCheck(operator, asset.id);

  const label = { en: 'Engine oil and coolant', sv: 'Motorolja och kylvätska' };
  expect(check.results).toEqual([{ ...okResult, label, note: '', photo_id: null }]);
});

test('keeps the label that a queued check was answered against', async () => {
  const { operator, asset } = await createWorkDay();
  const label = { en: 'Oil level', sv: 'Oljenivå' };

  const check = await submitCheck(operator, asset.id, { results: [{ ...okResult, label }] });

  expect(check.results[0].label).toEqual(label);
});

test('records the caller as the author, with no job on the asset', async () => {
  const { foreman, operator, asset } = await createWorkDay();

  const check = await submitCheck(foreman, asset.id, { user_id: operator.id });

  expect(check.user_id).toBe(foreman.id);
});

test('answers a second PUT with the check as it was first stored', async () => {
  const { operator, asset } = await createWorkDay();
  const check = await submitCheck(operator, asset.id, { results: [{ item_id: 'fluids', result: 'not_ok' }] });

  expect(await fetchBody(operator, 'PUT', `/checks/${check.id}`, createCheckBody(asset.id))).toEqual(check);
});

test("lists an operator's check for a foreman", async () => {
  const { foreman, operator, asset } = await createWorkDay();
  const check = await submitCheck(operator, asset.id);

  expect(await fetchChecks(foreman)).toEqual([check]);
});

test('hides a check from other operators', async () => {
  const { admin, operator, asset } = await createWorkDay();
  await submitCheck(operator, asset.id);

  expect(await fetchChecks(await createUser(admin))).toEqual([]);
});

test('lists the checks between from and to, both inclusive', async () => {
  const { operator, asset } = await createWorkDay();
  for (const day of [11, 12, 13, 14]) await submitCheck(operator, asset.id, { date: `2026-05-${day}` });

  const checks = await fetchChecks(operator, 'from=2026-05-12&to=2026-05-13');

  expect(checks.map((check) => check.date)).toEqual(['2026-05-13', '2026-05-12']);
});

test('filters the list by asset_id', async () => {
  const { admin, operator, asset } = await createWorkDay();
  const check = await submitCheck(operator, asset.id);
  await submitCheck(operator, (await createAsset(admin)).id);

  expect(await fetchChecks(operator, `asset_id=${asset.id}`)).toEqual([check]);
});

test.each([
  ['no results', []],
  ['an item answered twice', [okResult, okResult]],
  ['an unknown item without a label', [{ item_id: 'wings', result: 'ok' }]],
  ['an unknown answer', [{ item_id: 'fluids', result: 'maybe' }]],
])('refuses a check with %s', async (_description, results) => {
  const admin = await createCompanyAdmin();
  const asset = await createAsset(admin);

  expect(await putCheck(admin, asset.id, { results })).toMatchObject(createRefusal(400, 'invalid_request'));
});

test("lets a foreman download an item's photo", async () => {
  const { foreman, operator, asset } = await createWorkDay();
  const photo_id = await uploadAttachment(operator);

  await submitCheck(operator, asset.id, { results: [{ ...okResult, photo_id }] });

  expect((await downloadAttachment(foreman, photo_id)).status).toBe(200);
});

test('refuses a photo that the author cannot read', async () => {
  const { foreman, operator, asset } = await createWorkDay();
  const photo_id = await uploadAttachment(foreman);

  const response = await putCheck(operator, asset.id, { results: [{ ...okResult, photo_id }] });

  expect(response).toMatchObject(createRefusal(404, 'attachment_not_found'));
});

test('keeps the time at which a queued check was made', async () => {
  const { operator, asset } = await createWorkDay();
  const times = { date: '2026-05-12', submitted_at: '2026-05-12T04:50:00.000Z' };

  expect(await submitCheck(operator, asset.id, times)).toMatchObject(times);
});
