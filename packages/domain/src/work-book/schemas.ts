import Big from 'big.js';
import * as v from 'valibot';
import {
  DateSchema,
  IdSchema,
  NullableNameSchema,
  OptionalIdSchema,
  recordEntries,
  TimestampSchema,
} from '../common/fields';

export const MAX_HOURS = 24;
const MAX_QUANTITY = 999_999_999;

export const QuantityUnitSchema = v.picklist(['t', 'm3', 'm', 'm2', 'pcs', 'loads']);
export type QuantityUnit = v.InferOutput<typeof QuantityUnitSchema>;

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

/** Refuses what the database column would round. */
function createDecimalSchema(maxValue: number, scale: number): v.GenericSchema<number> {
  return v.pipe(
    v.number(),
    v.minValue(0),
    v.maxValue(maxValue),
    v.check(
      (value) => Number.isFinite(value) && new Big(value).round(scale).eq(value),
      (issue) => `value must have at most ${scale} decimals, received ${issue.received}`,
    ),
  );
}

export const HoursSchema = createDecimalSchema(MAX_HOURS, 2);
export const QuantitySchema = createDecimalSchema(MAX_QUANTITY, 3);

export const workLineInputEntries = {
  date: DateSchema,
  /** The default is the caller. Only a foreman may name someone else, and a stored line keeps its user. */
  user_id: v.optional(IdSchema),
  asset_id: OptionalIdSchema,
  hours: v.optional(HoursSchema, 0),
  material: NullableNameSchema,
  quantity: v.nullish(QuantitySchema, null),
  quantity_unit: v.nullish(QuantityUnitSchema, null),
};

export function hasWorkContent(line: Pick<WorkLine, 'hours' | 'material' | 'quantity'>): boolean {
  return line.hours > 0 || line.material !== null || line.quantity !== null;
}

export const WorkLineInputSchema = v.pipe(
  v.object({ ...workLineInputEntries, project_id: IdSchema, updated_at: v.optional(TimestampSchema) }),
  v.check((line) => hasWorkContent(line), 'hours must be above 0 when material and quantity are null'),
);
export type WorkLineInput = v.InferOutput<typeof WorkLineInputSchema>;

const HoursTotalSchema = v.object({ id: v.string(), hours: v.number() });
export type HoursTotal = v.InferOutput<typeof HoursTotalSchema>;

const MaterialTotalSchema = v.object({
  material: v.nullable(v.string()),
  quantity: v.number(),
  quantity_unit: v.nullable(QuantityUnitSchema),
});
export type MaterialTotal = v.InferOutput<typeof MaterialTotalSchema>;

export const WorkTotalsSchema = v.object({
  hours: v.number(),
  users: v.array(HoursTotalSchema),
  assets: v.array(HoursTotalSchema),
  materials: v.array(MaterialTotalSchema),
});
export type WorkTotals = v.InferOutput<typeof WorkTotalsSchema>;
