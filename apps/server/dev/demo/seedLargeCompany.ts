import { AssetInputSchema } from '@groundworks/domain/assets/schemas';
import { addDaysToDate } from '@groundworks/domain/common/dates';
import { getNextWorkDate } from '@groundworks/domain/planning/calendar';
import { ProjectInputSchema } from '@groundworks/domain/projects/schemas';
import * as v from 'valibot';
import type { TenantScope } from '../../src/database/transactions';
import { getAsset } from '../../src/features/assets/queries';
import { saveAsset } from '../../src/features/assets/saveAsset';
import { publishPlan } from '../../src/features/planning/publishPlan';
import { getProject } from '../../src/features/projects/queries';
import { saveProject } from '../../src/features/projects/saveProject';
import { findUser } from '../../src/features/users/queries';
import { type DemoContext, writeAsUser } from './DemoContext';
import { demoAssets, demoProjects, demoUsers, getDemoId } from './demoRecords';
import { insertMissingJobs } from './seedJobs';
import { insertUser } from './seedReferenceData';

// With the demo company's own records, these make 60 people, 80 assets and 30 active projects.
const EXTRA_USER_COUNT = 52;
const EXTRA_ASSET_COUNT = 74;
const EXTRA_PROJECT_COUNT = 27;
const DAILY_JOB_COUNT = 45;
const CREW_SIZE = 3;

const FIRST_NAMES = ['Abdirahman', 'Ann-Christine', 'Bo', 'Karl-Gustav', 'Małgorzata', 'Per-Olof', 'Örjan'];
const LAST_NAMES = [
  'Ek',
  'Fredriksson-Söderström',
  'Mohammed Abdullahi',
  'Nilsson',
  'Rautiainen',
  'von Platen',
  'Wiśniewska',
  'Åkerblom',
];

function listIndexes(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

async function insertExtraUsers(scope: TenantScope): Promise<void> {
  const names = LAST_NAMES.flatMap((lastName) => FIRST_NAMES.map((firstName) => `${firstName} ${lastName}`));
  for (const [index, name] of names.slice(0, EXTRA_USER_COUNT).entries()) {
    const email = `operator${index}@bergsmark.example`;
    await insertUser(scope, { id: getDemoId(`user:${index}`), name, email, role: 'operator' });
  }
}

async function insertExtraAssets(scope: TenantScope): Promise<void> {
  for (const index of listIndexes(EXTRA_ASSET_COUNT)) {
    const machine = { kind: 'machine', name: `Hjulgrävare ${index + 10} med tiltrotator och vagn` };
    const vehicle = { kind: 'vehicle', name: `Lastväxlare ${index + 10} med kran`, reg_no: `KRN ${index + 100}` };
    await saveAsset(scope, getDemoId(`asset:${index}`), v.parse(AssetInputSchema, index % 2 ? vehicle : machine));
  }
}

async function insertExtraProjects(scope: TenantScope): Promise<void> {
  for (const index of listIndexes(EXTRA_PROJECT_COUNT)) {
    const project = {
      ...demoProjects.drainage,
      name: `Västra Länna industriområde, grovplanering kvarter ${index + 1}`,
      customer_name: 'Södertörns Industri- och Logistikfastigheter AB',
      site_address: `Gamla Nynäshamnsvägen ${index + 101}, Skogås`,
      lat: 59.17 + (index % 5) * 0.02,
      lon: 17.92 + index * 0.01,
    };
    await saveProject(scope, getDemoId(`project:${index}`), v.parse(ProjectInputSchema, project));
  }
}

async function insertArchivedProject(scope: TenantScope): Promise<void> {
  const project = { name: 'Flemingsberg infartsparkering', status: 'closed', updated_at: '2025-06-19T14:00:00Z' };
  await saveProject(scope, getDemoId('project:archived'), v.parse(ProjectInputSchema, project));
}

/** Each name keeps its beginning, by which the screenshot scenarios find it. */
async function lengthenDemoNames(scope: TenantScope): Promise<void> {
  for (const user of Object.values(demoUsers)) {
    await insertUser(scope, { ...user, name: `${user.name}-Gyllenhammar` });
  }
  for (const { id, name } of Object.values(demoAssets)) {
    const asset = { ...(await getAsset(scope, id)), name: `${name} (långtidshyrd från Södertörns Maskin)` };
    await saveAsset(scope, id, v.parse(AssetInputSchema, { ...asset, updated_at: scope.now.toISOString() }));
  }
  for (const { id, name } of Object.values(demoProjects)) {
    const project = { ...(await getProject(scope, id)), name: `${name} – dagvattenmagasin och återställningsarbeten` };
    await saveProject(scope, id, v.parse(ProjectInputSchema, { ...project, updated_at: scope.now.toISOString() }));
  }
}

export async function seedLargeCompany(context: DemoContext): Promise<void> {
  const { today } = context;
  const assignments = listIndexes(DAILY_JOB_COUNT).map((index) => ({
    project_id: getDemoId(`project:${Math.floor(index / CREW_SIZE)}`),
    user_id: getDemoId(`user:${index}`),
    asset_id: getDemoId(`asset:${index}`),
    notes: '',
  }));

  await writeAsUser(context, context.admin, async (scope) => {
    if (await findUser(scope, getDemoId('user:0'))) return;
    await lengthenDemoNames(scope);
    await insertExtraUsers(scope);
    await insertExtraAssets(scope);
    await insertExtraProjects(scope);
    await insertArchivedProject(scope);
    for (const date of [today, addDaysToDate(today, 1), getNextWorkDate(today, [])]) {
      await insertMissingJobs(scope, date, assignments);
    }
    await publishPlan(scope, today);
  });
}
