import type { Page } from 'playwright-core';
import { demoAssets } from '../../../apps/server/dev/demo/demoRecords';
import type { Scenario } from '../Scenario';

function clickButton(name: string | RegExp): (page: Page) => Promise<void> {
  return (page) => page.getByRole('button', { name }).first().click();
}

export const scenarios: Scenario[] = [
  { name: 'trips-log', role: 'operator', path: '/trips' },
  {
    name: 'trips-log-offline',
    role: 'operator',
    path: '/trips',
    async prepareScreen(page) {
      await page.context().setOffline(true);
      await clickButton(/^Business$/)(page);
      await page.getByText('Pending').waitFor();
      await clickButton(/^Private$/)(page);
    },
  },
  { name: 'trips-log-empty', role: 'foreman', path: '/trips' },
  { name: 'trips-edit', role: 'operator', path: '/trips', prepareScreen: clickButton(/km, .*Unconfirmed/) },
  { name: 'trips-add', role: 'operator', path: '/trips/new', prepareScreen: clickButton('Save trip') },
  { name: 'trips-odometer', role: 'operator', path: '/trips/odometer' },
  { name: 'trips-export', role: 'operator', path: '/trips/export' },
  { name: 'trips-review', role: 'foreman', path: '/trips/review' },
  { name: 'trips-review-vehicle', role: 'foreman', path: `/trips/review/${demoAssets.van.id}` },
  { name: 'trips-review-unassigned', role: 'foreman', path: '/trips/review/unassigned' },
  {
    name: 'trips-review-trip',
    role: 'foreman',
    path: '/trips/review/unassigned',
    prepareScreen: clickButton(/No driver/),
  },
  { name: 'trips-known-places', role: 'foreman', path: '/known-places' },
  { name: 'trips-known-place-form', role: 'foreman', path: '/known-places', prepareScreen: clickButton(/^Gården/) },
];
