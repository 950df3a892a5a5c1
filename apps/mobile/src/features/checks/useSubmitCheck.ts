import type { Check, CheckResult } from '@groundworks/domain/checks/schemas';
import { getLocalDate } from '@groundworks/domain/common/dates';
import { createDeviationDraft } from '@groundworks/domain/deviations/createDeviationDraft';
import { useLingui } from '@lingui/react/macro';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useLanguage } from '../../i18n/useLanguage';
import { useDependencies } from '../../ports/Dependencies';
import { useReferenceData } from '../../session/ReferenceData';
import { useSession } from '../../session/SessionContext';
import { useNewRecordId } from '../../ui/forms/useNewRecordId';
import { useQueuedToastTitle } from '../../ui/useQueuedToastTitle';
import { getDeviationDraftHref, getDeviationDraftKey } from '../deviations/deviationDrafts';
import { useActiveJob } from '../my-day/useActiveJob';

/** Queues the check and returns to My Day. "Not OK" items become a deviation draft, which opens over it. */
export function useSubmitCheck(assetId: string, onQueued: () => void): UseMutationResult<Check, Error, CheckResult[]> {
  const { t } = useLingui();
  const { clock, dialogs } = useDependencies();
  const { company } = useReferenceData();
  const { drafts, outbox, userId } = useSession();
  const language = useLanguage();
  const job = useActiveJob(assetId);
  const id = useNewRecordId();
  const toastTitle = useQueuedToastTitle(t`Check submitted`);

  return useMutation({
    async mutationFn(results: CheckResult[]): Promise<Check> {
      const now = clock.getCurrentTime();
      const check: Check = {
        id,
        company_id: company.id,
        asset_id: assetId,
        user_id: userId,
        date: getLocalDate(now, company.time_zone),
        results,
        submitted_at: now.toISOString(),
      };
      await outbox.saveRecord('checks', check);
      return check;
    },
    onSuccess(check): void {
      const deviationDraft = createDeviationDraft(check, job?.project_id ?? null, language);
      if (deviationDraft) drafts.saveDraft(getDeviationDraftKey(id), deviationDraft);
      onQueued();
      dialogs.showToast(toastTitle);
      router.dismissTo('/');
      if (deviationDraft) router.navigate(getDeviationDraftHref(id));
    },
  });
}
