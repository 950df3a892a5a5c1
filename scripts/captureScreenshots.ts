import { mkdir, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { chromium } from 'playwright-core';
import sharp from 'sharp';
import which from 'which';
import { createTemporaryDatabase, dropDatabase } from '../apps/server/dev/databases';
import { captureScenario, type CaptureSettings } from './screenshots/captureScenario';
import { loadScenarios } from './screenshots/loadScenarios';
import { type Service, startService } from './screenshots/startService';

const OUTPUT_DIRECTORY = 'screenshots';

const { values: options, positionals: namePrefixes } = parseArgs({
  allowPositionals: true,
  options: {
    width: { type: 'string', default: '390' },
    height: { type: 'string', default: '844' },
    'preview-url': { type: 'string' },
  },
});

/** Writes each variant, and one image with all of them side by side. */
async function writeImages(name: string, imagesByVariant: Map<string, Buffer>): Promise<void> {
  for (const [variant, image] of imagesByVariant) {
    await mkdir(`${OUTPUT_DIRECTORY}/${variant}`, { recursive: true });
    await writeFile(`${OUTPUT_DIRECTORY}/${variant}/${name}.png`, image);
  }
  const join = { across: imagesByVariant.size, shim: 12, background: '#808080' };
  await sharp([...imagesByVariant.values()], { join }).toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
  console.log(`${OUTPUT_DIRECTORY}/${name}.png`);
}

async function captureScenarios(settings: CaptureSettings): Promise<void> {
  const scenarios = (await loadScenarios()).filter(
    ({ name }) => namePrefixes.length === 0 || namePrefixes.some((prefix) => name.startsWith(prefix)),
  );
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH ?? (await which('chromium')) });
  for (const scenario of scenarios) {
    try {
      await writeImages(scenario.name, await captureScenario(browser, scenario, settings));
    } catch (error) {
      console.error(`${scenario.name} failed: ${String(error)}`);
      process.exitCode = 1;
    }
  }
  await browser.close();
}

const databaseUrl = await createTemporaryDatabase();
const services: Service[] = [];

async function startPreview(): Promise<string> {
  const preview = await startService(
    (port) => ['node_modules/expo/bin/cli', 'start', 'apps/mobile/dev', '--web', '--offline', '--port', port],
    { BROWSER: 'none' },
  );
  services.push(preview);
  return preview.url;
}

try {
  const server = await startService(() => ['--import', 'tsx', 'apps/server/dev/main.ts'], {
    DATABASE_URL: databaseUrl,
  });
  services.push(server);
  await captureScenarios({
    serverUrl: server.url,
    previewUrl: options['preview-url'] ?? (await startPreview()),
    viewport: { width: Number(options.width), height: Number(options.height) },
  });
} finally {
  await Promise.all(services.map((service) => service.stopService()));
  await dropDatabase(databaseUrl);
}
