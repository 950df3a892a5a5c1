import * as v from 'valibot';

export const MAX_BATCH_SIZE = 5000;

const EXAMPLE_RECORD = {
  tracker_id: 'TRK-4471',
  at: '2026-05-12T07:41:09Z',
  lat: 59.3312,
  lon: 18.0581,
  speed_kmh: 38.5,
  ignition: true,
};

/** Checks no record, so that an invalid one cannot fail its batch. `validateRecord` does that. */
export const IngestBodySchema = v.pipe(
  v.unknown(),
  v.check((body) => typeof body === 'object' && body !== null, 'must be a record or an array of records'),
  v.description(`One record, or an array of at most ${MAX_BATCH_SIZE}. ignition may be null or left out.`),
  v.metadata({ examples: [EXAMPLE_RECORD] }),
  v.transform((body): unknown[] => (Array.isArray(body) ? body : [body])),
  v.maxLength(MAX_BATCH_SIZE, (issue) => `must have at most ${MAX_BATCH_SIZE} records, received ${issue.received}`),
);

const RejectionCodeSchema = v.picklist([
  'invalid_record',
  'invalid_coordinates',
  'invalid_timestamp',
  'timestamp_in_future',
  'timestamp_too_old',
  'unknown_tracker',
]);
export type RejectionCode = v.InferOutput<typeof RejectionCodeSchema>;

export const IngestResultSchema = v.object({
  accepted_count: v.number(),
  rejections: v.array(v.object({ index: v.number(), code: RejectionCodeSchema })),
});
export type IngestResult = v.InferOutput<typeof IngestResultSchema>;
