import type * as v from 'valibot';
import { AssetDocumentSchema, AssetSchema } from '../assets/schemas';
import { ConversationSchema, MemberSchema, MessageSchema } from '../chat/schemas';
import { ChecklistTemplateSchema, CheckSchema } from '../checks/schemas';
import { CompanySchema } from '../companies/schemas';
import { DeviationSchema } from '../deviations/schemas';
import { DiaryEntrySchema } from '../diary/schemas';
import { JobSchema } from '../planning/schemas';
import { ProjectSchema } from '../projects/schemas';
import { ReportSendSchema } from '../reports/schemas';
import { GazetteerEntrySchema, OdometerReadingSchema, TripSchema } from '../trips/schemas';
import { UserSchema } from '../users/schemas';
import { WorkLineSchema } from '../work-book/schemas';

/** In the order of a first pull: what My Day needs comes first. */
export const SYNC_TABLES = [
  'companies',
  'users',
  'checklist_templates',
  'assets',
  'projects',
  'jobs',
  'checks',
  'deviations',
  'trips',
  'diary_entries',
  'work_lines',
  'asset_documents',
  'gazetteer_entries',
  'odometer_readings',
  'report_sends',
  'conversations',
  'members',
  'messages',
] as const;
export type SyncTable = (typeof SYNC_TABLES)[number];

const schemasByTable = {
  companies: CompanySchema,
  users: UserSchema,
  checklist_templates: ChecklistTemplateSchema,
  assets: AssetSchema,
  projects: ProjectSchema,
  jobs: JobSchema,
  checks: CheckSchema,
  deviations: DeviationSchema,
  trips: TripSchema,
  diary_entries: DiaryEntrySchema,
  work_lines: WorkLineSchema,
  asset_documents: AssetDocumentSchema,
  gazetteer_entries: GazetteerEntrySchema,
  odometer_readings: OdometerReadingSchema,
  report_sends: ReportSendSchema,
  conversations: ConversationSchema,
  members: MemberSchema,
  messages: MessageSchema,
};

export type SyncRecords = { [Table in SyncTable]: v.InferOutput<(typeof schemasByTable)[Table]> };
export type SyncRecord = SyncRecords[SyncTable];

// The mapped type lets the compiler relate a generic table name to its record type.
export const recordSchemas: { [Table in SyncTable]: v.GenericSchema<unknown, SyncRecords[Table]> } = schemasByTable;
