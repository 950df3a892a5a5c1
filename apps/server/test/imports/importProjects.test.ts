import { expect, test } from 'vitest';
import { createCompanyAdmin, createCrew, createProject, inviteUser } from '../support/fixtures';
import { fetchBody, pullChanges } from '../support/requests';
import { fetchImportErrors, fetchRecords, importFile } from './importRequests';

test("puts an imported project's foreman in its chat", async () => {
  const { admin, foreman } = await createCrew();

  await importFile(admin, 'projects', ['Projekt;Arbetsledare', `Norrby;${foreman.email}`]);

  const [project] = await fetchRecords(admin, 'projects');
  expect((await pullChanges(foreman)).getRecords('conversations')).toMatchObject([{ project_id: project.id }]);
});

test('keeps the pin, the status and the foreman of a project that it updates', async () => {
  const admin = await createCompanyAdmin();
  const fields = { name: 'Norrby', status: 'closed', lat: 59.19, lon: 18.15, radius_m: 80, foreman_id: admin.id };
  const { id, site_address } = await createProject(admin, fields);

  await importFile(admin, 'projects', ['Namn;Beställare;Adress', 'Norrby;Haninge kommun;']);

  expect(await fetchRecords(admin, 'projects')).toMatchObject([
    { ...fields, id, site_address, customer_name: 'Haninge kommun' },
  ]);
});

test('refuses a foreman whose name two people have', async () => {
  const admin = await createCompanyAdmin();
  await inviteUser(admin, { name: admin.name });

  expect(await fetchImportErrors(admin, 'projects', ['Namn;Arbetsledare', `Norrby;${admin.name}`])).toEqual([
    [2, 'Arbetsledare', 'ambiguous_match'],
  ]);
});

test.each([
  ['Norrby;59,19;;', 'Longitud', 'missing_value'],
  ['Norrby;6565432;18,15;', 'Latitud', 'out_of_range'],
  ['Norrby;norr;18,15;', 'Latitud', 'invalid_number'],
  ['Norrby;;;1.250', 'Radie', 'ambiguous_number'],
  ['Norrby;;;5', 'Radie', 'out_of_range'],
])('refuses the row %s in column %s as %s', async (line, column, reason) => {
  const lines = ['Namn;Latitud;Longitud;Radie', line];

  expect(await fetchImportErrors(await createCompanyAdmin(), 'projects', lines)).toEqual([[2, column, reason]]);
});

test('refuses a name of over 200 characters', async () => {
  expect(await fetchImportErrors(await createCompanyAdmin(), 'projects', ['Namn', 'N'.repeat(201)])).toEqual([
    [2, 'Namn', 'too_long'],
  ]);
});

test('imports 5,000 rows', async () => {
  const admin = await createCompanyAdmin();
  const lines = Array.from({ length: 5000 }, (_, index) => `Projekt ${index};${admin.name}`);

  expect(await importFile(admin, 'projects', ['Namn;Arbetsledare', ...lines])).toMatchObject({ created_count: 5000 });
});

test('refuses a name that two stored projects have', async () => {
  const admin = await createCompanyAdmin();
  await createProject(admin, { name: 'Norrby' });
  await createProject(admin, { name: 'Norrby' });

  expect(await fetchImportErrors(admin, 'projects', ['Namn', 'Norrby'])).toEqual([[2, 'Namn', 'ambiguous_match']]);
});

test('keeps an imported value when an earlier PUT arrives again', async () => {
  const admin = await createCompanyAdmin();
  const project = await createProject(admin, { name: 'Norrby' });
  await importFile(admin, 'projects', ['Namn;Kund', 'Norrby;Haninge kommun']);

  const storedProject = await fetchBody(admin, 'PUT', `/projects/${project.id}`, project);

  expect(storedProject.customer_name).toBe('Haninge kommun');
});
