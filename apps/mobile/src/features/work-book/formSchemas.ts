import { IdSchema } from '@groundworks/domain/common/fields';
import {
  hasWorkContent,
  HoursSchema,
  QuantitySchema,
  workLineInputEntries,
} from '@groundworks/domain/work-book/schemas';
import * as v from 'valibot';
import { DecimalTextSchema } from '../../ui/forms/DecimalTextSchema';

export const HoursTextSchema = v.pipe(
  v.string(),
  v.transform((text) => text.trim() || '0'),
  DecimalTextSchema,
  HoursSchema,
);

const QuantityTextSchema = v.pipe(
  v.string(),
  v.transform((text) => text.trim() || null),
  v.nullable(v.pipe(DecimalTextSchema, QuantitySchema)),
);

export const WorkLineFormSchema = v.pipe(
  v.object({ ...workLineInputEntries, user_id: IdSchema, hours: HoursTextSchema, quantity: QuantityTextSchema }),
  v.forward(
    v.check((line) => hasWorkContent(line), 'non_empty'),
    ['hours'],
  ),
  v.forward(
    v.check((line) => line.quantity === null || line.quantity_unit !== null, 'picklist'),
    ['quantity_unit'],
  ),
);
export type WorkLineFormInput = v.InferInput<typeof WorkLineFormSchema>;
export type WorkLineFormOutput = v.InferOutput<typeof WorkLineFormSchema>;
