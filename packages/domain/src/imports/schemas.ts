import * as v from 'valibot';

export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 5000;

export const ImportKindSchema = v.picklist(['users', 'assets', 'projects']);
export type ImportKind = v.InferOutput<typeof ImportKindSchema>;

export const ImportErrorReasonSchema = v.picklist([
  'missing_column',
  'duplicate_column',
  'malformed_quotes',
  'extra_cells',
  'missing_value',
  'too_long',
  'invalid_email',
  'invalid_choice',
  'invalid_date',
  'ambiguous_date',
  'invalid_number',
  'ambiguous_number',
  'rounded_number',
  'out_of_range',
  'duplicate_row',
  'no_match',
  'ambiguous_match',
  'email_in_use',
  'tracker_in_use',
  'deletion_requested',
  'last_admin',
]);
export type ImportErrorReason = v.InferOutput<typeof ImportErrorReasonSchema>;

const ImportErrorSchema = v.object({
  /** The row number that a spreadsheet program shows. */
  row: v.number(),
  /** The header as written in the file, or the English name of a missing column. Null when the whole row is at fault. */
  column: v.nullable(v.string()),
  /** The column's key in `importColumns`. */
  field: v.nullable(v.string()),
  value: v.string(),
  reason: ImportErrorReasonSchema,
});
export type ImportError = v.InferOutput<typeof ImportErrorSchema>;

const ImportChangeSchema = v.object({
  row: v.number(),
  name: v.string(),
  action: v.picklist(['create', 'update']),
  /** The fields that an update changes. */
  fields: v.array(v.string()),
});
export type ImportChange = v.InferOutput<typeof ImportChangeSchema>;

/** The counts cover the whole file. `errors` and `changes` list only the first rows. */
export const ImportResultSchema = v.object({
  created_count: v.number(),
  updated_count: v.number(),
  unchanged_count: v.number(),
  error_count: v.number(),
  errors: v.array(ImportErrorSchema),
  changes: v.array(ImportChangeSchema),
  ignored_columns: v.array(v.string()),
  ignored_sheets: v.array(v.string()),
});
export type ImportResult = v.InferOutput<typeof ImportResultSchema>;
