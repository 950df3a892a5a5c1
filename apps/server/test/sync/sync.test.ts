import { expect, test } from 'vitest';
import {
  createAsset,
  createCompanyAdmin,
  createCrew,
  createJob,
  createWorkDay,
  getDate,
  updateUser,
} from '../support/fixtures';
import { createRefusal, fetchBody, pullChanges, sendRequest } from '../support/requests';
import { server } from '../support/testServer';

async function createAssets(admin, assetCount) {
  const assets = [];
  for (let index = 0; index < assetCount; index++) assets.push(await createAsset(admin));
  return assets;
}

function renameAsset(admin, asset, name) {
  return fetchBody(admin, 'PUT', `/assets/${asset.id}`, { kind: asset.kind, name });
}

test('returns only the table that changed after the cursor', async () => {
  const { admin, operator } = await createWorkDay();
  const { cursor } = await pullChanges(operator);

  const asset = await createAsset(admin);

  expect((await pullChanges(operator, cursor)).pages[0].changes).toEqual({
    assets: { records: [asset], deleted_ids: [] },
  });
});

test('answers a pull without changes in under 200 bytes', async () => {
  const { operator } = await createWorkDay();
  const { cursor } = await pullChanges(operator);

  const { pages } = await pullChanges(operator, cursor);

  expect(JSON.stringify(pages).length).toBeLessThan(200);
});

test('returns a deletion as a deleted id', async () => {
  const { foreman, operator, job } = await createWorkDay();
  const { cursor } = await pullChanges(operator);

  await fetchBody(foreman, 'DELETE', `/jobs/${job.id}`);

  expect((await pullChanges(operator, cursor)).getDeletedIds('jobs')).toEqual([job.id]);
});

test('limits a first pull to the last 14 days and the future', async () => {
  const { foreman, operator, project } = await createWorkDay();
  for (const dayOffset of [-15, -14, 300]) {
    await createJob(foreman, { project_id: project.id, user_id: operator.id, date: getDate(dayOffset) });
  }

  const jobs = (await pullChanges(foreman)).getRecords('jobs');

  expect(jobs.map((job) => job.date).sort()).toEqual([getDate(-14), getDate(), getDate(300)]);
});

test('delivers each record of a first pull once across pages', async () => {
  const admin = await createCompanyAdmin();
  const assets = await createAssets(admin, 510);

  const { pages, getRecords } = await pullChanges(admin);

  expect(pages).toHaveLength(2);
  expect(getRecords('assets').map(({ id }) => id)).toEqual(assets.map(({ id }) => id).sort());
});

test('delivers each change once across pages', async () => {
  const admin = await createCompanyAdmin();
  const { cursor } = await pullChanges(admin);
  await createAssets(admin, 510);

  const { pages } = await pullChanges(admin, cursor);

  expect(pages.map((page) => page.changes.assets.records.length)).toEqual([500, 10]);
});

test('delivers a joined conversation whose membership changed again on a later page', async () => {
  const { admin, operator } = await createCrew();
  const { id } = await fetchBody(admin, 'POST', '/conversations', { user_ids: [operator.id] });
  await fetchBody(operator, 'DELETE', `/conversations/${id}/membership`);
  const { cursor } = await pullChanges(operator);
  await fetchBody(operator, 'POST', '/conversations', { user_ids: [admin.id] });
  await createAssets(admin, 510);
  await fetchBody(operator, 'PATCH', `/conversations/${id}/membership`, { muted: true });

  expect((await pullChanges(operator, cursor)).getRecords('conversations')).toMatchObject([{ id }]);
});

test('delivers a change made between the pages of a first pull', async () => {
  const admin = await createCompanyAdmin();
  await createAssets(admin, 510);
  const firstPage = await fetchBody(admin, 'GET', '/sync');

  const renamedAsset = await renameAsset(admin, firstPage.changes.assets.records[0], 'Renamed');

  expect((await pullChanges(admin, firstPage.cursor)).getRecords('assets')).toContainEqual(renamedAsset);
});

test('a paging reader beside eight writers misses no row', async () => {
  const admin = await createCompanyAdmin();
  const expectedNames = new Map();
  const pulledNames = new Map();
  let { cursor } = await pullChanges(admin);
  let isWriting = true;

  async function writeAssets() {
    for (const asset of await createAssets(admin, 25)) {
      expectedNames.set(asset.id, (await renameAsset(admin, asset, `Renamed ${asset.id}`)).name);
    }
  }
  async function pullAssets() {
    const pull = await pullChanges(admin, cursor);
    for (const asset of pull.getRecords('assets')) pulledNames.set(asset.id, asset.name);
    cursor = pull.cursor;
  }

  const writers = Promise.all(Array.from({ length: 8 }, writeAssets)).finally(() => (isWriting = false));
  while (isWriting) await pullAssets();
  await writers;
  await pullAssets();

  expect(pulledNames).toEqual(expectedNames);
});

test("expires the cursor when the user's role changes", async () => {
  const { admin, operator } = await createCrew();
  const { cursor } = await pullChanges(operator);

  await updateUser(admin, operator, { role: 'foreman' });

  expect(await sendRequest(operator, 'GET', `/sync?cursor=${cursor}`)).toMatchObject(
    createRefusal(410, 'cursor_expired'),
  );
});

test('expires the cursor when sync_epoch changes', async () => {
  const admin = await createCompanyAdmin();
  const { cursor } = await pullChanges(admin);

  await server.context.database.updateTable('sync_versions').set({ sync_epoch: crypto.randomUUID() }).execute();

  expect(await sendRequest(admin, 'GET', `/sync?cursor=${cursor}`)).toMatchObject(createRefusal(410, 'cursor_expired'));
});

test('refuses a malformed cursor', async () => {
  expect(await sendRequest(await createCompanyAdmin(), 'GET', '/sync?cursor=abc')).toMatchObject(
    createRefusal(400, 'invalid_request'),
  );
});

test('expires a cursor that is ahead of a restored database', async () => {
  const admin = await createCompanyAdmin();
  const { cursor } = await pullChanges(admin);

  await server.context.database
    .updateTable('sync_versions')
    .set((builder) => ({ version: builder('version', '-', 1) }))
    .where('company_id', '=', admin.company_id)
    .execute();

  expect(await sendRequest(admin, 'GET', `/sync?cursor=${cursor}`)).toMatchObject(createRefusal(410, 'cursor_expired'));
});
