import * as v from 'valibot';
import { AssetKindSchema } from '../assets/schemas';
import {
  DateSchema,
  IdSchema,
  NameSchema,
  OptionalIdSchema,
  OptionalTextSchema,
  recordEntries,
  TimestampSchema,
} from '../common/fields';

export const MAX_CHECKLIST_ITEM_COUNT = 60;

const LabelSchema = v.object({ en: v.string(), sv: v.string() });
const LabelInputSchema = v.object({ en: NameSchema, sv: NameSchema });

function hasUniqueValues(values: string[]): boolean {
  return new Set(values).size === values.length;
}

const ChecklistItemSchema = v.object({ id: v.string(), label: LabelSchema });
export type ChecklistItem = v.InferOutput<typeof ChecklistItemSchema>;

export const ChecklistTemplateSchema = v.object({
  ...recordEntries,
  name: v.string(),
  asset_kind: AssetKindSchema,
  /** The template of every asset of this kind that has no `checklist_id`. */
  is_default: v.boolean(),
  items: v.array(ChecklistItemSchema),
  updated_at: v.string(),
});
export type ChecklistTemplate = v.InferOutput<typeof ChecklistTemplateSchema>;

export const ChecklistTemplateInputSchema = v.object({
  name: NameSchema,
  asset_kind: AssetKindSchema,
  items: v.pipe(
    v.array(v.object({ id: NameSchema, label: LabelInputSchema })),
    v.nonEmpty(),
    v.maxLength(MAX_CHECKLIST_ITEM_COUNT),
    v.check((items) => hasUniqueValues(items.map((item) => item.id)), 'item ids must be unique'),
  ),
  updated_at: v.optional(TimestampSchema),
});
export type ChecklistTemplateInput = v.InferOutput<typeof ChecklistTemplateInputSchema>;

export const CheckAnswerSchema = v.picklist(['ok', 'not_ok', 'na']);
export type CheckAnswer = v.InferOutput<typeof CheckAnswerSchema>;

const CheckResultSchema = v.object({
  item_id: v.string(),
  label: LabelSchema,
  result: CheckAnswerSchema,
  note: v.string(),
  photo_id: v.nullable(v.string()),
});
export type CheckResult = v.InferOutput<typeof CheckResultSchema>;

export const CheckSchema = v.object({
  ...recordEntries,
  asset_id: v.string(),
  user_id: v.string(),
  date: v.string(),
  results: v.array(CheckResultSchema),
  submitted_at: v.string(),
});
export type Check = v.InferOutput<typeof CheckSchema>;

export const CheckInputSchema = v.object({
  asset_id: IdSchema,
  date: DateSchema,
  results: v.pipe(
    v.array(
      v.object({
        item_id: NameSchema,
        /** The wording that the user answered. When left out, the asset's current template supplies it. */
        label: v.optional(LabelInputSchema),
        result: CheckAnswerSchema,
        note: OptionalTextSchema,
        photo_id: OptionalIdSchema,
      }),
    ),
    v.nonEmpty(),
    v.maxLength(MAX_CHECKLIST_ITEM_COUNT),
    v.check((results) => hasUniqueValues(results.map((result) => result.item_id)), 'item_id values must be unique'),
  ),
  submitted_at: v.optional(TimestampSchema),
});
export type CheckInput = v.InferOutput<typeof CheckInputSchema>;
