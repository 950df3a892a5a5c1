import type { Browser, Page, ViewportSize } from 'playwright-core';
import { DEMO_PASSWORD, demoEmails } from '../../apps/server/dev/demo/demoAccounts';
import type { Scenario } from './Scenario';

const RENDER_DELAY_MS = 600;
const PAGE_TIMEOUT_MS = 25_000;
const BUNDLING_TIMEOUT_MS = 300_000;

export interface CaptureSettings {
  previewUrl: string;
  serverUrl: string;
  viewport: ViewportSize;
}

async function signIn(page: Page, email: string): Promise<void> {
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(DEMO_PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).click();
  // The second pull starts when the first one is stored.
  await page.waitForResponse(/\/sync\?cursor=.+/);
  await page.getByRole('tablist').waitFor();
}

async function openScreen(page: Page, scenario: Scenario, { previewUrl, serverUrl }: CaptureSettings): Promise<void> {
  await page.addInitScript(`localStorage.setItem('serverUrl', ${JSON.stringify(serverUrl)})`);
  // Without Metro's sockets, saving a file doesn't reload the page.
  await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
  await page.goto(previewUrl, { timeout: BUNDLING_TIMEOUT_MS });
  await page.getByLabel('E-mail').waitFor();
  if (scenario.role) await signIn(page, demoEmails[scenario.role]);
  await page.evaluate(`preview.router.navigate(${JSON.stringify(scenario.path)})`);
  await page.waitForTimeout(RENDER_DELAY_MS);
  await scenario.prepareScreen?.(page);
}

/** Returns PNG images by variant, such as `sv-dark`. */
export async function captureScenario(
  browser: Browser,
  scenario: Scenario,
  settings: CaptureSettings,
): Promise<Map<string, Buffer>> {
  const page = await browser.newPage({ viewport: settings.viewport, locale: 'en-GB' });
  page.setDefaultTimeout(PAGE_TIMEOUT_MS);
  page.on('pageerror', (error) => console.error(`${scenario.name}: ${error.message}`));
  page.on('dialog', (dialog) => void dialog.accept());

  try {
    await openScreen(page, scenario, settings);
    const imagesByVariant = new Map<string, Buffer>();
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      // Chromium drops the media query's change event when a render reads the query before the next frame.
      await page.evaluate('new Promise(requestAnimationFrame)');
      for (const language of ['en', 'sv']) {
        await page.evaluate(`preview.activateLanguage('${language}')`);
        await page.waitForTimeout(RENDER_DELAY_MS);
        imagesByVariant.set(`${language}-${colorScheme}`, await page.screenshot());
      }
    }
    return imagesByVariant;
  } finally {
    await page.close();
  }
}
