import { type FieldErrors, type FieldValues, type Resolver, set } from 'react-hook-form';
import * as v from 'valibot';

/** Replaces @hookform/resolvers, whose CommonJS build adds second copies of valibot and react-hook-form to the bundle. */
export function createResolver<Input extends FieldValues, Output>(
  schema: v.GenericSchema<Input, Output>,
): Resolver<Input, unknown, Output> {
  return (values) => {
    const result = v.safeParse(schema, values, { abortPipeEarly: true });
    if (result.success) return { values: result.output, errors: {} };

    const errors: FieldErrors<Input> = {};
    for (const issue of result.issues) {
      set(errors, v.getDotPath(issue) ?? 'form', { type: issue.type, message: issue.message });
    }
    return { values: {}, errors };
  };
}
