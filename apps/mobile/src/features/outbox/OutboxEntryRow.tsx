import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorCodeMessage } from '../../api/errorMessages';
import type { OutboxEntry } from '../../database/tables';
import { useFormatters } from '../../i18n/useFormatters';
import { useSession } from '../../session/SessionContext';
import { BadgeRow } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { ListRow } from '../../ui/ListRow';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { OutboxBadge } from '../../ui/OutboxBadge';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { useConfirmation } from '../../ui/useConfirmation';
import { useEntryDescription } from './useEntryDescription';

function RejectionActions({ entryId }: { entryId: string }): ReactNode {
  const { t } = useLingui();
  const { outbox } = useSession();
  const confirmAction = useConfirmation();
  const retryMutation = useMutation({ mutationFn: () => outbox.retryEntry(entryId) });
  const discardMutation = useMutation({ mutationFn: () => outbox.discardEntry(entryId) });

  function confirmDiscard(): void {
    confirmAction(
      {
        title: t`Discard this item?`,
        message: t`Your change is removed from this phone and is never sent.`,
        confirmLabel: t`Discard`,
        isDestructive: true,
      },
      discardMutation.mutate,
    );
  }

  return (
    <>
      <ErrorNotice error={retryMutation.error ?? discardMutation.error} />
      <ButtonRow>
        <Button label={t`Retry`} onPress={retryMutation.mutate} />
        <Button variant="destructive" label={t`Discard`} onPress={confirmDiscard} />
      </ButtonRow>
    </>
  );
}

export function OutboxEntryRow({ entry }: { entry: OutboxEntry }): ReactNode {
  const { t } = useLingui();
  const { formatTimestamp } = useFormatters();
  const description = useEntryDescription(entry);
  if (!description) return null;

  const { title, subject, text, href } = description;
  const { rejection_code: rejectionCode } = entry;
  const isDeletion = entry.operation === 'delete';
  const openRecord = href && !isDeletion ? (): void => router.navigate(href) : undefined;

  return (
    <>
      <ListRow
        title={t(title)}
        subtitle={[isDeletion && t`To be deleted`, subject, formatTimestamp(entry.queued_at)]
          .filter(Boolean)
          .join(' · ')}
        statusLabel={rejectionCode === null ? t`Pending` : t`Not accepted`}
        onPress={openRecord}
      >
        <BadgeRow>
          <OutboxBadge recordId={entry.id} />
        </BadgeRow>
      </ListRow>
      {text ? (
        <Text selectable numberOfLines={rejectionCode === null ? 3 : undefined} style={styles.details}>
          {text}
        </Text>
      ) : null}
      {rejectionCode !== null && (
        <View style={styles.details}>
          <Notice tone="danger" icon={CircleAlert} message={t(getErrorCodeMessage(rejectionCode))} />
          <RejectionActions entryId={entry.id} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
