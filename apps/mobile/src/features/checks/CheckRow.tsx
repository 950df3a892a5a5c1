import { getFailedResults } from '@groundworks/domain/checks/getFailedResults';
import type { Check } from '@groundworks/domain/checks/schemas';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useLanguage } from '../../i18n/useLanguage';
import { useOutboxEntry } from '../../sync/OutboxEntriesContext';
import { Badge, BadgeRow } from '../../ui/Badge';
import { ListRow } from '../../ui/ListRow';
import { OutboxBadge } from '../../ui/OutboxBadge';
import { Text } from '../../ui/Text';
import { answerLabels } from './answerLabels';

export function CheckRow({ check, title, subtitle }: { check: Check; title: string; subtitle: string }): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  const isUnsent = useOutboxEntry(check.id) !== undefined;
  const failedLabels = getFailedResults(check).map((result) => result.label[language]);
  const { message, icon, tone } = answerLabels[failedLabels.length > 0 ? 'not_ok' : 'ok'];

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={<Badge label={t(message)} icon={icon} tone={tone} />}
      statusLabel={[t(message), ...failedLabels, ...(isUnsent ? [t`Not sent`] : [])].join(', ')}
      onPress={() => router.navigate(`/checks/${check.id}`)}
    >
      {failedLabels.length > 0 && (
        <Text variant="detail" color="danger" numberOfLines={2}>
          {failedLabels.join(' · ')}
        </Text>
      )}
      {isUnsent && (
        <BadgeRow>
          <OutboxBadge recordId={check.id} />
        </BadgeRow>
      )}
    </ListRow>
  );
}
