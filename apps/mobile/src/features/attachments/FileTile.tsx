import type { Attachment } from '@groundworks/domain/attachments/schemas';
import { PDF_MIME } from '@groundworks/domain/documents/files';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../api/errorMessages';
import { useFormatters } from '../../i18n/useFormatters';
import { useSession } from '../../session/SessionContext';
import { Text } from '../../ui/Text';
import { radius, spacing, TOUCH_TARGET_SIZE, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { LocalPdfView } from './LocalPdfView';
import { useShareAttachment } from './useShareAttachment';
import { useUploadStatus } from './useUploadStatus';
import { ViewerModal } from './ViewerModal';

function useFileSizeText(sizeBytes: number): string {
  const { formatNumber } = useFormatters();
  const kilobytes = Math.ceil(sizeBytes / 1024);
  return kilobytes < 1000 ? `${kilobytes} kB` : `${formatNumber(kilobytes / 1024, 1)} MB`;
}

export interface AttachmentTileProps {
  attachment: Attachment;
  onLongPress?: () => void;
}

/** A press downloads the file. A PDF then opens in the app, and a drawing in the app that the user chooses. */
export function FileTile({ attachment, onLongPress }: AttachmentTileProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const { files } = useSession();
  const sizeText = useFileSizeText(attachment.size_bytes);
  const uploadStatus = useUploadStatus(attachment.id);
  const [receivedBytes, setReceivedBytes] = useState(0);
  const downloadMutation = useMutation({ mutationFn: () => files.fetchOriginal(attachment, setReceivedBytes) });
  const shareMutation = useShareAttachment();
  const isPdf = attachment.mime === PDF_MIME;

  function openFile(): void {
    if (downloadMutation.isPending || shareMutation.isPending) return;
    // A callback passed to mutate doesn't run after the user has left the screen.
    downloadMutation.mutate(undefined, isPdf ? {} : { onSuccess: () => shareMutation.mutate(attachment) });
  }

  const Icon = isPdf ? FileText : DraftingCompass;
  const percent = Math.floor((100 * receivedBytes) / attachment.size_bytes);
  const statusText = downloadMutation.isPending ? t`Downloading ${percent}%` : uploadStatus?.label;
  const error = downloadMutation.error ?? shareMutation.error;
  const detail = error ? t(getErrorMessage(error)) : [sizeText, statusText].filter(Boolean).join(' · ');

  return (
    <>
      <Touchable
        aria-label={`${attachment.file_name}, ${detail}`}
        onPress={openFile}
        onLongPress={onLongPress}
        style={[styles.tile, { backgroundColor: colors.background }]}
      >
        {downloadMutation.isPending ? (
          <ActivityIndicator color={colors.text} style={styles.spinner} />
        ) : (
          <Icon size={28} color={colors.text} />
        )}
        <View style={styles.text}>
          <Text variant="label" numberOfLines={3}>
            {attachment.file_name}
          </Text>
          <Text variant="detail" color={error || uploadStatus?.isRejected ? 'danger' : 'textMuted'}>
            {detail}
          </Text>
        </View>
      </Touchable>
      {isPdf && downloadMutation.isSuccess && (
        <ViewerModal title={attachment.file_name} file={attachment} onClose={downloadMutation.reset}>
          <LocalPdfView uri={downloadMutation.data} />
        </ViewerModal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  spinner: { width: 28 },
  text: { flexShrink: 1 },
});
