import { canEditSiteRecord } from '@groundworks/domain/diary/canEditSiteRecord';
import type { WorkLine } from '@groundworks/domain/work-book/schemas';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReferenceData } from '../../session/ReferenceData';
import { useOutboxEntry } from '../../sync/OutboxEntriesContext';
import { BadgeRow } from '../../ui/Badge';
import { ListRow } from '../../ui/ListRow';
import { OutboxBadge } from '../../ui/OutboxBadge';
import { Text } from '../../ui/Text';
import { spacing, useColors } from '../../ui/theme';
import { useWorkFormatters } from './useWorkFormatters';

export function WorkLineRow({ line }: { line: WorkLine }): ReactNode {
  const colors = useColors();
  const { currentUser, usersById, assetsById } = useReferenceData();
  const { formatHours, formatQuantity } = useWorkFormatters();
  const isQueued = useOutboxEntry(line.id) !== undefined;
  const canEdit = canEditSiteRecord(currentUser, line.user_id);
  const hasHours = line.hours > 0;
  const amountText = hasHours ? formatHours(line.hours) : formatQuantity(line);
  const materialText = [line.material, hasHours && formatQuantity(line)].filter(Boolean).join(' · ');

  return (
    <ListRow
      title={usersById.get(line.user_id)?.name ?? ''}
      subtitle={[assetsById.get(line.asset_id)?.name, materialText].filter(Boolean).join('\n')}
      statusLabel={amountText}
      trailing={
        <View style={styles.amount}>
          <Text variant="label">{amountText}</Text>
          {canEdit && <ChevronRight size={22} color={colors.textMuted} />}
        </View>
      }
      onPress={canEdit ? () => router.navigate(`/work-lines/${line.id}`) : undefined}
    >
      {isQueued && (
        <BadgeRow>
          <OutboxBadge recordId={line.id} />
        </BadgeRow>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  amount: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
