import { expect, test } from 'vitest';
import { createAsset, createCompanyAdmin, createWorkDay } from '../support/fixtures';
import { fetchBody, pullChanges, sendRequest } from '../support/requests';

function postStatus(user, assetId, out_of_service) {
  return sendRequest(user, 'POST', `/assets/${assetId}/status`, { out_of_service });
}

test("syncs a foreman's out_of_service to operators, with updated_at unchanged", async () => {
  const { foreman, operator, asset } = await createWorkDay();
  const { cursor } = await pullChanges(operator);

  await postStatus(foreman, asset.id, true);

  expect((await pullChanges(operator, cursor)).getRecords('assets')).toEqual([{ ...asset, out_of_service: true }]);
});

test('clears out_of_service', async () => {
  const { foreman, asset } = await createWorkDay();
  await postStatus(foreman, asset.id, true);

  expect((await postStatus(foreman, asset.id, false)).body.out_of_service).toBe(false);
});

test('keeps out_of_service through a PUT that leaves it out', async () => {
  const admin = await createCompanyAdmin();
  const { id } = await createAsset(admin, { out_of_service: true });

  const asset = await fetchBody(admin, 'PUT', `/assets/${id}`, { kind: 'machine', name: 'Renamed' });

  expect(asset).toMatchObject({ name: 'Renamed', out_of_service: true });
});

test('sets out_of_service through a PUT that names it', async () => {
  const admin = await createCompanyAdmin();
  const asset = await createAsset(admin);

  const storedAsset = await fetchBody(admin, 'PUT', `/assets/${asset.id}`, { ...asset, out_of_service: true });

  expect(storedAsset.out_of_service).toBe(true);
});
