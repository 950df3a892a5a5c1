import * as v from 'valibot';
import { recordEntries } from '../common/fields';

export const QuantityUnitSchema = v.picklist(['t', 'm3', 'm', 'm2', 'pcs', 'loads']);

export const WorkLineSchema = v.object({
  ...recordEntries,
  project_id: v.string(),
  date: v.string(),
  user_id: v.string(),
  asset_id: v.nullable(v.string()),
  hours: v.number(),
  material: v.nullable(v.string()),
  quantity: v.nullable(v.number()),
  quantity_unit: v.nullable(QuantityUnitSchema),
  updated_at: v.string(),
});
export type WorkLine = v.InferOutput<typeof WorkLineSchema>;
