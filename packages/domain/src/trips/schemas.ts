import * as v from 'valibot';
import { DAY_MS } from '../common/dates';
import {
  createTextSchema,
  IdSchema,
  LatitudeSchema,
  LongitudeSchema,
  NameSchema,
  NullableNameSchema,
  OptionalNameSchema,
  RadiusSchema,
  recordEntries,
  TimestampSchema,
} from '../common/fields';
import { getElapsedMs } from './timeRanges';

export const MAX_PURPOSE_LENGTH = 500;

export const TRIP_TYPES = ['business', 'private'] as const;
const TripTypeSchema = v.picklist(TRIP_TYPES);
export type TripType = v.InferOutput<typeof TripTypeSchema>;

const TripStateSchema = v.picklist(['unconfirmed', 'confirmed']);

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
  type: TripTypeSchema,
  source: v.picklist(['auto', 'manual']),
  state: TripStateSchema,
  /** The driver of the private trip that ended where this trip starts. */
  private_start_user_id: v.nullish(v.string(), null),
  updated_at: v.string(),
});
export type Trip = v.InferOutput<typeof TripSchema>;

/** What a driver may change on any trip. */
export const TripDetailsSchema = v.object({
  start_place: OptionalNameSchema,
  end_place: OptionalNameSchema,
  purpose: v.nullish(createTextSchema(MAX_PURPOSE_LENGTH), ''),
  contact_name: NullableNameSchema,
  type: v.optional(TripTypeSchema, 'business'),
});
export type TripDetails = v.InferOutput<typeof TripDetailsSchema>;

export const TripKmSchema = v.pipe(v.number(), v.minValue(0.1), v.maxValue(3000));

/** What only a manual trip takes from its input. An automatic trip's values come from its positions. */
export const ManualTripSchema = v.pipe(
  v.object({ asset_id: IdSchema, started_at: TimestampSchema, ended_at: TimestampSchema, km: TripKmSchema }),
  v.forward(
    v.check(
      ({ started_at, ended_at }) => ended_at > started_at && getElapsedMs(started_at, ended_at) <= DAY_MS,
      'ended_at must be after started_at, by at most 24 hours',
    ),
    ['ended_at'],
  ),
);
export type ManualTrip = v.InferOutput<typeof ManualTripSchema>;

export const TripInputSchema = v.object({
  ...TripDetailsSchema.entries,
  asset_id: v.optional(IdSchema),
  started_at: v.optional(TimestampSchema),
  ended_at: v.optional(TimestampSchema),
  /** Wider than `TripKmSchema`, because a phone sends back an automatic trip's km, which GPS errors can inflate. */
  km: v.optional(v.pipe(v.number(), v.minValue(0), v.maxValue(1e10))),
  /** A foreman assigns the driver with it. Left out, the driver stays. */
  user_id: v.nullish(IdSchema),
  /** Left out, a stored trip keeps its state, and a new trip is confirmed. */
  state: v.optional(TripStateSchema),
  updated_at: v.optional(TimestampSchema),
});
export type TripInput = v.InferOutput<typeof TripInputSchema>;

export const OdometerReadingSchema = v.object({
  ...recordEntries,
  asset_id: v.string(),
  user_id: v.string(),
  at: v.string(),
  odometer_km: v.number(),
  updated_at: v.string(),
});
export type OdometerReading = v.InferOutput<typeof OdometerReadingSchema>;

export const OdometerKmSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(9_999_999));

export const OdometerReadingInputSchema = v.object({
  asset_id: IdSchema,
  at: TimestampSchema,
  odometer_km: OdometerKmSchema,
  updated_at: v.optional(TimestampSchema),
});
export type OdometerReadingInput = v.InferOutput<typeof OdometerReadingInputSchema>;

export const GazetteerEntrySchema = v.object({
  ...recordEntries,
  name: v.string(),
  lat: v.number(),
  lon: v.number(),
  radius_m: v.number(),
  updated_at: v.string(),
});
export type GazetteerEntry = v.InferOutput<typeof GazetteerEntrySchema>;

export const TripEndSchema = v.object({ lat: LatitudeSchema, lon: LongitudeSchema });

export const GazetteerEntryInputSchema = v.object({
  name: NameSchema,
  lat: LatitudeSchema,
  lon: LongitudeSchema,
  radius_m: RadiusSchema,
  updated_at: v.optional(TimestampSchema),
});
export type GazetteerEntryInput = v.InferOutput<typeof GazetteerEntryInputSchema>;

export const LogPeriodSchema = v.pipe(
  v.string(),
  v.regex(/^2\d{3}(-(0[1-9]|1[0-2]))?$/, (issue) => `period must be YYYY or YYYY-MM, received ${issue.received}`),
);
