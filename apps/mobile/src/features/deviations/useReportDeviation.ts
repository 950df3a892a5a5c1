import { getLocalDate } from '@groundworks/domain/common/dates';
import type { DeviationInput } from '@groundworks/domain/deviations/schemas';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useDependencies } from '../../ports/Dependencies';
import { useReferenceData } from '../../session/ReferenceData';
import { useSession } from '../../session/SessionContext';
import { useNewRecordId } from '../../ui/forms/useNewRecordId';

/** Queues a new deviation. */
export function useReportDeviation(onQueued: () => void): UseMutationResult<void, Error, DeviationInput> {
  const { clock } = useDependencies();
  const { company } = useReferenceData();
  const { outbox, userId } = useSession();
  const id = useNewRecordId();

  return useMutation({
    mutationFn(input: DeviationInput): Promise<void> {
      const timestamp = clock.getCurrentTime().toISOString();
      return outbox.saveRecord('deviations', {
        ...input,
        id,
        company_id: company.id,
        reporter_id: userId,
        status: 'open',
        close_comment: null,
        status_changes: [],
        date: getLocalDate(timestamp, company.time_zone),
        created_at: timestamp,
        updated_at: timestamp,
      });
    },
    onSuccess: onQueued,
  });
}
