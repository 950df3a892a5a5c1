import { DateSchema } from '@groundworks/domain/common/fields';
import { isRepeatRangeValid, JobInputSchema, RepeatInputSchema } from '@groundworks/domain/planning/schemas';
import * as v from 'valibot';
import type { DraftForm } from '../../ui/forms/useDraftForm';

export const JobFormSchema = v.pipe(
  v.intersect([
    JobInputSchema,
    v.object({ repeat_to: v.nullable(DateSchema), repeat_weekdays: RepeatInputSchema.entries.weekdays.wrapped }),
  ]),
  v.forward(
    v.check(({ date, repeat_to }) => repeat_to === null || isRepeatRangeValid(date, repeat_to)),
    ['repeat_to'],
  ),
);
export type JobFormOutput = v.InferOutput<typeof JobFormSchema>;
export type JobDraftForm = DraftForm<v.InferInput<typeof JobFormSchema>, JobFormOutput>;
