import * as v from 'valibot';
import { recordEntries } from '../common/fields';

export const DeviationCategorySchema = v.picklist(['damage', 'safety', 'environment', 'delay', 'other']);
export const DeviationSeveritySchema = v.picklist(['low', 'medium', 'high']);
export const DeviationStatusSchema = v.picklist(['open', 'in_progress', 'closed']);

const StatusChangeSchema = v.object({
  status: DeviationStatusSchema,
  comment: v.string(),
  user_id: v.string(),
  changed_at: v.string(),
});
export type StatusChange = v.InferOutput<typeof StatusChangeSchema>;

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
  created_at: v.string(),
  updated_at: v.string(),
});
export type Deviation = v.InferOutput<typeof DeviationSchema>;
