import { getFailedResults } from '../checks/getFailedResults';
import type { Check } from '../checks/schemas';
import { type Language, MAX_PHOTO_COUNT } from '../common/fields';
import type { DeviationFields } from './schemas';

/** Returns one draft for all the "Not OK" items of `check`, or null when it has none. */
export function createDeviationDraft(
  check: Check,
  projectId: string | null,
  language: Language,
): DeviationFields | null {
  const failedResults = getFailedResults(check);
  if (failedResults.length === 0) return null;

  return {
    project_id: projectId,
    asset_id: check.asset_id,
    category: 'damage',
    severity: 'medium',
    text: failedResults
      .map(({ label, note }) => (note === '' ? label[language] : `${label[language]}: ${note}`))
      .join('\n'),
    photo_ids: failedResults.flatMap((result) => result.photo_id ?? []).slice(0, MAX_PHOTO_COUNT),
  };
}
