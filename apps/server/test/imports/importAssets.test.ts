import { expect, test } from 'vitest';
import { createAsset, createCompanyAdmin, createCrew, inviteUser, updateUser } from '../support/fixtures';
import { pullChanges } from '../support/requests';
import { fetchImportErrors, fetchRecords, importFile } from './importRequests';

test('creates an asset from every column', async () => {
  const { admin, operator } = await createCrew();
  const template = (await fetchRecords(admin, 'checklist_templates')).find(({ name }) => name === 'Truck');

  await importFile(admin, 'assets', [
    'Namn;Typ;Reg.nr;Tracker ID;Besiktning (ÅÅÅÅ-MM-DD);Förare;Checklista',
    'Lastbil 2;FORDON;MLB 482;004471;2027-05-12;erik operator;Truck',
  ]);

  expect(await fetchRecords(admin, 'assets')).toMatchObject([
    {
      name: 'Lastbil 2',
      kind: 'vehicle',
      reg_no: 'MLB 482',
      tracker_id: '004471',
      inspection_due_date: '2027-05-12',
      default_driver_id: operator.id,
      checklist_id: template.id,
    },
  ]);
});

test('renames the asset that has the registration, however it is spaced', async () => {
  const admin = await createCompanyAdmin();
  const { id } = await createAsset(admin, { name: 'Bil 4', reg_no: 'MLB 735' });

  await importFile(admin, 'assets', ['Namn;Regnr', 'Servicebil 4;mlb735']);

  expect(await fetchRecords(admin, 'assets')).toMatchObject([{ id, name: 'Servicebil 4' }]);
});

test('adds a registration to the asset that has the name', async () => {
  const admin = await createCompanyAdmin();
  const { id } = await createAsset(admin, { name: 'Bil 4' });

  await importFile(admin, 'assets', ['Namn;Regnr', 'Bil 4;MLB 735']);

  expect(await fetchRecords(admin, 'assets')).toMatchObject([{ id, reg_no: 'MLB 735' }]);
});

test('writes nothing the second time, also when assets share a name', async () => {
  const admin = await createCompanyAdmin();
  const lines = ['Namn;Typ;Regnr', 'Volvo;Fordon;MLB 482', 'Volvo;Fordon;MLB 19C', 'Volvo;Maskin;'];
  await importFile(admin, 'assets', lines);
  const { cursor } = await pullChanges(admin);

  expect(await importFile(admin, 'assets', lines)).toMatchObject({ unchanged_count: 3, errors: [] });
  expect((await pullChanges(admin, cursor)).getRecords('assets')).toEqual([]);
});

test('keeps the values of empty cells and missing columns', async () => {
  const admin = await createCompanyAdmin();
  const fields = {
    name: 'Bil 4',
    reg_no: 'MLB 735',
    tracker_id: 'TRK-1',
    default_driver_id: admin.id,
    out_of_service: true,
  };
  await createAsset(admin, fields);

  await importFile(admin, 'assets', ['Namn;Regnr;Tracker;Besiktning', 'Bil 4;-;;2027-05-12']);

  expect(await fetchRecords(admin, 'assets')).toMatchObject([{ ...fields, inspection_due_date: '2027-05-12' }]);
});

test('swaps the trackers of two assets', async () => {
  const admin = await createCompanyAdmin();
  await importFile(admin, 'assets', ['Namn;Typ;Tracker', 'Bil 4;Fordon;TRK-1', 'Bil 5;Fordon;TRK-2']);

  await importFile(admin, 'assets', ['Namn;Tracker', 'Bil 4;TRK-2', 'Bil 5;TRK-1']);

  expect(await fetchRecords(admin, 'assets')).toMatchObject([{ tracker_id: 'TRK-2' }, { tracker_id: 'TRK-1' }]);
});

test("refuses a stored asset's tracker", async () => {
  const admin = await createCompanyAdmin();
  await createAsset(admin, { tracker_id: 'TRK-1' });

  expect(await fetchImportErrors(admin, 'assets', ['Namn;Typ;Tracker', 'Bil 4;Fordon;TRK-1'])).toEqual([
    [2, 'Tracker', 'tracker_in_use'],
  ]);
});

test('refuses a name that two stored assets have', async () => {
  const admin = await createCompanyAdmin();
  await createAsset(admin, { name: 'Volvo' });
  await createAsset(admin, { name: 'Volvo' });

  expect(await fetchImportErrors(admin, 'assets', ['Namn;Typ', 'Volvo;Fordon'])).toEqual([
    [2, 'Namn', 'ambiguous_match'],
  ]);
});

test.each([
  ['Bil 4;;;;', 'Typ', 'missing_value'],
  ['Bil 4;Båt;;;', 'Typ', 'invalid_choice'],
  ['Bil 4;Fordon;3,56938E+14;;', 'IMEI', 'rounded_number'],
  ['Bil 4;Fordon;;06/05/2027;', 'Besiktning', 'ambiguous_date'],
  ['Bil 4;Fordon;;2027-02-30;', 'Besiktning', 'invalid_date'],
  ['Bil 4;Fordon;;;Okänd Person', 'Förare', 'no_match'],
])('refuses the row %s in column %s as %s', async (line, column, reason) => {
  const lines = ['Namn;Typ;IMEI;Besiktning;Förare', line];

  expect(await fetchImportErrors(await createCompanyAdmin(), 'assets', lines)).toEqual([[2, column, reason]]);
});

test('creates a second asset when the stored one of that name has another registration', async () => {
  const admin = await createCompanyAdmin();
  await createAsset(admin, { name: 'Volvo', reg_no: 'MLB 482' });

  const result = await importFile(admin, 'assets', ['Namn;Typ;Regnr', 'Volvo;Fordon;MLB 19C']);

  expect(result).toMatchObject({ created_count: 1, updated_count: 0 });
});

test('takes the active driver when a deactivated user has the same name', async () => {
  const { admin, operator } = await createCrew();
  await updateUser(admin, operator, { is_active: false });
  const driver = await inviteUser(admin, { name: operator.name });

  await importFile(admin, 'assets', ['Namn;Typ;Förare', `Bil 4;Fordon;${operator.name}`]);

  expect(await fetchRecords(admin, 'assets')).toMatchObject([{ default_driver_id: driver.id }]);
});

test('refuses an unknown checklist', async () => {
  const lines = ['Namn;Typ;Checklista', 'Bil 4;Fordon;Kranbil'];

  expect(await fetchImportErrors(await createCompanyAdmin(), 'assets', lines)).toEqual([[2, 'Checklista', 'no_match']]);
});
