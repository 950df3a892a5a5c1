import * as v from 'valibot';
import { recordEntries } from '../common/fields';

export const TripSchema = v.object({
  ...recordEntries,
  asset_id: v.string(),
  user_id: v.nullable(v.string()),
  /** The day of `started_at` in the company's time zone. */
  date: v.string(),
  started_at: v.string(),
  ended_at: v.string(),
  start_place: v.string(),
  end_place: v.string(),
  km: v.number(),
  purpose: v.string(),
  contact_name: v.nullable(v.string()),
  type: v.picklist(['business', 'private']),
  source: v.picklist(['auto', 'manual']),
  state: v.picklist(['unconfirmed', 'confirmed']),
  updated_at: v.string(),
});
export type Trip = v.InferOutput<typeof TripSchema>;

export const OdometerReadingSchema = v.object({
  ...recordEntries,
  asset_id: v.string(),
  user_id: v.string(),
  at: v.string(),
  odometer_km: v.number(),
  updated_at: v.string(),
});
export type OdometerReading = v.InferOutput<typeof OdometerReadingSchema>;

export const GazetteerEntrySchema = v.object({
  ...recordEntries,
  name: v.string(),
  lat: v.number(),
  lon: v.number(),
  radius_m: v.number(),
  updated_at: v.string(),
});
export type GazetteerEntry = v.InferOutput<typeof GazetteerEntrySchema>;
