import { sortBySeverity } from '@groundworks/domain/deviations/sortDeviations';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { DeviationRow } from './DeviationRow';
import { useUnclosedDeviations } from './queries';

const COLLAPSED_ROW_COUNT = 5;

/** Renders nothing when the project or the asset has no deviation that is open or in progress. */
export function OpenDeviationsSection({ projectId, assetId }: { projectId?: string; assetId?: string }): ReactNode {
  const { t } = useLingui();
  const [isExpanded, setIsExpanded] = useState(false);
  const deviations = sortBySeverity(useUnclosedDeviations({ project_id: projectId, asset_id: assetId }) ?? []);
  const visibleDeviations = isExpanded ? deviations : deviations.slice(0, COLLAPSED_ROW_COUNT);
  const deviationCount = deviations.length;
  if (deviationCount === 0) return null;

  return (
    <Section title={t`Open deviations`}>
      <RowGroup>
        {visibleDeviations.map((deviation) => (
          <DeviationRow key={deviation.id} deviation={deviation} />
        ))}
      </RowGroup>
      {visibleDeviations.length < deviationCount && (
        <Button label={t`Show all ${deviationCount}`} onPress={() => setIsExpanded(true)} />
      )}
    </Section>
  );
}
