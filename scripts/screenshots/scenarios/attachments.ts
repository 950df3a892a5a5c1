import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { demoAssets } from '../../../apps/server/dev/demo/demoRecords';
import { drawDemoPhoto } from '../../../apps/server/dev/demo/drawDemoPhoto';
import { pressButtons } from '../pressButtons';
import type { Scenario } from '../Scenario';

const DRAWING_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 120 90" fill="none" stroke="#000">
  <path d="M4 4h112v82h-112zM80 86v-14h36M28 59l28 -18M64 37l28 -10"/>
  <circle cx="24" cy="61" r="4"/><circle cx="60" cy="39" r="4"/><circle cx="96" cy="26" r="4"/>
</svg>`;

async function chooseFiles(page: Page, files: { name: string; mimeType: string; buffer: Buffer }[]): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButtons(page, 'Add photo', 'Choose from gallery');
  await (await fileChooser).setFiles(files);
}

async function choosePhotos(page: Page, ...keys: string[]): Promise<void> {
  const files = await Promise.all(
    keys.map(async (key) => ({ name: `${key}.jpg`, mimeType: 'image/jpeg', buffer: await drawDemoPhoto(key) })),
  );
  await chooseFiles(page, files);
}

async function chooseTransparentDrawing(page: Page): Promise<void> {
  const buffer = await sharp(Buffer.from(DRAWING_SVG)).png().toBuffer();
  await chooseFiles(page, [{ name: 'drawing.png', mimeType: 'image/png', buffer }]);
  await page.getByRole('button', { name: 'Photo 1 of 1' }).scrollIntoViewIfNeeded();
}

function defineFormScenario(name: string, prepareScreen: (page: Page) => Promise<void>): Scenario {
  return { name, role: 'operator', path: '/deviations/new', prepareScreen };
}

export const scenarios: Scenario[] = [
  defineFormScenario('attachment-sources', (page) => pressButtons(page, 'Add photo')),
  defineFormScenario('attachment-camera', (page) => pressButtons(page, 'Add photo', 'Take photo')),
  defineFormScenario('attachment-retake', (page) => pressButtons(page, 'Add photo', 'Take photo', 'Take picture')),
  defineFormScenario('attachment-uploading', async (page) => {
    await page.route('**/uploads/*', (route) => (route.request().method() === 'PATCH' ? undefined : route.continue()));
    await choosePhotos(page, 'hose', 'trench', 'a', 'b');
    await page.getByRole('button', { name: 'Photo 4 of 4' }).waitFor();
    await page.getByRole('button', { name: 'Add photo' }).scrollIntoViewIfNeeded();
  }),
  defineFormScenario('attachment-viewer', async (page) => {
    await choosePhotos(page, 'hose', 'a', 'trench');
    await pressButtons(page, 'Photo 1 of 3', 'Next photo');
  }),
  defineFormScenario('attachment-transparent', chooseTransparentDrawing),
  defineFormScenario('attachment-transparent-zoom', async (page) => {
    await chooseTransparentDrawing(page);
    await pressButtons(page, 'Photo 1 of 1');
    await page.getByTestId('root').dblclick();
  }),
  {
    name: 'attachment-file',
    role: 'operator',
    path: `/fleet/${demoAssets.excavator.id}`,
    prepareScreen: (page) => page.getByRole('button', { name: '.pdf' }).last().scrollIntoViewIfNeeded(),
  },
];
