import { randomUUID } from 'node:crypto';
import { type Asset, AssetInputSchema } from '@groundworks/domain/assets/schemas';
import {
  createChoiceCellSchema,
  DateCellSchema,
  IdentifierCellSchema,
  NameCellSchema,
} from '@groundworks/domain/imports/cellSchemas';
import { activeChoices, assetKindChoices } from '@groundworks/domain/imports/importColumns';
import * as v from 'valibot';
import type { ActorScope } from '../../database/transactions';
import { selectAssets } from '../assets/queries';
import { selectChecklistTemplates } from '../checks/queries';
import { createLookup, getReferenceError, type Lookup, normalizeKey, queryUserLookup } from './createLookup';
import {
  getFinalRecords,
  type Importer,
  type ImportRow,
  isResolvedRow,
  type ResolvedRow,
  type RowError,
  type RowResult,
} from './Importer';
import { upsertRecords } from './queries';

const RowSchema = v.partial(
  v.object({
    name: NameCellSchema,
    kind: createChoiceCellSchema(assetKindChoices),
    reg_no: IdentifierCellSchema,
    tracker_id: IdentifierCellSchema,
    inspection_due_date: DateCellSchema,
    is_active: createChoiceCellSchema(activeChoices),
    // In a file, these two hold names.
    default_driver_id: NameCellSchema,
    checklist_id: NameCellSchema,
  }),
);
type RowValues = v.InferOutput<typeof RowSchema>;

const STORED_FIELDS = v.keyof(RowSchema).options;
type AssetRecord = Pick<Asset, 'id' | keyof RowValues>;

interface Lookups {
  findAssets: (values: RowValues) => Asset[];
  findUsers: Lookup<{ id: string }>;
  findTemplates: Lookup<{ id: string }>;
}

/** Two trucks can share a name, so a name never matches an asset that has another registration than the row. */
function createAssetLookup(assets: Asset[], rows: ImportRow<RowValues>[]): Lookups['findAssets'] {
  const findByRegistration = createLookup(assets, (asset) => [asset.reg_no]);
  const matchedAssets = new Set(rows.flatMap((row) => findByRegistration(row.values.reg_no)));
  const unmatchedAssets = assets.filter((asset) => !matchedAssets.has(asset));
  const findByName = createLookup(unmatchedAssets, (asset) => [asset.name]);

  return ({ name, reg_no }) => {
    const matches = findByRegistration(reg_no);
    if (matches.length > 0) return matches;
    return findByName(name).filter((asset) => reg_no === undefined || asset.reg_no === null);
  };
}

function resolveRow({ rowNumber, values }: ImportRow<RowValues>, lookups: Lookups): RowResult<AssetRecord> {
  const [storedRecord, otherMatch] = lookups.findAssets(values);
  const keyField = values.reg_no === undefined ? 'name' : 'reg_no';
  if (otherMatch) return { rowNumber, field: keyField, reason: 'ambiguous_match' };
  if (!storedRecord && values.name === undefined) return { rowNumber, field: 'name', reason: 'missing_value' };
  if (!storedRecord && values.kind === undefined) return { rowNumber, field: 'kind', reason: 'missing_value' };
  const driverError = getReferenceError(lookups.findUsers, values.default_driver_id);
  if (driverError) return { rowNumber, field: 'default_driver_id', reason: driverError };
  const checklistError = getReferenceError(lookups.findTemplates, values.checklist_id);
  if (checklistError) return { rowNumber, field: 'checklist_id', reason: checklistError };

  const input = v.parse(AssetInputSchema, {
    ...storedRecord,
    ...values,
    default_driver_id: lookups.findUsers(values.default_driver_id)[0]?.id ?? storedRecord?.default_driver_id,
    checklist_id: lookups.findTemplates(values.checklist_id)[0]?.id ?? storedRecord?.checklist_id,
  });
  const key = normalizeKey(input.reg_no ?? input.name);
  return { rowNumber, key, keyField, record: { ...input, id: storedRecord?.id ?? randomUUID() }, storedRecord };
}

/** Compares the assets as they will be after the import, so that a file can move a tracker or swap two. */
function findTrackerErrors(storedAssets: Asset[], rows: ResolvedRow<AssetRecord>[]): RowError[] {
  const countsByTrackerId = new Map<string | null, number>();
  for (const { tracker_id } of getFinalRecords(storedAssets, rows)) {
    countsByTrackerId.set(tracker_id, (countsByTrackerId.get(tracker_id) ?? 0) + 1);
  }
  return rows
    .filter(({ record, storedRecord }) => record.tracker_id !== null && record.tracker_id !== storedRecord?.tracker_id)
    .filter(({ record }) => (countsByTrackerId.get(record.tracker_id) ?? 0) > 1)
    .map(({ rowNumber }) => ({ rowNumber, field: 'tracker_id', reason: 'tracker_in_use' }));
}

async function resolveRows(scope: ActorScope, rows: ImportRow<RowValues>[]): Promise<RowResult<AssetRecord>[]> {
  const assets = await selectAssets(scope).execute();
  const lookups: Lookups = {
    findAssets: createAssetLookup(assets, rows),
    findUsers: await queryUserLookup(scope),
    findTemplates: createLookup(await selectChecklistTemplates(scope).execute(), (template) => [template.name]),
  };
  const results = rows.map((row) => resolveRow(row, lookups));
  return [...results, ...findTrackerErrors(assets, results.filter(isResolvedRow))];
}

async function writeChanges(scope: ActorScope, changes: ResolvedRow<AssetRecord>[]): Promise<void> {
  // Position ingest locks assets in id order. Locking them in the file's order could deadlock with it.
  await selectAssets(scope).clearSelect().select('id').orderBy('id').forUpdate().execute();
  await upsertRecords(scope, 'assets', STORED_FIELDS, changes);
}

/** A row is matched by its registration, or else by its name. */
export const assetImporter: Importer<RowValues, AssetRecord> = {
  kind: 'assets',
  rowSchema: RowSchema,
  storedFields: STORED_FIELDS,
  resolveRows,
  writeChanges,
};
