import { hasRole } from '@groundworks/domain/users/hasRole';
import { useLingui } from '@lingui/react/macro';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { useReferenceData } from '../../session/ReferenceData';
import { EmptyState } from '../../ui/EmptyState';
import { ChoiceField } from '../../ui/forms/ChoiceField';
import { Screen } from '../../ui/Screen';
import { ShowOlderButton } from '../../ui/ShowOlderButton';
import { DeviationList } from './DeviationList';
import { ReportDeviationButton } from './ReportDeviationButton';
import { useFilteredDeviations } from './useFilteredDeviations';

export function DeviationListScreen(): ReactNode {
  const { t } = useLingui();
  const { currentUser } = useReferenceData();
  const [scope, setScope] = useState<'own' | 'all'>(hasRole(currentUser, 'foreman') ? 'all' : 'own');
  const { deviations, olderRecords } = useFilteredDeviations(scope === 'own' ? { reporter_id: currentUser.id } : {});

  return (
    <Screen title={t`Deviations`} isScrollable={false} footer={<ReportDeviationButton variant="primary" />}>
      {deviations && (
        <DeviationList
          deviations={deviations}
          header={
            <ChoiceField
              label={t`Reported by`}
              isLabelHidden
              choices={[
                { value: 'own', label: t`Mine` },
                { value: 'all', label: t`All` },
              ]}
              value={scope}
              onChange={setScope}
            />
          }
          emptyState={
            <EmptyState
              icon={TriangleAlert}
              title={t`No recent deviations`}
              message={t`Report damage, risks and delays as they happen. It works without coverage.`}
            />
          }
          footer={<ShowOlderButton olderRecords={olderRecords} />}
        />
      )}
    </Screen>
  );
}
