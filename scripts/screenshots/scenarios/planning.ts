import type { Page } from 'playwright-core';
import { demoAssets, demoProjects } from '../../../apps/server/dev/demo/demoRecords';
import { pressButtons } from '../pressButtons';
import type { Scenario } from '../Scenario';

async function chooseFile(page: Page, lines: string[]): Promise<void> {
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  const chooser = await chooserPromise;
  await chooser.setFiles({ name: 'Maskinlista.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) });
  await page.getByRole('button', { name: 'Choose another file' }).waitFor();
}

export const scenarios: Scenario[] = [
  { name: 'plan-day', role: 'foreman', path: '/plan' },
  { name: 'plan-empty', role: 'foreman', path: '/plan', prepareScreen: (page) => pressButtons(page, 'Next week') },
  { name: 'plan-copy', role: 'foreman', path: '/plan', prepareScreen: (page) => pressButtons(page, 'Copy a day') },
  {
    name: 'plan-warnings',
    role: 'foreman',
    path: '/plan',
    prepareScreen: (page) => pressButtons(page, /^Publish and notify/),
  },
  { name: 'plan-job', role: 'foreman', path: '/plan', prepareScreen: (page) => pressButtons(page, /^Lina/) },
  {
    name: 'plan-picker',
    role: 'foreman',
    path: '/plan',
    prepareScreen: (page) => pressButtons(page, /^Lina/, /^Machine or vehicle$/),
  },
  {
    name: 'plan-repeat',
    role: 'foreman',
    path: '/jobs/new',
    async prepareScreen(page) {
      await page.getByRole('button', { name: 'Repeat until' }).click();
      await page.getByRole('button', { name: 'OK', exact: true }).click();
      await page.getByRole('checkbox', { name: 'Saturday' }).click();
    },
  },
  { name: 'schedule', role: 'operator', path: '/schedule' },
  { name: 'admin-assets', role: 'admin', path: '/administration/assets' },
  { name: 'admin-asset-form', role: 'admin', path: `/administration/assets/${demoAssets.van.id}` },
  { name: 'admin-projects', role: 'admin', path: '/administration/projects' },
  { name: 'admin-project-form', role: 'admin', path: `/administration/projects/${demoProjects.sewer.id}` },
  { name: 'import-columns', role: 'admin', path: '/administration/import' },
  {
    name: 'import-preview',
    role: 'admin',
    path: '/administration/import?kind=assets',
    prepareScreen: (page) =>
      chooseFile(page, [
        'Namn;Typ;Regnr;Besiktning;Inköpsår',
        'Lastbil 3;Fordon;MLB 19C;2030-03-31;2021',
        'Bil 4;Fordon;MLB 735;;2023',
        'Vält 3 t;Maskin;;;2019',
        'Dumper 1;Maskin;;;2024',
      ]),
  },
  {
    name: 'import-errors',
    role: 'admin',
    path: '/administration/import?kind=assets',
    prepareScreen: (page) =>
      chooseFile(page, [
        'Namn;Typ;IMEI;Besiktning',
        'Vält 3 t;Maskin;3,56938E+14;06/05/2030',
        'Släp 1;Släp;;',
        'Dumper 1;Maskin;;',
      ]),
  },
];
