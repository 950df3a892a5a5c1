import { type Job, PublishResultSchema } from '@groundworks/domain/planning/schemas';
import { getAssetWarnings, getProjectWarnings, getUserWarnings } from '@groundworks/domain/planning/warnings';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { useDependencies } from '../../ports/Dependencies';
import { useReferenceData } from '../../session/ReferenceData';
import { useToday } from '../../session/useCurrentTime';
import { useServerMutation } from '../../sync/useServerMutation';
import { Button } from '../../ui/Button';
import { OnlineSubmitButton } from '../../ui/forms/SubmitButton';
import { Sheet } from '../../ui/Sheet';
import { WarningNotices } from './WarningNotices';

interface PublishButtonProps {
  date: string;
  draftJobs: Job[];
  nearbyJobs: Job[];
}

/** Publishes at once, unless a draft has a warning. Then it shows the warnings and asks first. */
export function PublishButton({ date, draftJobs, nearbyJobs }: PublishButtonProps): ReactNode {
  const { t } = useLingui();
  const { dialogs } = useDependencies();
  const { usersById, assetsById, projectsById } = useReferenceData();
  const isPastDate = date < useToday();
  const [isReviewing, setIsReviewing] = useState(false);
  const mutation = useServerMutation(
    (api) => api.fetchJson({ method: 'POST', path: `/plans/${date}/publish` }, PublishResultSchema),
    () => dialogs.showToast(t`Plan published`),
  );

  const userCount = new Set(draftJobs.map((job) => job.user_id)).size;
  const notifyLabel = t`${plural(userCount, { one: 'Publish and notify # person', other: 'Publish and notify # people' })}`;
  const warnings = draftJobs.flatMap((job) => [
    ...getAssetWarnings(assetsById.get(job.asset_id), job, nearbyJobs),
    ...getUserWarnings(usersById.get(job.user_id), job, nearbyJobs),
    ...getProjectWarnings(projectsById.get(job.project_id), job),
  ]);

  function publishPlan(): void {
    setIsReviewing(false);
    mutation.mutate();
  }

  return (
    <>
      <OnlineSubmitButton
        label={isPastDate ? t`Publish` : notifyLabel}
        mutation={mutation}
        onPress={warnings.length > 0 ? () => setIsReviewing(true) : publishPlan}
      />
      <Sheet title={t`Check before you publish`} isVisible={isReviewing} onClose={() => setIsReviewing(false)}>
        <WarningNotices warnings={warnings} />
        <Button label={t`Publish anyway`} onPress={publishPlan} />
        <Button variant="primary" label={t`Change the plan`} onPress={() => setIsReviewing(false)} />
      </Sheet>
    </>
  );
}
