import { mkdir, writeFile } from 'node:fs/promises';
import type { Page, ViewportSize } from 'playwright-core';
import sharp from 'sharp';
import type { CaptureOptions } from './parseCaptureOptions';
import type { Scenario } from './Scenario';

const OUTPUT_DIRECTORY = 'screenshots';
const RENDER_DELAY_MS = 600;

async function activateVariant(page: Page, variant: string): Promise<void> {
  const [language, colorScheme] = variant.split('-');
  await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'dark' : 'light' });
  await page.evaluate(`preview.activateLanguage('${language}')`);
}

/** Writes each variant, and one image with all of them side by side. */
async function captureVariants(page: Page, name: string, size: ViewportSize, variants: string[]): Promise<void> {
  const directory = `${OUTPUT_DIRECTORY}/${size.width}x${size.height}`;
  const images: Buffer[] = [];
  for (const variant of variants) {
    await activateVariant(page, variant);
    await page.waitForTimeout(RENDER_DELAY_MS);
    const image = await page.screenshot();
    await mkdir(`${directory}/${variant}`, { recursive: true });
    await writeFile(`${directory}/${variant}/${name}.png`, image);
    images.push(image);
  }
  if (images.length === 1) return;
  const join = { across: images.length, shim: 12, background: '#808080' };
  await sharp(images, { join }).toFile(`${directory}/${name}.png`);
}

/** Opens the scenario's screen once, at the first size, and resizes the window for the others. */
export async function captureScenario(page: Page, scenario: Scenario, options: CaptureOptions): Promise<void> {
  await activateVariant(page, 'en-light');
  await page.evaluate('preview.router.canDismiss() && preview.router.dismissAll()');
  await page.evaluate(`preview.router.navigate(${JSON.stringify(scenario.path)})`);

  for (const [index, size] of options.sizes.entries()) {
    await page.setViewportSize(size);
    if (index === 0) {
      await page.waitForTimeout(RENDER_DELAY_MS);
      await scenario.prepareScreen?.(page);
    }
    await captureVariants(page, scenario.name, size, options.variants);
  }
}
