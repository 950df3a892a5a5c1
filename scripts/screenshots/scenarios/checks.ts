import type { Page } from 'playwright-core';
import { demoAssets, getDemoId } from '../../../apps/server/dev/demo/demoRecords';
import { pressButtons } from '../pressButtons';
import type { Scenario } from '../Scenario';

const excavatorCheckPath = `/checks/new?assetId=${demoAssets.excavator.id}`;
const hoseDeviationPath = `/deviations/${getDemoId('deviation:hose')}`;

async function failSecondItem(page: Page): Promise<void> {
  await page.getByRole('radio', { name: 'OK', exact: true }).first().click();
  await page.getByRole('radio', { name: 'Not OK' }).nth(1).click();
  await page.getByPlaceholder('What is wrong?').fill('Dropp vid bomcylindern');
}

async function submitFailedCheck(page: Page): Promise<void> {
  for (const radio of await page.getByRole('radio', { name: 'OK', exact: true }).all()) await radio.click();
  await failSecondItem(page);
  await pressButtons(page, 'Add a photo of', 'Take photo', 'Take picture', 'Use photo');
  await page.getByRole('button', { name: 'Photo 1 of 1' }).waitFor();
  await page.getByRole('button', { name: 'Submit check' }).click();
  await page.getByRole('button', { name: 'Send deviation' }).waitFor();
  await page.getByText('Will be sent when you have coverage').waitFor({ state: 'detached' });
}

export const scenarios: Scenario[] = [
  { name: 'check-form', role: 'operator', path: excavatorCheckPath, prepareScreen: failSecondItem },
  { name: 'check-out-of-service', role: 'operator', path: `/checks/new?assetId=${demoAssets.loader.id}` },
  { name: 'check-day', role: 'foreman', path: '/checks' },
  {
    name: 'check-detail',
    role: 'foreman',
    path: '/checks',
    prepareScreen: (page) => pressButtons(page, 'Hjullastare 1'),
  },
  { name: 'check-history', role: 'foreman', path: `/fleet/${demoAssets.loader.id}/checks` },
  { name: 'checklists', role: 'admin', path: '/administration/checklists' },
  {
    name: 'checklist-form',
    role: 'admin',
    path: '/administration/checklists',
    prepareScreen: (page) => pressButtons(page, 'Excavator', 'Hydraulic hoses'),
  },
  {
    name: 'deviation-form',
    role: 'operator',
    path: '/deviations/new',
    prepareScreen: (page) => pressButtons(page, 'Send deviation'),
  },
  {
    name: 'deviation-form-location',
    role: 'operator',
    path: '/deviations/new',
    prepareScreen: (page) => page.getByText('Your location is attached.').scrollIntoViewIfNeeded(),
  },
  {
    name: 'deviation-draft',
    role: 'operator',
    path: `/checks/new?assetId=${demoAssets.miniExcavator.id}`,
    prepareScreen: async (page) => {
      await page.context().setOffline(true);
      await submitFailedCheck(page);
    },
  },
  { name: 'deviation-edit', role: 'operator', path: `/deviations/${getDemoId('deviation:work-light')}/edit` },
  { name: 'deviation-list', role: 'operator', path: '/deviations' },
  {
    name: 'deviation-review',
    role: 'foreman',
    path: '/deviations/review',
    prepareScreen: (page) => pressButtons(page, 'Show filters'),
  },
  { name: 'deviation-detail', role: 'foreman', path: hoseDeviationPath },
  { name: 'deviation-closed', role: 'operator', path: `/deviations/${getDemoId('deviation:gravel')}` },
  {
    name: 'deviation-status',
    role: 'foreman',
    path: hoseDeviationPath,
    prepareScreen: (page) => pressButtons(page, 'Change status'),
  },
  { name: 'fleet-list', role: 'foreman', path: '/fleet' },
  { name: 'fleet-asset', role: 'foreman', path: `/fleet/${demoAssets.loader.id}` },
  {
    name: 'fleet-documents',
    role: 'foreman',
    path: `/fleet/${demoAssets.excavator.id}`,
    prepareScreen: (page) => page.getByText('Check history').scrollIntoViewIfNeeded(),
  },
];
