import { addDaysToDate, getLocalDate } from '@groundworks/domain/common/dates';
import type { Language } from '@groundworks/domain/common/fields';
import type { Company } from '@groundworks/domain/companies/schemas';
import type { DiaryEntry } from '@groundworks/domain/diary/schemas';
import type { Job } from '@groundworks/domain/planning/schemas';
import type { Project } from '@groundworks/domain/projects/schemas';
import { countPeriodDays, type Period } from '@groundworks/domain/reports/periods';
import type { WorkLine } from '@groundworks/domain/work-book/schemas';
import type { TenantScope } from '../../database/transactions';
import { getCompany } from '../companies/queries';
import { selectPeriodDiaryEntries } from '../diary/queries';
import { selectJobs } from '../planning/queries';
import { getProject } from '../projects/queries';
import { getUser, type UserRow } from '../users/queries';
import { selectPeriodWorkLines } from '../work-book/queries';
import { type Names, queryNames } from '../work-book/queryNames';

export interface ReportRequest extends Period {
  project_id: string;
  sender_id: string;
  /** The default is the sender's language. */
  language?: Language;
}

export interface ReportDay {
  date: string;
  jobs: Job[];
  lines: WorkLine[];
  entries: DiaryEntry[];
}

export interface Report extends Period, Names {
  language: Language;
  company: Company;
  project: Project;
  sender: UserRow;
  issueDate: string;
  /** Every day of the period, in ascending order. */
  days: ReportDay[];
}

async function queryDays(scope: TenantScope, request: ReportRequest): Promise<ReportDay[]> {
  const lines = await selectPeriodWorkLines(scope, request).orderBy('hours', 'desc').orderBy('id').execute();
  const entries = await selectPeriodDiaryEntries(scope, request).orderBy('updated_at').execute();
  const jobs = await selectJobs(scope)
    .where('project_id', '=', request.project_id)
    .where('published', '=', true)
    .where('date', '>=', request.from)
    .where('date', '<=', request.to)
    .execute();

  const dates = Array.from({ length: countPeriodDays(request) }, (_, index) => addDaysToDate(request.from, index));
  return dates.map((date) => ({
    date,
    jobs: jobs.filter((job) => job.date === date),
    lines: lines.filter((line) => line.date === date),
    entries: entries.filter((entry) => entry.date === date),
  }));
}

export async function queryReport(scope: TenantScope, request: ReportRequest): Promise<Report> {
  const project = await getProject(scope, request.project_id);
  const company = await getCompany(scope);
  const sender = await getUser(scope, request.sender_id);
  const language = request.language ?? sender.language;
  return {
    ...(await queryNames(scope, language)),
    from: request.from,
    to: request.to,
    language,
    company,
    project,
    sender,
    issueDate: getLocalDate(scope.now, company.time_zone),
    days: await queryDays(scope, request),
  };
}
