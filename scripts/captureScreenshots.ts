// npm run capture-screenshots -- [name prefix...] [--sizes 360x640,820x1180] [--variants en-light,sv-dark]
//   [--company empty|minimal|normal|large] [--preview-url http://localhost:8082]
import { resolve } from 'node:path';
import { type Browser, chromium } from 'playwright-core';
import which from 'which';
import { createTemporaryDatabase, dropDatabase } from '../apps/server/dev/databases';
import { captureScenario } from './screenshots/captureScenario';
import { loadScenarios } from './screenshots/loadScenarios';
import { openPreview, type ServiceUrls } from './screenshots/openPreview';
import { parseCaptureOptions } from './screenshots/parseCaptureOptions';
import type { Scenario } from './screenshots/Scenario';
import { type Service, startService } from './screenshots/startService';

const options = parseCaptureOptions();
const selectedScenarios = await loadScenarios(options.namePrefixes);

/** Scenarios share a signed-in page until one has run `prepareScreen`, which may leave drafts and sheets behind. */
async function captureRoleScenarios(browser: Browser, scenarios: Scenario[], urls: ServiceUrls): Promise<void> {
  let page;
  for (const scenario of scenarios) {
    try {
      page ??= await openPreview(browser, scenario.role, urls);
      await captureScenario(page, scenario, options);
      console.log(scenario.name);
    } catch (error) {
      console.error(`${scenario.name} failed: ${String(error)}`);
      process.exitCode = 1;
    }
    if (scenario.prepareScreen) {
      await page?.close();
      page = undefined;
    }
  }
  await page?.close();
}

async function captureScenarios(urls: ServiceUrls): Promise<void> {
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH ?? (await which('chromium')) });
  for (const role of new Set(selectedScenarios.map((scenario) => scenario.role))) {
    const roleScenarios = selectedScenarios.filter((scenario) => scenario.role === role);
    await captureRoleScenarios(browser, roleScenarios, urls);
  }
  await browser.close();
}

const databaseUrl = await createTemporaryDatabase();
const services: Service[] = [];

async function startPreview(): Promise<string> {
  const preview = await startService(
    (port) => ['node_modules/expo/bin/cli', 'start', 'apps/mobile/dev', '--web', '--offline', '--port', port],
    // Lingui's Babel plugin looks for its configuration from the working directory upwards.
    { BROWSER: 'none', LINGUI_CONFIG: resolve('apps/mobile/lingui.config.js') },
  );
  services.push(preview);
  return preview.url;
}

try {
  const server = await startService(() => ['--import', 'tsx', 'apps/server/dev/main.ts'], {
    DATABASE_URL: databaseUrl,
    DEMO_COMPANY_SIZE: options.companySize,
  });
  services.push(server);
  await captureScenarios({ serverUrl: server.url, previewUrl: options.previewUrl ?? (await startPreview()) });
} finally {
  await Promise.all(services.map((service) => service.stopService()));
  await dropDatabase(databaseUrl);
}
