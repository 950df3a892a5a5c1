import { hasRole } from '@groundworks/domain/users/hasRole';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Coffee from 'lucide-react-native/icons/coffee';
import type { ReactNode } from 'react';
import { useReferenceData } from '../../session/ReferenceData';
import { useToday } from '../../session/useCurrentTime';
import { useSyncStatus } from '../../sync/useSyncStatus';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState, LoadingState } from '../../ui/EmptyState';

export function NoJobsCard(): ReactNode {
  const { t } = useLingui();
  const isForeman = hasRole(useReferenceData().currentUser, 'foreman');
  const today = useToday();
  const hasSynced = useSyncStatus((status) => status.lastSyncedAt !== null);
  if (!hasSynced) return <LoadingState message={t`Getting your day…`} />;

  return (
    <Card>
      <EmptyState
        icon={Coffee}
        title={t`No work planned today.`}
        message={isForeman ? t`Only your own jobs show here.` : t`Your jobs show here when the plan is published.`}
      >
        {isForeman && <Button label={t`Show today's plan`} onPress={() => router.navigate(`/plan?date=${today}`)} />}
      </EmptyState>
    </Card>
  );
}
