import { getShortcutPeriods } from '@groundworks/domain/reports/periods';
import type { WorkLineInput } from '@groundworks/domain/work-book/schemas';
import { isDeleted } from '../../src/database/tombstones';
import { saveDiaryEntry } from '../../src/features/diary/diaryEntries';
import { findDiaryEntry } from '../../src/features/diary/queries';
import { requestReportSend } from '../../src/features/reports/reportSends';
import { saveWorkLine } from '../../src/features/work-book/workLines';
import { type DemoContext, writeAsUser } from './DemoContext';
import { demoProjects, demoUsers, getDemoId } from './demoRecords';
import { demoSites, demoWeatherTexts } from './demoSiteDays';
import { demoAssignments, getPastWorkDates } from './seedJobs';
import { storeDemoPhoto } from './storeDemoAttachment';

type DemoSite = (typeof demoSites)[number];
type Material = Pick<WorkLineInput, 'material' | 'quantity' | 'quantity_unit'>;

const NO_MATERIAL: Material = { material: null, quantity: null, quantity_unit: null };

function createLines(site: DemoSite, date: string, dayIndex: number, material: Material): WorkLineInput[] {
  const loads: Material = { material: 'Schaktmassor', quantity: 5 + (dayIndex % 4), quantity_unit: 'loads' };
  return demoAssignments
    .filter((assignment) => assignment.project_id === site.projectId)
    .flatMap(({ project_id, user_id, asset_id }) => {
      const line = { ...NO_MATERIAL, project_id, user_id, asset_id, date, hours: 8 };
      if (user_id === site.driverId) return [line, { ...line, ...loads, hours: 0 }];
      return user_id === site.author.id ? { ...line, ...material, hours: 7.5 + (dayIndex % 3) / 2 } : line;
    });
}

async function seedSiteDay(context: DemoContext, site: DemoSite, date: string, dayIndex: number): Promise<void> {
  const key = `${site.projectId}:${date}`;
  const entryId = getDemoId(`diary:${key}`);
  const day = site.days[dayIndex % site.days.length];
  const isSeeded = await writeAsUser(
    context,
    site.author,
    async (scope) => (await findDiaryEntry(scope, entryId)) !== undefined || isDeleted(scope, 'diary_entries', entryId),
  );
  if (!day || isSeeded) return;

  const { text, photoCount, ...material } = day;
  const photoIds = await Promise.all(
    Array.from({ length: photoCount }, (_, index) => storeDemoPhoto(context, site.author, `trench:${key}:${index}`)),
  );
  const weather = demoWeatherTexts[dayIndex % demoWeatherTexts.length] ?? '';
  await writeAsUser(context, site.author, (scope) =>
    saveDiaryEntry(scope, entryId, { project_id: site.projectId, date, weather, text, photo_ids: photoIds }),
  );
  await writeAsUser(context, demoUsers.karin, async (scope) => {
    for (const [index, line] of createLines(site, date, dayIndex, material).entries()) {
      await saveWorkLine(scope, getDemoId(`work-line:${key}:${index}`), line);
    }
  });
}

/** Fills the past work days and sends last week's report. Today is left for the user. */
export async function seedSiteRecords(context: DemoContext): Promise<void> {
  for (const [dayIndex, date] of getPastWorkDates(context.today).entries()) {
    for (const site of demoSites) await seedSiteDay(context, site, date, dayIndex);
  }

  const { id: projectId, customer_email: recipient } = demoProjects.sewer;
  const period = getShortcutPeriods(context.today).last_week;
  await writeAsUser(context, demoUsers.karin, (scope) =>
    requestReportSend(scope, getDemoId(`report:${period.from}`), {
      ...period,
      project_id: projectId,
      recipient,
      language: 'sv',
    }),
  );
}
