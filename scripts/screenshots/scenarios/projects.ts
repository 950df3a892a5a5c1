import { demoProjects } from '../../../apps/server/dev/demo/demoRecords';
import type { Scenario } from '../Scenario';

const projectPath = `/projects/${demoProjects.sewer.id}`;
const projectQuery = `projectId=${demoProjects.sewer.id}`;

export const scenarios: Scenario[] = [
  { name: 'site-projects', role: 'operator', path: '/projects' },
  { name: 'site-overview', role: 'foreman', path: projectPath },
  {
    name: 'site-work-book',
    role: 'operator',
    path: `${projectPath}?tab=work-book`,
    async prepareScreen(page) {
      await page.getByRole('button', { name: 'Material of the loads' }).click();
      await page.getByRole('button', { name: 'Schaktmassor', exact: true }).click();
      await page.getByRole('button', { name: '+1 load' }).click({ clickCount: 3 });
    },
  },
  { name: 'site-hours', role: 'operator', path: `/work-lines/new?${projectQuery}` },
  { name: 'site-totals', role: 'foreman', path: `/work-lines/totals?${projectQuery}` },
  { name: 'site-export', role: 'foreman', path: '/work-lines/export' },
  { name: 'site-diary', role: 'operator', path: `${projectPath}?tab=diary` },
  {
    name: 'site-diary-entry',
    role: 'operator',
    path: `${projectPath}?tab=diary`,
    prepareScreen: (page) => page.getByRole('button', { name: 'Edit entry' }).first().click(),
  },
  { name: 'site-chat', role: 'operator', path: `${projectPath}?tab=chat` },
  { name: 'site-close-day', role: 'operator', path: `/close-day?${projectQuery}` },
  { name: 'site-report-form', role: 'foreman', path: `/send-report?${projectQuery}` },
  {
    name: 'site-report-preview',
    role: 'foreman',
    path: `/send-report?${projectQuery}`,
    async prepareScreen(page) {
      const response = page.waitForResponse((candidate) => candidate.headers()['content-type'] === 'application/pdf');
      await page.getByRole('button', { name: 'Preview' }).click();
      await response;
      // The browser's PDF viewer gives no signal when it has drawn the pages.
      await page.waitForTimeout(3000);
    },
  },
  { name: 'site-report-sends', role: 'foreman', path: `/report-sends?${projectQuery}` },
];
