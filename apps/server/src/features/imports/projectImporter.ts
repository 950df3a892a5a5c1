import { randomUUID } from 'node:crypto';
import { LatitudeSchema, LongitudeSchema, RadiusSchema } from '@groundworks/domain/common/fields';
import {
  createChoiceCellSchema,
  DateCellSchema,
  DegreesCellSchema,
  EmailCellSchema,
  IdentifierCellSchema,
  NameCellSchema,
  NumberCellSchema,
} from '@groundworks/domain/imports/cellSchemas';
import { projectStatusChoices } from '@groundworks/domain/imports/importColumns';
import { type Project, ProjectInputSchema } from '@groundworks/domain/projects/schemas';
import * as v from 'valibot';
import type { ActorScope } from '../../database/transactions';
import { updateProjectMembers } from '../chat/updateProjectMembers';
import { selectProjects } from '../projects/queries';
import { createLookup, getReferenceError, type Lookup, normalizeKey, queryUserLookup } from './createLookup';
import type { Importer, ImportRow, ResolvedRow, RowResult } from './Importer';
import { upsertRecords } from './queries';

const RowSchema = v.partial(
  v.object({
    name: NameCellSchema,
    customer_name: NameCellSchema,
    customer_email: EmailCellSchema,
    site_address: NameCellSchema,
    status: createChoiceCellSchema(projectStatusChoices),
    lat: v.pipe(DegreesCellSchema, LatitudeSchema),
    lon: v.pipe(DegreesCellSchema, LongitudeSchema),
    radius_m: v.pipe(NumberCellSchema, RadiusSchema.wrapped),
    utility_locate_reference: IdentifierCellSchema,
    utility_locate_expiry_date: DateCellSchema,
    // In a file, this holds a name.
    foreman_id: NameCellSchema,
  }),
);
type RowValues = v.InferOutput<typeof RowSchema>;

const STORED_FIELDS = v.keyof(RowSchema).options;
type ProjectRecord = Pick<Project, 'id' | keyof RowValues>;

function resolveRow(
  { rowNumber, values }: ImportRow<RowValues>,
  findProjects: Lookup<Project>,
  findUsers: Lookup<{ id: string }>,
): RowResult<ProjectRecord> {
  if (values.name === undefined) return { rowNumber, field: 'name', reason: 'missing_value' };
  const [storedRecord, otherMatch] = findProjects(values.name);
  if (otherMatch) return { rowNumber, field: 'name', reason: 'ambiguous_match' };
  if ((values.lat === undefined) !== (values.lon === undefined)) {
    return { rowNumber, field: values.lat === undefined ? 'lat' : 'lon', reason: 'missing_value' };
  }
  const foremanError = getReferenceError(findUsers, values.foreman_id);
  if (foremanError) return { rowNumber, field: 'foreman_id', reason: foremanError };

  const foreman_id = findUsers(values.foreman_id)[0]?.id ?? storedRecord?.foreman_id;
  const input = v.parse(ProjectInputSchema, { ...storedRecord, ...values, foreman_id });
  const record = { ...input, id: storedRecord?.id ?? randomUUID() };
  return { rowNumber, key: normalizeKey(record.name), keyField: 'name', record, storedRecord };
}

async function resolveRows(scope: ActorScope, rows: ImportRow<RowValues>[]): Promise<RowResult<ProjectRecord>[]> {
  const findProjects = createLookup(await selectProjects(scope).execute(), (project) => [project.name]);
  const findUsers = await queryUserLookup(scope);
  return rows.map((row) => resolveRow(row, findProjects, findUsers));
}

async function writeChanges(scope: ActorScope, changes: ResolvedRow<ProjectRecord>[]): Promise<void> {
  await upsertRecords(scope, 'projects', STORED_FIELDS, changes);
  const projectIds = changes.map(({ record }) => record.id);
  await updateProjectMembers(scope, projectIds);
}

/** A row is matched by its name. */
export const projectImporter: Importer<RowValues, ProjectRecord> = {
  kind: 'projects',
  rowSchema: RowSchema,
  storedFields: STORED_FIELDS,
  resolveRows,
  writeChanges,
};
