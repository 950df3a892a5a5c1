import type { Language } from '@groundworks/domain/common/fields';
import { createFileName, XLSX_MIME } from '@groundworks/domain/documents/files';
import type { Project } from '@groundworks/domain/projects/schemas';
import type { Period } from '@groundworks/domain/reports/periods';
import { getWorkTotals } from '@groundworks/domain/work-book/getWorkTotals';
import type { WorkLine } from '@groundworks/domain/work-book/schemas';
import { type Actor, type ActorScope, runReadTransaction } from '../../database/transactions';
import type { Download } from '../../documents/sendDownload';
import { writeXlsx, type XlsxSheet } from '../../documents/writeXlsx';
import type { ServerContext } from '../../ServerContext';
import { countDocument } from '../auth/usageLimits';
import { getProject, selectProjects } from '../projects/queries';
import { getUser } from '../users/queries';
import { selectPeriodWorkLines } from './queries';
import { type Names, queryNames } from './queryNames';
import { workBookLabels } from './workBookLabels';

const NAME_WIDTH = 28;
const VALUE_WIDTH = 12;

interface ExportRequest extends Period {
  project_id?: string;
  language?: Language;
}

interface ExportData extends Names {
  language: Language;
  projects: Project[];
  lines: WorkLine[];
}

async function queryExportData(scope: ActorScope, request: ExportRequest): Promise<ExportData> {
  const language = request.language ?? (await getUser(scope, scope.userId)).language;
  return {
    ...(await queryNames(scope, language)),
    language,
    projects: request.project_id
      ? [await getProject(scope, request.project_id)]
      : await selectProjects(scope).execute(),
    lines: await selectPeriodWorkLines(scope, request)
      .orderBy('date')
      .orderBy('project_id')
      .orderBy('user_id')
      .execute(),
  };
}

function createLineSheet({ language, projects, lines, getUserName, getAssetName }: ExportData): XlsxSheet {
  const labels = workBookLabels[language];
  const projectsById = new Map(projects.map((project) => [project.id, project]));
  return {
    name: labels.workBook,
    columns: [
      { header: labels.date, width: VALUE_WIDTH },
      { header: labels.project, width: NAME_WIDTH },
      { header: labels.customer, width: NAME_WIDTH },
      { header: labels.person, width: NAME_WIDTH },
      { header: labels.asset, width: NAME_WIDTH },
      { header: labels.hours, width: VALUE_WIDTH },
      { header: labels.material, width: NAME_WIDTH },
      { header: labels.quantity, width: VALUE_WIDTH },
      { header: labels.unit, width: VALUE_WIDTH },
    ],
    rows: lines.map((line) => [
      { date: line.date },
      projectsById.get(line.project_id)?.name ?? null,
      projectsById.get(line.project_id)?.customer_name ?? null,
      getUserName(line.user_id),
      getAssetName(line.asset_id),
      line.hours,
      line.material,
      line.quantity,
      line.quantity_unit && labels.units[line.quantity_unit],
    ]),
  };
}

function createTotalSheets({ language, lines, getUserName, getAssetName }: ExportData): XlsxSheet[] {
  const labels = workBookLabels[language];
  const totals = getWorkTotals(lines);
  const hoursColumn = { header: labels.hours, width: VALUE_WIDTH };
  return [
    {
      name: labels.hoursByPerson,
      columns: [{ header: labels.person, width: NAME_WIDTH }, hoursColumn],
      rows: totals.users.map(({ id, hours }) => [getUserName(id), hours]),
    },
    {
      name: labels.hoursByAsset,
      columns: [{ header: labels.asset, width: NAME_WIDTH }, hoursColumn],
      rows: totals.assets.map(({ id, hours }) => [getAssetName(id), hours]),
    },
    {
      name: labels.materials,
      columns: [
        { header: labels.material, width: NAME_WIDTH },
        { header: labels.quantity, width: VALUE_WIDTH },
        { header: labels.unit, width: VALUE_WIDTH },
      ],
      rows: totals.materials.map(({ material, quantity, quantity_unit }) => [
        material ?? labels.unspecifiedMaterial,
        quantity,
        quantity_unit && labels.units[quantity_unit],
      ]),
    },
  ];
}

/** Without `project_id` it exports the whole company. The default language is the actor's. */
export async function exportWorkLines(context: ServerContext, actor: Actor, request: ExportRequest): Promise<Download> {
  await countDocument(context, actor);
  const data = await runReadTransaction(context, actor, (scope) => queryExportData(scope, request));
  return {
    fileName: createFileName([workBookLabels[data.language].workBook, request.from, request.to], 'xlsx'),
    mime: XLSX_MIME,
    content: await writeXlsx([createLineSheet(data), ...createTotalSheets(data)]),
  };
}
