import { readSheet } from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { downloadFile } from '../support/downloadFile';
import { createProject, createWorkDay, type TestUser } from '../support/fixtures';
import { createRefusal, sendRequest } from '../support/requests';
import { createWorkLine } from '../support/siteFixtures';

const EXPORT_PATH = '/work-lines.xlsx?from=2026-05-01&to=2026-05-31';
const date = '2026-05-12';

async function exportRows(foreman: TestUser, query = '', sheetName?: string) {
  return readSheet((await downloadFile(foreman, EXPORT_PATH + query)).content, sheetName);
}

test('exports dates as dates and amounts as numbers', async () => {
  const { operator, foreman, project, asset } = await createWorkDay();
  await createWorkLine(operator, project, {
    date,
    asset_id: asset.id,
    hours: 7.5,
    material: 'Gravel',
    quantity: 12.25,
    quantity_unit: 'm3',
  });

  const [, row] = await exportRows(foreman);

  expect(row).toEqual([
    new Date(date),
    project.name,
    project.customer_name,
    operator.name,
    asset.name,
    7.5,
    'Gravel',
    12.25,
    'm³',
  ]);
});

test.each(['=SUM(A1:A9)', '0/32', '007', '<b>&amp;'])('keeps the material %s as text', async (material) => {
  const { operator, foreman, project } = await createWorkDay();
  await createWorkLine(operator, project, { date, material });

  const [, row] = await exportRows(foreman);

  expect(row).toContain(material);
});

test("sums each person's hours over the company's projects within the period", async () => {
  const { admin, operator, foreman, project } = await createWorkDay();
  await createWorkLine(operator, project, { date, hours: 0.1 });
  await createWorkLine(operator, await createProject(admin), { date, hours: 0.2 });
  await createWorkLine(operator, project, { date: '2026-06-01' });

  expect(await exportRows(foreman, '', 'Hours by person')).toEqual([
    ['Person', 'Hours'],
    [operator.name, 0.3],
  ]);
});

test('leaves out other projects when one is named', async () => {
  const { admin, operator, foreman, project } = await createWorkDay();
  await createWorkLine(operator, project, { date });
  await createWorkLine(operator, await createProject(admin, { name: 'School yard' }), { date });

  const rows = await exportRows(foreman, `&project_id=${project.id}`);

  expect(rows.map((row) => row[1])).toEqual(['Project', project.name]);
});

test('writes Swedish headers on request', async () => {
  const { foreman } = await createWorkDay();

  const [headers] = await exportRows(foreman, '&language=sv');

  expect(headers).toContain('Mängd');
});

test('refuses an operator', async () => {
  const { operator } = await createWorkDay();

  expect(await sendRequest(operator, 'GET', EXPORT_PATH)).toMatchObject(createRefusal(403, 'forbidden'));
});

test('exports the lines between from and to, both inclusive', async () => {
  const { foreman, project } = await createWorkDay();
  for (const lineDate of ['2026-04-30', '2026-05-01', '2026-05-31']) {
    await createWorkLine(foreman, project, { date: lineDate });
  }

  const rows = await exportRows(foreman);

  expect(rows.map((row) => row[0])).toEqual(['Date', new Date('2026-05-01'), new Date('2026-05-31')]);
});
