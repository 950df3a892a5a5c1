import type { Deviation } from '@groundworks/domain/deviations/schemas';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/useFormatters';
import { useReferenceData } from '../../session/ReferenceData';
import { useOutboxEntry } from '../../sync/OutboxEntriesContext';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { DeviationBadges } from './DeviationBadges';
import { categoryLabels, severityLabels, statusLabels } from './deviationLabels';
import { getDeviationTitle } from './getDeviationTitle';

export function DeviationRow({ deviation }: { deviation: Deviation }): ReactNode {
  const { t } = useLingui();
  const { assetsById, projectsById, usersById } = useReferenceData();
  const { formatTimestamp } = useFormatters();
  const isUnsent = useOutboxEntry(deviation.id) !== undefined;
  const category = categoryLabels[deviation.category];
  const severity = severityLabels[deviation.severity];
  const subject = assetsById.get(deviation.asset_id) ?? projectsById.get(deviation.project_id);
  const reporter = usersById.get(deviation.reporter_id);
  const status = isUnsent ? t`Not sent` : t(statusLabels[deviation.status].message);

  return (
    <ListRow
      title={getDeviationTitle(deviation.text)}
      subtitle={[subject?.name, reporter?.name, formatTimestamp(deviation.created_at)].filter(Boolean).join(' · ')}
      leading={<IconTile icon={category.icon} tone={deviation.status === 'closed' ? 'neutral' : severity.tone} />}
      statusLabel={[t(category.message), t(severity.message), status].join(', ')}
      onPress={() => router.navigate(`/deviations/${deviation.id}`)}
    >
      <DeviationBadges deviation={deviation} />
    </ListRow>
  );
}
