import * as v from 'valibot';
import {
  DateSchema,
  LatitudeSchema,
  LongitudeSchema,
  NameSchema,
  NullableNameSchema,
  OptionalEmailSchema,
  OptionalIdSchema,
  OptionalNameSchema,
  RadiusSchema,
  recordEntries,
  TimestampSchema,
} from '../common/fields';

const ProjectStatusSchema = v.picklist(['active', 'closed']);

export const ProjectSchema = v.object({
  ...recordEntries,
  name: v.string(),
  customer_name: v.string(),
  customer_email: v.string(),
  site_address: v.string(),
  status: ProjectStatusSchema,
  lat: v.nullable(v.number()),
  lon: v.nullable(v.number()),
  radius_m: v.number(),
  foreman_id: v.nullable(v.string()),
  utility_locate_reference: v.nullable(v.string()),
  utility_locate_expiry_date: v.nullable(v.string()),
  updated_at: v.string(),
});
export type Project = v.InferOutput<typeof ProjectSchema>;

export const ProjectInputSchema = v.pipe(
  v.object({
    name: NameSchema,
    customer_name: OptionalNameSchema,
    customer_email: OptionalEmailSchema,
    site_address: OptionalNameSchema,
    status: v.optional(ProjectStatusSchema, 'active'),
    lat: v.nullish(LatitudeSchema, null),
    lon: v.nullish(LongitudeSchema, null),
    radius_m: RadiusSchema,
    foreman_id: OptionalIdSchema,
    utility_locate_reference: NullableNameSchema,
    utility_locate_expiry_date: v.nullish(DateSchema, null),
    updated_at: v.optional(TimestampSchema),
  }),
  v.check(({ lat, lon }) => (lat === null) === (lon === null), 'lat and lon must both be set or both be null'),
);
export type ProjectInput = v.InferOutput<typeof ProjectInputSchema>;
