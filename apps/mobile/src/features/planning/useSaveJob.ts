import { type CopyResult, CopyResultSchema, type Job, JobSchema } from '@groundworks/domain/planning/schemas';
import { getNextUpdatedAt } from '@groundworks/domain/sync/getNextUpdatedAt';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { UseMutationResult } from '@tanstack/react-query';
import { useDependencies } from '../../ports/Dependencies';
import { useServerMutation } from '../../sync/useServerMutation';
import type { JobFormOutput } from './JobFormSchema';

/** Saves the job `id`, and then repeats it when the form says so. Both requests are safe to retry. */
export function useSaveJob(
  id: string,
  storedJob: Job | undefined,
  onSaved: (toastTitle: string) => void,
): UseMutationResult<CopyResult | null, Error, JobFormOutput> {
  const { t } = useLingui();
  const { clock } = useDependencies();

  function describeRepeat({ created_count: createdCount, skipped_count: skippedCount }: CopyResult): string {
    if (skippedCount > 0) return t`Copied: ${createdCount}. Left out: ${skippedCount}.`;
    return t`${plural(createdCount, { one: 'Repeated on # day', other: 'Repeated on # days' })}`;
  }

  return useServerMutation(
    async (api, { repeat_to: to, repeat_weekdays: weekdays, ...input }: JobFormOutput) => {
      const body = { ...input, updated_at: getNextUpdatedAt(storedJob, clock.getCurrentTime()) };
      await api.fetchJson({ method: 'PUT', path: `/jobs/${id}`, body }, JobSchema);
      if (to === null) return null;
      return api.fetchJson({ method: 'POST', path: `/jobs/${id}/repeat`, body: { to, weekdays } }, CopyResultSchema);
    },
    (repeatResult) => onSaved(repeatResult ? describeRepeat(repeatResult) : t`Saved`),
  );
}
