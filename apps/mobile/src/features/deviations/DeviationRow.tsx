import type { Deviation } from '@groundworks/domain/deviations/schemas';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/useFormatters';
import { useReferenceData } from '../../session/ReferenceData';
import { useOutboxEntry } from '../../sync/OutboxEntriesContext';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { DeviationBadges } from './DeviationBadges';
import { categoryLabels, severityLabels, statusLabels } from './deviationLabels';
import { getDeviationExcerpt } from './getDeviationExcerpt';

export function DeviationRow({ deviation }: { deviation: Deviation }): ReactNode {
  const { t } = useLingui();
  const { assetsById, projectsById, usersById } = useReferenceData();
  const { formatTimestamp } = useFormatters();
  const isUnsent = useOutboxEntry(deviation.id) !== undefined;
  const category = categoryLabels[deviation.category];
  const severity = severityLabels[deviation.severity];
  const subject = assetsById.get(deviation.asset_id) ?? projectsById.get(deviation.project_id);
  const reporter = usersById.get(deviation.reporter_id);
  const detailLines = [
    subject ? `${t(category.message)} · ${subject.name}` : t(category.message),
    `${formatTimestamp(deviation.created_at)} · ${reporter?.name ?? ''}`,
  ];
  const status = isUnsent ? t`Not sent` : t(statusLabels[deviation.status].message);

  return (
    <ListRow
      title={getDeviationExcerpt(deviation.text)}
      leading={<IconTile icon={category.icon} tone={deviation.status === 'closed' ? 'neutral' : severity.tone} />}
      statusLabel={[...detailLines, t(severity.message), status].join(', ')}
      onPress={() => router.navigate(`/deviations/${deviation.id}`)}
    >
      {detailLines.map((line) => (
        <Text key={line} variant="detail" color="textMuted" numberOfLines={1}>
          {line}
        </Text>
      ))}
      <DeviationBadges deviation={deviation} />
    </ListRow>
  );
}
