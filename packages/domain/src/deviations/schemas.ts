import * as v from 'valibot';
import {
  IdSchema,
  LatitudeSchema,
  LongitudeSchema,
  OptionalIdSchema,
  OptionalTextSchema,
  PhotoIdsSchema,
  recordEntries,
  RequiredTextSchema,
  TimestampSchema,
} from '../common/fields';

export const DEVIATION_CATEGORIES = ['damage', 'safety', 'delay', 'environment', 'other'] as const;
const DeviationCategorySchema = v.picklist(DEVIATION_CATEGORIES);
export type DeviationCategory = v.InferOutput<typeof DeviationCategorySchema>;

/** In ascending order. */
export const DEVIATION_SEVERITIES = ['low', 'medium', 'high'] as const;
const DeviationSeveritySchema = v.picklist(DEVIATION_SEVERITIES);
export type DeviationSeverity = v.InferOutput<typeof DeviationSeveritySchema>;

export const DEVIATION_STATUSES = ['open', 'in_progress', 'closed'] as const;
export const DeviationStatusSchema = v.picklist(DEVIATION_STATUSES);
export type DeviationStatus = v.InferOutput<typeof DeviationStatusSchema>;

const StatusChangeSchema = v.object({
  id: v.optional(v.string()),
  status: DeviationStatusSchema,
  comment: v.string(),
  user_id: v.string(),
  changed_at: v.string(),
});
export type StatusChange = v.InferOutput<typeof StatusChangeSchema>;

export const StatusChangeInputSchema = v.object({
  /** With it, a repeated request changes nothing even when it arrives after a later change. */
  id: v.optional(IdSchema),
  status: DeviationStatusSchema,
  comment: OptionalTextSchema,
});
export type StatusChangeInput = v.InferOutput<typeof StatusChangeInputSchema>;

export const DeviationSchema = v.object({
  ...recordEntries,
  project_id: v.nullable(v.string()),
  asset_id: v.nullable(v.string()),
  reporter_id: v.string(),
  category: DeviationCategorySchema,
  severity: DeviationSeveritySchema,
  text: v.string(),
  lat: v.nullable(v.number()),
  lon: v.nullable(v.number()),
  photo_ids: v.array(v.string()),
  status: DeviationStatusSchema,
  close_comment: v.nullable(v.string()),
  status_changes: v.array(StatusChangeSchema),
  /** The day of `created_at` in the company's time zone. */
  date: v.string(),
  created_at: v.string(),
  updated_at: v.string(),
});
export type Deviation = v.InferOutput<typeof DeviationSchema>;

export const DeviationInputSchema = v.pipe(
  v.object({
    project_id: OptionalIdSchema,
    /** Fixed at creation, because it decides who may read the deviation. */
    asset_id: OptionalIdSchema,
    category: DeviationCategorySchema,
    severity: DeviationSeveritySchema,
    text: RequiredTextSchema,
    lat: v.nullish(LatitudeSchema, null),
    lon: v.nullish(LongitudeSchema, null),
    photo_ids: PhotoIdsSchema,
    /** When it was reported, which can be long before it is sent. Fixed at creation. */
    created_at: v.optional(TimestampSchema),
    updated_at: v.optional(TimestampSchema),
  }),
  v.check(({ lat, lon }) => (lat === null) === (lon === null), 'lat and lon must both be set or both be null'),
);
export type DeviationFields = v.InferInput<typeof DeviationInputSchema>;
export type DeviationInput = v.InferOutput<typeof DeviationInputSchema>;

/** A deviation matches when it equals every field that is present. */
export const DeviationFilterSchema = v.partial(
  v.object({
    status: DeviationStatusSchema,
    category: DeviationCategorySchema,
    severity: DeviationSeveritySchema,
    reporter_id: IdSchema,
    project_id: IdSchema,
    asset_id: IdSchema,
  }),
);
export type DeviationFilter = v.InferOutput<typeof DeviationFilterSchema>;
