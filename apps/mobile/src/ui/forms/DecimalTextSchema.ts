import { parseDecimal } from '@groundworks/domain/common/parseDecimal';
import * as v from 'valibot';

/** Turns a number field's text into a number. Pipe it into the domain's schema for that number. */
export const DecimalTextSchema = v.pipe(
  v.string(),
  v.rawTransform(({ dataset, addIssue, NEVER }) => {
    const result = parseDecimal(dataset.value);
    if (result.isValid) return result.value;
    addIssue({ message: result.reason });
    return NEVER;
  }),
);
