import type { Browser, Page } from 'playwright-core';
import { DEMO_PASSWORD, demoEmails } from '../../apps/server/dev/demo/demoAccounts';
import type { Scenario } from './Scenario';

const PAGE_TIMEOUT_MS = 25_000;
const BUNDLING_TIMEOUT_MS = 300_000;

// Chromium drops a media query's change event when a render reads the query first, which leaves part of the screen in
// the previous theme. Reading from a new query avoids that.
const MEDIA_QUERY_SCRIPT = `{
  const createQuery = window.matchMedia.bind(window);
  window.matchMedia = (query) => Object.defineProperty(createQuery(query), 'matches', { get: () => createQuery(query).matches });
}`;

export interface ServiceUrls {
  previewUrl: string;
  serverUrl: string;
}

async function signIn(page: Page, email: string): Promise<void> {
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(DEMO_PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).click();
  // The second pull starts when the first one is stored.
  await page.waitForResponse(/\/sync\?cursor=.+/);
  await page.getByRole('tablist').waitFor();
}

export async function openPreview(browser: Browser, role: Scenario['role'], urls: ServiceUrls): Promise<Page> {
  const page = await browser.newPage({ locale: 'en-GB' });
  page.setDefaultTimeout(PAGE_TIMEOUT_MS);
  page.on('pageerror', (error) => console.error(`${page.url()}: ${error.message}`));
  page.on('dialog', (dialog) => void dialog.accept());

  // The script also runs in the PDF viewer's frame, which has no localStorage.
  await page.addInitScript(`localStorage?.setItem('serverUrl', ${JSON.stringify(urls.serverUrl)})`);
  await page.addInitScript(MEDIA_QUERY_SCRIPT);
  // Without Metro's sockets, saving a file doesn't reload the page.
  await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
  await page.goto(urls.previewUrl, { timeout: BUNDLING_TIMEOUT_MS });
  await page.getByLabel('E-mail').waitFor();
  if (role) await signIn(page, demoEmails[role]);
  return page;
}
