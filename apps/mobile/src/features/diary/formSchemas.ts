import { DateSchema } from '@groundworks/domain/common/fields';
import { diaryContentEntries, hasDiaryContent } from '@groundworks/domain/diary/schemas';
import * as v from 'valibot';
import { HoursTextSchema } from '../work-book/formSchemas';

export const DiaryEntryFormSchema = v.pipe(
  v.object({ ...diaryContentEntries, date: DateSchema }),
  v.forward(
    v.check((entry) => hasDiaryContent(entry), 'non_empty'),
    ['text'],
  ),
);
export type DiaryEntryFormOutput = v.InferOutput<typeof DiaryEntryFormSchema>;

export interface CloseDayInput extends Omit<v.InferInput<typeof DiaryEntryFormSchema>, 'date'> {
  /** The hours that the user has edited, by field key. */
  hours: Record<string, string | undefined>;
}

export interface CloseDayOutput extends Omit<DiaryEntryFormOutput, 'date'> {
  hours: Record<string, number>;
}

/** Hours may be saved alone. Typed weather may not, because it is stored only with an entry. */
function canCloseDay(day: CloseDayOutput): boolean {
  return hasDiaryContent(day) || (day.weather === '' && Object.values(day.hours).some((hours) => hours > 0));
}

export function createCloseDaySchema(
  hourFields: { key: string; defaultText: string }[],
): v.GenericSchema<CloseDayInput, CloseDayOutput> {
  const hourEntries = hourFields.map(
    ({ key, defaultText }) => [key, v.optional(HoursTextSchema, defaultText)] as const,
  );
  return v.pipe(
    v.object({ ...diaryContentEntries, hours: v.object(Object.fromEntries(hourEntries)) }),
    v.forward(
      v.check((day) => canCloseDay(day), 'non_empty'),
      ['text'],
    ),
  );
}
