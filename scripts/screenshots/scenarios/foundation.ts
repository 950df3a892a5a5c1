import type { Page } from 'playwright-core';
import { getDemoId } from '../../../apps/server/dev/demo/demoRecords';
import { pressButtons } from '../pressButtons';
import type { Scenario } from '../Scenario';
import { scrollToEnd } from '../scrollToEnd';

async function openRejectedDeviation(page: Page): Promise<void> {
  await page.route('**/deviations/*', (route) => route.continue({ postData: {} }));
  await page.getByRole('radio', { name: 'Safety' }).click();
  await page.getByLabel('What happened?').fill('Schaktkanten rasar vid brunn 5.');
  await pressButtons(page, 'Send deviation');
  await page.getByRole('tablist').waitFor();
  await pressButtons(page, /^Show$/);
  await page.getByText('Deviation reported').waitFor({ state: 'detached' });
}

async function openFailingScreen(page: Page): Promise<void> {
  // A development bundle covers the app with its own report of the error.
  await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none !important }' });
  await page.evaluate('preview.pushReceiver.suppressConversation = null');
  await pressButtons(page, /^Hela gänget/);
  await page.getByRole('button', { name: 'Go back' }).waitFor();
}

export const scenarios: Scenario[] = [
  { name: 'sign-in', role: null, path: '/sign-in' },
  { name: 'forgot-password', role: null, path: '/forgot-password' },
  { name: 'set-password', role: null, path: '/set-password' },
  { name: 'my-day', role: 'operator', path: '/' },
  { name: 'my-day-foreman', role: 'foreman', path: '/' },
  { name: 'my-day-admin', role: 'admin', path: '/' },
  {
    name: 'my-day-offline',
    role: 'operator',
    path: '/',
    async prepareScreen(page) {
      await page.context().setOffline(true);
      await page
        .getByText(/^Offline/)
        .last()
        .waitFor();
      await scrollToEnd(page);
    },
  },
  { name: 'more', role: 'admin', path: '/more' },
  { name: 'outbox', role: 'operator', path: '/outbox' },
  { name: 'outbox-rejected', role: 'operator', path: '/deviations/new', prepareScreen: openRejectedDeviation },
  { name: 'error', role: 'operator', path: '/chat', prepareScreen: openFailingScreen },
  { name: 'missing-record', role: 'operator', path: `/deviations/${getDemoId('missing')}` },
  { name: 'administration', role: 'admin', path: '/administration' },
  { name: 'users', role: 'admin', path: '/administration/users' },
  { name: 'user-form', role: 'admin', path: '/administration/users/new' },
];
