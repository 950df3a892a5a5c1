import * as v from 'valibot';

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
