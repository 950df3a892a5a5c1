import type { Deviation } from '@groundworks/domain/deviations/schemas';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement, ReactNode } from 'react';
import { useReferenceData } from '../../session/ReferenceData';
import { CardList } from '../../ui/CardList';
import { categoryLabels } from './deviationLabels';
import { DeviationRow } from './DeviationRow';

interface DeviationListProps {
  deviations: Deviation[];
  header: ReactElement;
  footer?: ReactElement;
  emptyState: ReactElement;
}

export function DeviationList({ deviations, ...listProps }: DeviationListProps): ReactNode {
  const { t } = useLingui();
  const { assetsById, projectsById, usersById } = useReferenceData();

  function getSearchText(deviation: Deviation): string {
    return [
      deviation.text,
      t(categoryLabels[deviation.category].message),
      assetsById.get(deviation.asset_id)?.name,
      projectsById.get(deviation.project_id)?.name,
      usersById.get(deviation.reporter_id)?.name,
    ].join(' ');
  }

  return (
    <CardList
      {...listProps}
      items={deviations}
      renderItem={(deviation) => <DeviationRow deviation={deviation} />}
      getSearchText={getSearchText}
    />
  );
}
