import type { Scenario } from '../Scenario';

export const scenarios: Scenario[] = [
  { name: 'account', role: 'operator', path: '/account' },
  {
    name: 'account-notifications-denied',
    role: 'foreman',
    path: '/more',
    async prepareScreen(page) {
      await page.evaluate('preview.pushReceiver.isPermitted = false');
      await page.getByRole('button', { name: 'My account' }).click();
      await page.getByRole('button', { name: 'Settings' }).waitFor();
    },
  },
  { name: 'account-deletion', role: 'operator', path: '/data-deletion' },
  { name: 'account-deletion-last-admin', role: 'admin', path: '/data-deletion' },
  { name: 'account-deletion-requests', role: 'admin', path: '/administration/deletion-requests' },
];
