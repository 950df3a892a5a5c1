import type { Deviation, DeviationFilter, DeviationStatus } from '@groundworks/domain/deviations/schemas';
import { sortBySeverity } from '@groundworks/domain/deviations/sortDeviations';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Funnel from 'lucide-react-native/icons/funnel';
import FunnelX from 'lucide-react-native/icons/funnel-x';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactNode, useState } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { ShowOlderButton } from '../../ui/ShowOlderButton';
import { DeviationFilterFields } from './DeviationFilterFields';
import { DeviationList } from './DeviationList';
import { StatusField } from './StatusField';
import { useFilteredDeviations } from './useFilteredDeviations';

function ReviewEmptyState({ status, isFiltered }: { status: DeviationStatus; isFiltered: boolean }): ReactNode {
  const { t } = useLingui();
  const texts = {
    open: { title: t`Nothing to review`, message: t`New deviations from the crew show here.` },
    in_progress: {
      title: t`Nothing in progress`,
      message: t`Open a deviation and change its status when work starts.`,
    },
    closed: { title: t`Nothing closed recently`, message: t`Open a deviation and close it when it is dealt with.` },
  };
  if (isFiltered) return <EmptyState icon={FunnelX} title={t`No matches`} message={t`Try fewer filters.`} />;
  return <EmptyState icon={ListChecks} {...texts[status]} />;
}

export function DeviationReviewScreen(): ReactNode {
  const { t } = useLingui();
  const [status, setStatus] = useState<DeviationStatus>('open');
  // Null hides the filter fields.
  const [filter, setFilter] = useState<DeviationFilter | null>(null);
  const { deviations, olderRecords } = useFilteredDeviations(filter ?? {});

  function filterByStatus(expectedStatus: DeviationStatus): Deviation[] {
    return deviations?.filter((deviation) => deviation.status === expectedStatus) ?? [];
  }
  const openCount = filterByStatus('open').length;
  const inProgressCount = filterByStatus('in_progress').length;

  return (
    <Screen
      title={t`Deviation review`}
      subtitle={t`${plural(openCount, { one: '# open', other: '# open' })} · ${inProgressCount} in progress`}
      isScrollable={false}
      headerAction={
        <IconButton
          variant="header"
          icon={filter ? FunnelX : Funnel}
          label={filter ? t`Clear filters` : t`Show filters`}
          onPress={() => setFilter(filter ? null : {})}
        />
      }
    >
      {deviations && (
        <DeviationList
          deviations={status === 'closed' ? filterByStatus(status) : sortBySeverity(filterByStatus(status))}
          header={
            <>
              <StatusField isLabelHidden value={status} onChange={setStatus} />
              {filter && <DeviationFilterFields filter={filter} onChange={setFilter} />}
            </>
          }
          emptyState={<ReviewEmptyState status={status} isFiltered={Object.values(filter ?? {}).some(Boolean)} />}
          footer={status === 'closed' ? <ShowOlderButton olderRecords={olderRecords} /> : undefined}
        />
      )}
    </Screen>
  );
}
