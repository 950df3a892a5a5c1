import { demoAssets, demoProjects } from '../../../apps/server/dev/demo/demoRecords';
import { pressButtons } from '../pressButtons';
import type { Scenario } from '../Scenario';

const projectFormPath = `/administration/projects/${demoProjects.sewer.id}`;

export const scenarios: Scenario[] = [
  { name: 'map', role: 'operator', path: '/map' },
  {
    name: 'map-asset',
    role: 'operator',
    path: `/map?assetId=${demoAssets.truck.id}`,
    prepareScreen: (page) => pressButtons(page, 'Show the whole fleet'),
  },
  { name: 'map-search', role: 'operator', path: '/map', prepareScreen: (page) => pressButtons(page, 'Find machine') },
  { name: 'map-history', role: 'operator', path: `/position-history?assetId=${demoAssets.van.id}` },
  {
    name: 'map-history-empty',
    role: 'operator',
    path: `/position-history?assetId=${demoAssets.miniExcavator.id}`,
    prepareScreen: (page) => pressButtons(page, 'Previous day'),
  },
  {
    name: 'map-pin-field',
    role: 'admin',
    path: projectFormPath,
    prepareScreen: (page) => page.getByRole('button', { name: 'Use my location' }).scrollIntoViewIfNeeded(),
  },
  {
    name: 'map-pin-picker',
    role: 'admin',
    path: projectFormPath,
    prepareScreen: (page) => pressButtons(page, /^Move pin/),
  },
  { name: 'trackers', role: 'admin', path: '/administration/trackers' },
  { name: 'trackers-keys', role: 'admin', path: '/administration/trackers/keys' },
  {
    name: 'trackers-new-key',
    role: 'admin',
    path: '/administration/trackers/new-key',
    async prepareScreen(page) {
      await page.getByLabel('Name').fill('Telefon i Bil 4');
      await pressButtons(page, 'Create key');
    },
  },
];
