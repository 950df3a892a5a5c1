import { addDaysToDate, getLocalTime } from '@groundworks/domain/common/dates';
import { DateSchema, IdSchema, TimeSchema } from '@groundworks/domain/common/fields';
import { getTimestamp } from '@groundworks/domain/trips/getTimestamp';
import { type Trip, TripDetailsSchema, TripKmSchema } from '@groundworks/domain/trips/schemas';
import type { TripTimes } from '@groundworks/domain/trips/timeRanges';
import * as v from 'valibot';
import { DecimalTextSchema } from '../../../ui/forms/DecimalTextSchema';

export const ManualTripFormSchema = v.pipe(
  v.object({
    ...TripDetailsSchema.entries,
    asset_id: IdSchema,
    date: DateSchema,
    start_time: TimeSchema,
    end_time: TimeSchema,
    km: v.pipe(DecimalTextSchema, TripKmSchema),
  }),
  v.forward(
    v.check((trip) => trip.start_time !== trip.end_time, 'end_time must differ from start_time'),
    ['end_time'],
  ),
);
export type ManualTripFormInput = v.InferInput<typeof ManualTripFormSchema>;
export type ManualTripFormOutput = v.InferOutput<typeof ManualTripFormSchema>;

type LocalTimes = Pick<ManualTripFormInput, 'date' | 'start_time' | 'end_time'>;

/** An `end_time` before `start_time` is on the next day. */
export function convertToTripTimes({ date, start_time, end_time }: LocalTimes, timeZone: string): TripTimes {
  return {
    started_at: getTimestamp(date, start_time, timeZone),
    ended_at: getTimestamp(end_time < start_time ? addDaysToDate(date, 1) : date, end_time, timeZone),
  };
}

export function convertToLocalTimes({ date, started_at, ended_at }: Trip, timeZone: string): LocalTimes {
  return { date, start_time: getLocalTime(started_at, timeZone), end_time: getLocalTime(ended_at, timeZone) };
}
