import * as v from 'valibot';
import { DateSchema } from './fields';

export const CursorSchema = v.optional(v.pipe(v.string(), v.maxLength(1000)), '');

/** The query of a list route. `from` and `to` are inclusive. */
export const listQueryEntries = {
  from: v.optional(DateSchema, '1970-01-01'),
  to: v.optional(DateSchema, '2999-12-31'),
  cursor: CursorSchema,
};

export interface ListQuery {
  from: string;
  to: string;
  cursor: string;
}

export interface List<Item> {
  items: Item[];
  next_cursor: string | null;
}

export function createListSchema<Input, Item>(
  itemSchema: v.GenericSchema<Input, Item>,
): v.GenericSchema<List<Input>, List<Item>> {
  return v.object({ items: v.array(itemSchema), next_cursor: v.nullable(v.string()) });
}
