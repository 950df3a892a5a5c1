import { canRetryReportSend } from '@groundworks/domain/reports/canRetryReportSend';
import { type FailureReason, type ReportSend, ReportSendSchema } from '@groundworks/domain/reports/schemas';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { useReferenceData } from '../../session/ReferenceData';
import { useServerMutation } from '../../sync/useServerMutation';
import { OnlineSubmitButton } from '../../ui/forms/SubmitButton';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { spacing, type Tone } from '../../ui/theme';

const statusBadges: Record<ReportSend['status'], { label: MessageDescriptor; tone: Tone; icon: LucideIcon }> = {
  queued: { label: msg({ message: 'Queued', context: 'report' }), tone: 'neutral', icon: Clock },
  sent: { label: msg({ message: 'Sent', context: 'report' }), tone: 'success', icon: Check },
  failed: { label: msg({ message: 'Failed', context: 'report' }), tone: 'danger', icon: CircleAlert },
};

const failureMessages: Record<FailureReason, MessageDescriptor> = {
  mail_unavailable: msg`The mail server is not available.`,
  recipient_rejected: msg`The mail server refused the address. If it is wrong, send a new report.`,
  message_rejected: msg`The mail server refused the message. If it is too large, send a shorter period.`,
  render_failed: msg`The PDF could not be made.`,
};

function RetrySection({ send }: { send: ReportSend }): ReactNode {
  const { t } = useLingui();
  const mutation = useServerMutation((api) =>
    api.fetchJson({ method: 'POST', path: `/report-sends/${send.id}/retry` }, ReportSendSchema),
  );
  return (
    <View style={styles.retry}>
      <Text variant="detailLabel" color="danger">
        {send.failure_reason ? t(failureMessages[send.failure_reason]) : t`This is taking longer than it should.`}
      </Text>
      <OnlineSubmitButton
        variant="secondary"
        icon={RotateCw}
        label={t`Retry`}
        mutation={mutation}
        onPress={mutation.mutate}
      />
    </View>
  );
}

export function ReportSendRow({ send, now }: { send: ReportSend; now: Date }): ReactNode {
  const { t } = useLingui();
  const { formatDate, formatTimestamp } = useFormatters();
  const senderName = useReferenceData().usersById.get(send.sender_id)?.name ?? '';
  const { label, ...badge } = statusBadges[send.status];

  return (
    <>
      <ListRow
        title={send.from === send.to ? formatDate(send.to) : `${formatDate(send.from)} – ${formatDate(send.to)}`}
        subtitle={`${send.recipient}\n${formatTimestamp(send.sent_at ?? send.queued_at)} · ${senderName}`}
        badges={[{ ...badge, label: t(label) }]}
        onPress={send.status === 'sent' ? () => router.navigate(`/report-sends/${send.id}`) : undefined}
      />
      {canRetryReportSend(send, now) && <RetrySection send={send} />}
    </>
  );
}

const styles = StyleSheet.create({
  retry: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
