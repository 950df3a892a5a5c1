import { addDaysToDate } from '@groundworks/domain/common/dates';
import { type CopyResult, CopyResultSchema } from '@groundworks/domain/planning/schemas';
import { SYNC_WINDOW_DAYS } from '@groundworks/domain/sync/schemas';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { UseMutationResult } from '@tanstack/react-query';
import { useDependencies } from '../../ports/Dependencies';
import { useServerMutation } from '../../sync/useServerMutation';
import { useJobsBetween } from './queries';

interface PlanCopy {
  /** The planned days of the two weeks before the target date, latest first. Undefined while loading. */
  sourceDays: { date: string; jobCount: number }[] | undefined;
  /** Takes the date to copy from. */
  mutation: UseMutationResult<CopyResult, Error, string>;
}

export function usePlanCopy(targetDate: string): PlanCopy {
  const { t } = useLingui();
  const { dialogs } = useDependencies();
  const jobs = useJobsBetween(addDaysToDate(targetDate, -SYNC_WINDOW_DAYS), addDaysToDate(targetDate, -1));
  const sourceDays =
    jobs &&
    [...new Set(jobs.map((job) => job.date))]
      .sort()
      .reverse()
      .map((date) => ({ date, jobCount: jobs.filter((job) => job.date === date).length }));

  function showResult({ created_count: createdCount, skipped_count: skippedCount }: CopyResult): void {
    const title =
      skippedCount === 0
        ? t`${plural(createdCount, { 0: 'That day has no jobs', one: '# job copied', other: '# jobs copied' })}`
        : t`Copied: ${createdCount}. Left out: ${skippedCount}.`;
    dialogs.showToast(title, createdCount > 0 ? 'success' : 'error');
  }

  const mutation = useServerMutation(
    (api, from: string) =>
      api.fetchJson({ method: 'POST', path: `/plans/${targetDate}/copy`, body: { from } }, CopyResultSchema),
    showResult,
  );
  return { sourceDays, mutation };
}
