import { hasRole } from '@groundworks/domain/users/hasRole';
import { useLingui } from '@lingui/react/macro';
import Coffee from 'lucide-react-native/icons/coffee';
import type { ReactNode } from 'react';
import { useReferenceData } from '../../session/ReferenceData';
import { useToday } from '../../session/useCurrentTime';
import { useSyncStatus } from '../../sync/useSyncStatus';
import { Card, RowGroup } from '../../ui/Card';
import { EmptyState, LoadingState } from '../../ui/EmptyState';
import { LinkRow } from '../../ui/LinkRow';

export function NoJobsCard(): ReactNode {
  const { t } = useLingui();
  const isForeman = hasRole(useReferenceData().currentUser, 'foreman');
  const today = useToday();
  const hasSynced = useSyncStatus((status) => status.lastSyncedAt !== null);
  if (!hasSynced) return <LoadingState message={t`Getting your day…`} />;

  const title = t`No work planned today.`;
  // A day without a job of one's own is a foreman's normal day.
  if (isForeman) {
    return (
      <RowGroup>
        <LinkRow href={`/plan?date=${today}`} icon={Coffee} title={title} subtitle={t`Show the crew's jobs`} />
      </RowGroup>
    );
  }
  return (
    <Card>
      <EmptyState icon={Coffee} title={title} message={t`Your jobs show here when the plan is published.`} />
    </Card>
  );
}
