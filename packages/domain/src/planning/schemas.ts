import * as v from 'valibot';
import {
  DateSchema,
  IdSchema,
  OptionalIdSchema,
  OptionalTextSchema,
  recordEntries,
  TimeSchema,
  TimestampSchema,
} from '../common/fields';

export const JobSchema = v.object({
  ...recordEntries,
  project_id: v.string(),
  date: v.string(),
  start_time: v.string(),
  /** A time before `start_time` is on the next day. */
  end_time: v.string(),
  user_id: v.string(),
  asset_id: v.nullable(v.string()),
  notes: v.string(),
  published: v.boolean(),
  updated_at: v.string(),
});
export type Job = v.InferOutput<typeof JobSchema>;

export const JobInputSchema = v.pipe(
  v.object({
    project_id: IdSchema,
    date: DateSchema,
    start_time: TimeSchema,
    end_time: TimeSchema,
    user_id: IdSchema,
    asset_id: OptionalIdSchema,
    notes: OptionalTextSchema,
    updated_at: v.optional(TimestampSchema),
  }),
  v.forward(
    v.check((job) => job.start_time !== job.end_time, 'end_time must differ from start_time'),
    ['end_time'],
  ),
);
export type JobInput = v.InferOutput<typeof JobInputSchema>;

export const PublishResultSchema = v.object({ published_count: v.number() });
