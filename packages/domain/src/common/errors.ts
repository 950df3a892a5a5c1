import * as v from 'valibot';

export const ErrorResponseSchema = v.object({ error: v.object({ code: v.string(), message: v.string() }) });
export type ErrorResponse = v.InferOutput<typeof ErrorResponseSchema>;
