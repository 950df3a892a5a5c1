import type { Page, Route } from 'playwright-core';
import { demoProjects } from '../../../apps/server/dev/demo/demoRecords';
import { pressButtons } from '../pressButtons';
import type { Scenario } from '../Scenario';

const projectPath = `/projects/${demoProjects.sewer.id}`;
const projectQuery = `projectId=${demoProjects.sewer.id}`;

/** The dev server's mailer never fails, so the failure is written into the response. */
async function markSendsFailed(route: Route): Promise<void> {
  const response = await route.fetch();
  const body = (await response.text())
    .replaceAll('"status":"sent"', '"status":"failed"')
    .replaceAll('"failure_reason":null', '"failure_reason":"recipient_rejected"');
  await route.fulfill({ response, body });
}

async function openPdf(page: Page, buttonName: string | RegExp): Promise<void> {
  const response = page.waitForResponse((candidate) => candidate.headers()['content-type'] === 'application/pdf');
  await pressButtons(page, buttonName);
  await response;
  // The browser's PDF viewer gives no signal when it has drawn the pages.
  await page.waitForTimeout(3000);
}

export const scenarios: Scenario[] = [
  { name: 'site-projects', role: 'operator', path: '/projects' },
  { name: 'site-overview', role: 'foreman', path: projectPath },
  {
    name: 'site-work-book',
    role: 'operator',
    path: `${projectPath}?tab=work-book`,
    async prepareScreen(page) {
      await pressButtons(page, 'Material of the loads', /^Schaktmassor$/);
      await page.getByRole('button', { name: '+1 load' }).click({ clickCount: 3 });
    },
  },
  { name: 'site-hours', role: 'operator', path: `/work-lines/new?${projectQuery}` },
  { name: 'site-work-material', role: 'operator', path: `/work-lines/new?${projectQuery}&kind=material` },
  { name: 'site-totals', role: 'foreman', path: `/work-lines/totals?${projectQuery}` },
  {
    name: 'site-totals-offline',
    role: 'foreman',
    path: `${projectPath}?tab=work-book`,
    async prepareScreen(page) {
      await page.getByRole('button', { name: /Hours so far \d/ }).waitFor();
      await page.context().setOffline(true);
    },
  },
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
    prepareScreen: (page) => openPdf(page, 'Preview'),
  },
  { name: 'site-report-sends', role: 'foreman', path: `/report-sends?${projectQuery}` },
  {
    name: 'site-report-sent',
    role: 'foreman',
    path: `/report-sends?${projectQuery}`,
    prepareScreen: (page) => openPdf(page, /, Sent$/),
  },
  {
    name: 'site-report-failed',
    role: 'foreman',
    path: `/report-sends?${projectQuery}`,
    async prepareScreen(page) {
      await page.route(/\/report-sends\?project_id=/, markSendsFailed);
      await pressButtons(page, 'Show older');
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
];
