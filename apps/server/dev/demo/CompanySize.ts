import * as v from 'valibot';

/**
 * - `empty`: only the three demo accounts.
 * - `minimal`: people, assets and projects, but no work.
 * - `normal`: adds about a week of work.
 * - `large`: grows to 60 people, 80 assets and 30 projects, with long names.
 */
export const CompanySizeSchema = v.optional(v.picklist(['empty', 'minimal', 'normal', 'large']), 'normal');

export type CompanySize = v.InferOutput<typeof CompanySizeSchema>;
