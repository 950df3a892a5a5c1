import * as v from 'valibot';

export const CompanySchema = v.object({
  id: v.string(),
  name: v.string(),
  country: v.string(),
  time_zone: v.string(),
  created_at: v.string(),
});
export type Company = v.InferOutput<typeof CompanySchema>;
