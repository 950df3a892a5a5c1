import * as v from 'valibot';
import { recordEntries } from '../common/fields';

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
