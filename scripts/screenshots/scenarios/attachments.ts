import type { Page } from 'playwright-core';
import { demoAssets } from '../../../apps/server/dev/demo/demoRecords';
import { drawDemoPhoto } from '../../../apps/server/dev/demo/drawDemoPhoto';
import { pressButtons } from '../pressButtons';
import type { Scenario } from '../Scenario';

async function choosePhotos(page: Page, ...keys: string[]): Promise<void> {
  const files = await Promise.all(
    keys.map(async (key) => ({ name: `${key}.jpg`, mimeType: 'image/jpeg', buffer: await drawDemoPhoto(key) })),
  );
  const fileChooser = page.waitForEvent('filechooser');
  await pressButtons(page, 'Add photo', 'Choose from gallery');
  await (await fileChooser).setFiles(files);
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
  {
    name: 'attachment-file',
    role: 'operator',
    path: `/fleet/${demoAssets.excavator.id}`,
    prepareScreen: (page) => page.getByRole('button', { name: '.pdf' }).last().scrollIntoViewIfNeeded(),
  },
];
