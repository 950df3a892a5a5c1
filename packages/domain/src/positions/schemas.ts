import * as v from 'valibot';
import { NameSchema } from '../common/fields';

export const POSITION_RETENTION_DAYS = 90;

export interface Coordinates {
  lat: number;
  lon: number;
}

export const PositionSchema = v.object({
  asset_id: v.string(),
  at: v.string(),
  lat: v.number(),
  lon: v.number(),
  speed_kmh: v.number(),
  /** Null when the tracker reports no ignition. */
  ignition: v.nullable(v.boolean()),
});
export type Position = v.InferOutput<typeof PositionSchema>;

export const IngestTokenSchema = v.object({ id: v.string(), name: v.string(), created_at: v.string() });
export type IngestToken = v.InferOutput<typeof IngestTokenSchema>;

export const IngestTokenInputSchema = v.object({ name: NameSchema });

export const CreatedIngestTokenSchema = v.object({ id: v.string(), token: v.string() });
export type CreatedIngestToken = v.InferOutput<typeof CreatedIngestTokenSchema>;

export const TrackerSchema = v.object({
  tracker_id: v.string(),
  /** Null when no active asset has this `tracker_id`. */
  asset_id: v.nullable(v.string()),
  /** When the server last received a record, accepted or not. */
  last_contact_at: v.nullable(v.string()),
});
export type Tracker = v.InferOutput<typeof TrackerSchema>;

export const MapSettingsSchema = v.object({ style_url: v.string() });
