import * as v from 'valibot';
import { AttachmentSchema } from '../attachments/schemas';
import {
  DateSchema,
  IdSchema,
  NameSchema,
  NullableNameSchema,
  OptionalIdSchema,
  recordEntries,
  TimestampSchema,
} from '../common/fields';

export const AssetKindSchema = v.picklist(['machine', 'vehicle']);
export type AssetKind = v.InferOutput<typeof AssetKindSchema>;

export const AssetSchema = v.object({
  ...recordEntries,
  kind: AssetKindSchema,
  name: v.string(),
  reg_no: v.nullable(v.string()),
  tracker_id: v.nullable(v.string()),
  checklist_id: v.nullable(v.string()),
  default_driver_id: v.nullable(v.string()),
  inspection_due_date: v.nullable(v.string()),
  out_of_service: v.boolean(),
  is_active: v.boolean(),
  updated_at: v.string(),
});
export type Asset = v.InferOutput<typeof AssetSchema>;

export const AssetInputSchema = v.object({
  kind: AssetKindSchema,
  name: NameSchema,
  reg_no: NullableNameSchema,
  tracker_id: NullableNameSchema,
  checklist_id: OptionalIdSchema,
  default_driver_id: OptionalIdSchema,
  inspection_due_date: v.nullish(DateSchema, null),
  /** When left out, a new asset is in service and a stored asset keeps the stored value. */
  out_of_service: v.optional(v.boolean()),
  is_active: v.optional(v.boolean(), true),
  updated_at: v.optional(TimestampSchema),
});
export type AssetInput = v.InferOutput<typeof AssetInputSchema>;

export const AssetStatusInputSchema = v.object({ out_of_service: v.boolean() });

export const MAX_ASSET_DOCUMENT_COUNT = 30;

export const AssetDocumentSchema = v.object({
  ...recordEntries,
  asset_id: v.string(),
  attachment: AttachmentSchema,
  created_at: v.string(),
});
export type AssetDocument = v.InferOutput<typeof AssetDocumentSchema>;

export const AssetDocumentInputSchema = v.object({ asset_id: IdSchema, attachment_id: IdSchema });
export type AssetDocumentInput = v.InferOutput<typeof AssetDocumentInputSchema>;
