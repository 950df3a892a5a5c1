import type { Scenario } from '../Scenario';

export const scenarios: Scenario[] = [
  { name: 'sign-in', role: null, path: '/sign-in' },
  { name: 'forgot-password', role: null, path: '/forgot-password' },
  { name: 'set-password', role: null, path: '/set-password' },
  { name: 'my-day', role: 'operator', path: '/' },
  { name: 'my-day-foreman', role: 'foreman', path: '/' },
  {
    name: 'my-day-offline',
    role: 'operator',
    path: '/',
    async prepareScreen(page) {
      await page.context().setOffline(true);
      await page.getByText('Hours missing').scrollIntoViewIfNeeded();
    },
  },
  { name: 'more', role: 'admin', path: '/more' },
  { name: 'outbox', role: 'operator', path: '/outbox' },
  { name: 'administration', role: 'admin', path: '/administration' },
  { name: 'users', role: 'admin', path: '/administration/users' },
  { name: 'user-form', role: 'admin', path: '/administration/users/new' },
];
