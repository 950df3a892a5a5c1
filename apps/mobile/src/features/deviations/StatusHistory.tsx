import type { Deviation } from '@groundworks/domain/deviations/schemas';
import { useLingui } from '@lingui/react/macro';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/useFormatters';
import { useReferenceData } from '../../session/ReferenceData';
import { RowGroup } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { statusLabels } from './deviationLabels';

export function StatusHistory({ deviation }: { deviation: Deviation }): ReactNode {
  const { t } = useLingui();
  const { usersById } = useReferenceData();
  const { formatTimestamp } = useFormatters();

  function formatAuthor(userId: string, timestamp: string): string {
    return `${formatTimestamp(timestamp)} · ${usersById.get(userId)?.name ?? ''}`;
  }

  return (
    <Section title={t`History`}>
      <RowGroup>
        <ListRow
          title={t({ message: 'Reported', context: 'deviation status' })}
          subtitle={formatAuthor(deviation.reporter_id, deviation.created_at)}
          leading={<IconTile icon={Send} />}
        />
        {deviation.status_changes.map((change, index) => {
          const { message, icon, tone } = statusLabels[change.status];
          return (
            <ListRow
              key={index}
              title={t(message)}
              subtitle={formatAuthor(change.user_id, change.changed_at)}
              leading={<IconTile icon={icon} tone={tone} />}
            >
              {change.comment !== '' && <Text selectable>{change.comment}</Text>}
            </ListRow>
          );
        })}
      </RowGroup>
    </Section>
  );
}
