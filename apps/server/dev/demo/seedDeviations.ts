import { addDaysToDate } from '@groundworks/domain/common/dates';
import {
  type DeviationFields,
  DeviationInputSchema,
  type StatusChangeInput,
} from '@groundworks/domain/deviations/schemas';
import { addHours } from 'date-fns';
import * as v from 'valibot';
import { setOutOfService } from '../../src/features/assets/queries';
import { changeDeviationStatus } from '../../src/features/deviations/changeDeviationStatus';
import { findVisibleDeviation } from '../../src/features/deviations/queries';
import { saveDeviation } from '../../src/features/deviations/saveDeviation';
import { type DemoContext, writeAsUser } from './DemoContext';
import { demoAssets, demoProjects, type DemoUser, demoUsers, getDemoId } from './demoRecords';
import { storeDemoPhoto } from './storeDemoAttachment';

interface DemoDeviation extends DeviationFields {
  key: string;
  reporter: DemoUser;
  project: typeof demoProjects.sewer;
  dayOffset: number;
  utcTime: string;
  photoKeys?: string[];
  statusChanges?: StatusChangeInput[];
}

const demoDeviations: DemoDeviation[] = [
  {
    key: 'hose',
    reporter: demoUsers.jonas,
    project: demoProjects.schoolYard,
    asset_id: demoAssets.loader.id,
    dayOffset: 0,
    utcTime: '05:50',
    category: 'damage',
    severity: 'high',
    text: 'Slangen till tiltcylindern läcker. Jag har lagt ut absol och ställt maskinen vid boden.',
    photoKeys: ['loader-hose', 'loader-site'],
  },
  {
    key: 'cable',
    reporter: demoUsers.lukasz,
    project: demoProjects.sewer,
    dayOffset: -1,
    utcTime: '12:24',
    category: 'safety',
    severity: 'medium',
    text: 'Omarkerad kabel på 60 cm djup vid brunn 4. Vi handschaktar tills den är utredd.',
    photoKeys: ['cable-trench'],
  },
  {
    key: 'work-light',
    reporter: demoUsers.erik,
    project: demoProjects.sewer,
    asset_id: demoAssets.excavator.id,
    dayOffset: -2,
    utcTime: '06:12',
    category: 'damage',
    severity: 'low',
    text: 'Arbetslampan på bommen är trasig.',
    statusChanges: [{ status: 'in_progress', comment: 'Ny lampa är beställd.' }],
  },
  {
    key: 'gravel',
    reporter: demoUsers.erik,
    project: demoProjects.sewer,
    dayOffset: -4,
    utcTime: '08:37',
    category: 'delay',
    severity: 'medium',
    text: 'Två timmars stillestånd i väntan på ledningsgrus.',
    statusChanges: [
      { status: 'in_progress', comment: 'Jag ringer täkten.' },
      { status: 'closed', comment: 'Fast leverans 07:30 resten av etappen.' },
    ],
  },
  {
    key: 'diesel',
    reporter: demoUsers.erik,
    project: demoProjects.drainage,
    dayOffset: -40,
    utcTime: '10:05',
    category: 'environment',
    severity: 'medium',
    text: 'Cirka två liter diesel spilldes vid tankning.',
    statusChanges: [{ status: 'closed', comment: 'Massorna är uppgrävda och lämnade på deponi.' }],
  },
];

async function reportDemoDeviation(context: DemoContext, demoDeviation: DemoDeviation): Promise<void> {
  const { key, reporter, project, dayOffset, utcTime, photoKeys = [], statusChanges = [], ...fields } = demoDeviation;
  const id = getDemoId(`deviation:${key}`);
  const input = v.parse(DeviationInputSchema, {
    ...fields,
    project_id: project.id,
    lat: project.lat,
    lon: project.lon,
    photo_ids: await Promise.all(photoKeys.map((photoKey) => storeDemoPhoto(context, reporter, photoKey))),
    created_at: `${addDaysToDate(context.today, dayOffset)}T${utcTime}:00Z`,
  });
  const deviation = await writeAsUser(context, reporter, (scope) => saveDeviation(scope, id, input));

  for (const [index, change] of statusChanges.entries()) {
    const now = addHours(deviation.created_at, index + 1);
    await writeAsUser(context, demoUsers.karin, (scope) => changeDeviationStatus({ ...scope, now }, id, change));
  }
}

export async function seedDeviations(context: DemoContext): Promise<void> {
  const { karin } = demoUsers;
  if (await writeAsUser(context, karin, (scope) => findVisibleDeviation(scope, getDemoId('deviation:hose')))) return;

  for (const demoDeviation of demoDeviations) await reportDemoDeviation(context, demoDeviation);
  await writeAsUser(context, karin, (scope) => setOutOfService(scope, demoAssets.loader.id, true));
}
