import { findChecklistTemplate } from '@groundworks/domain/checks/findChecklistTemplate';
import { CheckInputSchema } from '@groundworks/domain/checks/schemas';
import * as v from 'valibot';
import { getAsset } from '../../src/features/assets/queries';
import { selectChecklistTemplates } from '../../src/features/checks/queries';
import { submitCheck } from '../../src/features/checks/submitCheck';
import { type DemoContext, writeAsUser } from './DemoContext';
import { demoAssets, demoUsers, getDemoId } from './demoRecords';
import { demoAssignments, getPastWorkDates } from './seedJobs';
import { storeDemoPhoto } from './storeDemoAttachment';

interface DemoCheck {
  user_id: string;
  asset_id: string;
  date: string;
  minute: number;
  failure?: { item_id: string; note: string; photo_id: string };
}

function submitDemoCheck(context: DemoContext, { user_id, asset_id, date, minute, failure }: DemoCheck): Promise<void> {
  return writeAsUser(context, { id: user_id, role: 'operator' }, async (scope) => {
    const asset = await getAsset(scope, asset_id);
    const template = findChecklistTemplate(asset, await selectChecklistTemplates(scope).execute());
    const results = template?.items.map(({ id }) =>
      id === failure?.item_id ? { ...failure, result: 'not_ok' } : { item_id: id, result: 'ok' },
    );
    const input = v.parse(CheckInputSchema, { asset_id, date, results, submitted_at: `${date}T05:${minute}:00Z` });
    await submitCheck(scope, getDemoId(`check:${date}:${user_id}`), input);
  });
}

/** Every past day is checked. Today has one passed and one failed check, and Erik's and Lina's are missing. */
export async function seedChecks(context: DemoContext): Promise<void> {
  for (const [dateIndex, date] of getPastWorkDates(context.today).entries()) {
    for (const [index, { user_id, asset_id }] of demoAssignments.entries()) {
      if (asset_id) await submitDemoCheck(context, { user_id, asset_id, date, minute: 35 + 3 * index + dateIndex });
    }
  }

  const { omar, jonas } = demoUsers;
  const date = context.today;
  await submitDemoCheck(context, { user_id: omar.id, asset_id: demoAssets.truck.id, date, minute: 41 });
  await submitDemoCheck(context, {
    user_id: jonas.id,
    asset_id: demoAssets.loader.id,
    date,
    minute: 48,
    failure: {
      item_id: 'hydraulics',
      note: 'Slangen till tiltcylindern läcker.',
      photo_id: await storeDemoPhoto(context, jonas, 'loader-hose'),
    },
  });
}
