import type { Job } from '@groundworks/domain/planning/schemas';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { NoContentSchema } from '../../api/HttpClient';
import { useServerMutation } from '../../sync/useServerMutation';
import { OnlineSubmitButton } from '../../ui/forms/SubmitButton';
import { useConfirmation } from '../../ui/useConfirmation';

export function RemoveJobButton({ job, onRemoved }: { job: Job; onRemoved: () => void }): ReactNode {
  const { t } = useLingui();
  const confirmAction = useConfirmation();
  const mutation = useServerMutation(
    (api) => api.fetchJson({ method: 'DELETE', path: `/jobs/${job.id}` }, NoContentSchema),
    onRemoved,
  );

  function confirmRemoval(): void {
    confirmAction(
      {
        title: t`Remove this job?`,
        message: job.published ? t`It is published, so it disappears from the person's day at once.` : undefined,
        confirmLabel: t`Remove`,
        isDestructive: true,
      },
      mutation.mutate,
    );
  }

  return (
    <OnlineSubmitButton variant="destructive" label={t`Remove job`} mutation={mutation} onPress={confirmRemoval} />
  );
}
