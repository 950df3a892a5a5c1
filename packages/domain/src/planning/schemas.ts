import * as v from 'valibot';
import { countDaysBetween } from '../common/dates';
import {
  DateSchema,
  IdSchema,
  OptionalIdSchema,
  OptionalTextSchema,
  recordEntries,
  TimeSchema,
  TimestampSchema,
} from '../common/fields';
import { WORK_WEEKDAYS } from './calendar';

export const MAX_REPEAT_DAY_COUNT = 62;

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

const WeekdaySchema = v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(7));

export const RepeatInputSchema = v.object({
  to: DateSchema,
  /** 1 is Monday and 7 is Sunday. */
  weekdays: v.optional(v.pipe(v.array(WeekdaySchema), v.minLength(1), v.maxLength(7)), WORK_WEEKDAYS),
});
export type RepeatInput = v.InferOutput<typeof RepeatInputSchema>;

export function isRepeatRangeValid(jobDate: string, lastDate: string): boolean {
  const dayCount = countDaysBetween(jobDate, lastDate);
  return dayCount >= 1 && dayCount <= MAX_REPEAT_DAY_COUNT;
}

export const CopyResultSchema = v.object({ created_count: v.number(), skipped_count: v.number() });
export type CopyResult = v.InferOutput<typeof CopyResultSchema>;
