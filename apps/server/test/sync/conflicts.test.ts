import { expect, test } from 'vitest';
import { createAsset, createCompanyAdmin, createWorkDay } from '../support/fixtures';
import { createRefusal, fetchBody, sendRequest } from '../support/requests';

test('answers a late retry with the correction that followed it', async () => {
  const admin = await createCompanyAdmin();
  const original = await createAsset(admin);
  const correction = await fetchBody(admin, 'PUT', `/assets/${original.id}`, { kind: 'machine', name: 'Corrected' });

  expect(await fetchBody(admin, 'PUT', `/assets/${original.id}`, original)).toEqual(correction);
});

test('lets a write without updated_at beat a version from a fast clock', async () => {
  const admin = await createCompanyAdmin();
  const asset = await createAsset(admin, { updated_at: '2099-01-01T00:00:00Z' });

  const storedAsset = await fetchBody(admin, 'PUT', `/assets/${asset.id}`, { kind: 'machine', name: 'Corrected' });

  expect(storedAsset).toMatchObject({ name: 'Corrected', updated_at: '2099-01-01T00:00:00.001Z' });
});

test('answers 410 to a PUT on a deleted id', async () => {
  const { foreman, job } = await createWorkDay();
  await fetchBody(foreman, 'DELETE', `/jobs/${job.id}`);

  expect(await sendRequest(foreman, 'PUT', `/jobs/${job.id}`, job)).toMatchObject(createRefusal(410, 'record_deleted'));
});
