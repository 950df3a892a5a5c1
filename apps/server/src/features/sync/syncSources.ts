import type { SyncRecords, SyncTable } from '@groundworks/domain/sync/records';
import { sql } from 'kysely';
import { filterByWindowDate, type SyncSource } from '../../database/SyncSource';
import type { Actor } from '../../database/transactions';
import { selectAssetDocuments, selectAssets } from '../assets/queries';
import { conversationSyncSource, memberSyncSource, messageSyncSource } from '../chat/syncSources';
import { selectChecklistTemplates, selectVisibleChecks } from '../checks/queries';
import { selectCompany } from '../companies/queries';
import { deviationSyncSource } from '../deviations/syncSources';
import { selectDiaryEntries } from '../diary/queries';
import { selectVisibleJobs } from '../planning/queries';
import { selectProjects } from '../projects/queries';
import { selectArchivedProjectIds } from '../projects/selectArchivedProjects';
import { reportSendSyncSource } from '../reports/syncSources';
import { gazetteerSyncSource, odometerReadingSyncSource, tripSyncSource } from '../trips/syncSources';
import { redactUser, selectUsers } from '../users/queries';
import { selectWorkLines } from '../work-book/queries';

export const SYNC_PAGE_SIZE = 500;

export const syncSources: { [Table in SyncTable]: SyncSource<SyncRecords[Table]> } = {
  companies: { selectVisible: selectCompany },
  users: { selectVisible: selectUsers, redactRecord: redactUser },
  checklist_templates: { selectVisible: selectChecklistTemplates },
  assets: { selectVisible: selectAssets },
  projects: {
    selectVisible: selectProjects,
    getInitialFilter: (_windowStartDate, scope) => sql`id NOT IN ${selectArchivedProjectIds(scope)}`,
  },
  jobs: { selectVisible: selectVisibleJobs, getInitialFilter: filterByWindowDate },
  checks: { selectVisible: selectVisibleChecks, getInitialFilter: filterByWindowDate },
  deviations: deviationSyncSource,
  trips: tripSyncSource,
  diary_entries: { selectVisible: selectDiaryEntries, getInitialFilter: filterByWindowDate },
  work_lines: { selectVisible: selectWorkLines, getInitialFilter: filterByWindowDate },
  asset_documents: { selectVisible: selectAssetDocuments },
  gazetteer_entries: gazetteerSyncSource,
  odometer_readings: odometerReadingSyncSource,
  report_sends: reportSendSyncSource,
  conversations: conversationSyncSource,
  members: memberSyncSource,
  messages: messageSyncSource,
};

export function redactRecords<Table extends SyncTable>(
  actor: Actor,
  table: Table,
  records: SyncRecords[Table][],
): SyncRecords[Table][] {
  const { redactRecord } = syncSources[table];
  return redactRecord ? records.map((record) => redactRecord(record, actor)) : records;
}

export function removeDuplicates<Item extends { id: string }>(records: Item[]): Item[] {
  return [...new Map(records.map((record) => [record.id, record])).values()];
}
