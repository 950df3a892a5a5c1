import * as v from 'valibot';
import {
  DateSchema,
  IdSchema,
  OptionalNameSchema,
  OptionalTextSchema,
  PhotoIdsSchema,
  recordEntries,
  TimestampSchema,
} from '../common/fields';

export const DiaryEntrySchema = v.object({
  ...recordEntries,
  project_id: v.string(),
  author_id: v.string(),
  date: v.string(),
  weather: v.string(),
  text: v.string(),
  photo_ids: v.array(v.string()),
  updated_at: v.string(),
});
export type DiaryEntry = v.InferOutput<typeof DiaryEntrySchema>;

export const diaryContentEntries = { weather: OptionalNameSchema, text: OptionalTextSchema, photo_ids: PhotoIdsSchema };

export function hasDiaryContent({ text, photo_ids }: Pick<DiaryEntry, 'text' | 'photo_ids'>): boolean {
  return text !== '' || photo_ids.length > 0;
}

export const DiaryEntryInputSchema = v.pipe(
  v.object({ ...diaryContentEntries, project_id: IdSchema, date: DateSchema, updated_at: v.optional(TimestampSchema) }),
  v.check((entry) => hasDiaryContent(entry), 'text and photo_ids must not both be empty'),
);
export type DiaryEntryInput = v.InferOutput<typeof DiaryEntryInputSchema>;

const WeatherConditionSchema = v.picklist([
  'clear',
  'partly_cloudy',
  'overcast',
  'fog',
  'showers',
  'rain',
  'heavy_rain',
  'thunder',
  'sleet',
  'snow',
]);
export type WeatherCondition = v.InferOutput<typeof WeatherConditionSchema>;

const WeatherSchema = v.object({
  condition: v.nullable(WeatherConditionSchema),
  temperature_celsius: v.nullable(v.number()),
  wind_speed_mps: v.nullable(v.number()),
});
export type Weather = v.InferOutput<typeof WeatherSchema>;

export const SiteWeatherSchema = v.object({ weather: v.nullable(WeatherSchema) });
