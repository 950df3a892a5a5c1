import { expect, test } from 'vitest';
import { createAsset, createCompanyAdmin, createCrew } from '../support/fixtures';
import { createRefusal, pullChanges, sendRequest } from '../support/requests';

function putAsset(caller, asset, changes) {
  return sendRequest(caller, 'PUT', `/assets/${asset.id}`, { ...asset, ...changes });
}

test('delivers every field of an asset to an operator', async () => {
  const { admin, operator } = await createCrew();
  const templates = (await pullChanges(admin)).getRecords('checklist_templates');
  const fields = {
    kind: 'vehicle',
    name: 'Truck 2',
    reg_no: 'MLB 482',
    tracker_id: 'TRK-4471',
    checklist_id: templates.find((template) => template.asset_kind === 'vehicle').id,
    default_driver_id: operator.id,
    inspection_due_date: '2027-05-12',
  };

  await createAsset(admin, fields);

  expect((await pullChanges(operator)).getRecords('assets')).toMatchObject([fields]);
});

test('stores an empty tracker ID as null, so that many assets can have none', async () => {
  const admin = await createCompanyAdmin();
  await createAsset(admin, { tracker_id: '' });

  expect(await createAsset(admin, { tracker_id: ' ' })).toMatchObject({ tracker_id: null });
});

test("refuses another asset's tracker ID", async () => {
  const admin = await createCompanyAdmin();
  await createAsset(admin, { tracker_id: 'TRK-4471' });

  expect(await putAsset(admin, await createAsset(admin), { tracker_id: 'TRK-4471' })).toMatchObject(
    createRefusal(409, 'tracker_in_use'),
  );
});
