import type { Page } from 'playwright-core';
import { demoAssets } from '../../../apps/server/dev/demo/demoRecords';
import type { Scenario } from '../Scenario';

function pressFirstButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

export const scenarios: Scenario[] = [
  { name: 'trips-log', role: 'operator', path: '/trips' },
  {
    name: 'trips-log-offline',
    role: 'operator',
    path: '/trips',
    async prepareScreen(page) {
      await page.context().setOffline(true);
      await pressFirstButton(page, /^Business$/);
      await page.getByText('Pending').waitFor();
      await pressFirstButton(page, /^Private$/);
    },
  },
  { name: 'trips-log-empty', role: 'foreman', path: '/trips' },
  {
    name: 'trips-edit',
    role: 'operator',
    path: '/trips',
    prepareScreen: (page) => pressFirstButton(page, /km, .*Unconfirmed/),
  },
  {
    name: 'trips-add',
    role: 'operator',
    path: '/trips/new',
    prepareScreen: (page) => pressFirstButton(page, 'Save trip'),
  },
  { name: 'trips-odometer', role: 'operator', path: '/trips/odometer' },
  { name: 'trips-export', role: 'operator', path: '/trips/export' },
  { name: 'trips-review', role: 'foreman', path: '/trips/review' },
  { name: 'trips-review-vehicle', role: 'foreman', path: `/trips/review/${demoAssets.van.id}` },
  { name: 'trips-review-unassigned', role: 'foreman', path: '/trips/review/unassigned' },
  {
    name: 'trips-review-trip',
    role: 'foreman',
    path: '/trips/review/unassigned',
    prepareScreen: (page) => pressFirstButton(page, /No driver/),
  },
  { name: 'trips-known-places', role: 'foreman', path: '/known-places' },
  {
    name: 'trips-known-place-form',
    role: 'foreman',
    path: '/known-places',
    prepareScreen: (page) => pressFirstButton(page, /^Gården/),
  },
];
