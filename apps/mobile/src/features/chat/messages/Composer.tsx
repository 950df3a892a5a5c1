import { isImageMime } from '@groundworks/domain/attachments/mimeTypes';
import type { Attachment } from '@groundworks/domain/attachments/schemas';
import type { Conversation } from '@groundworks/domain/chat/schemas';
import { MAX_PHOTO_COUNT, MAX_TEXT_LENGTH } from '@groundworks/domain/common/fields';
import { useLingui } from '@lingui/react/macro';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useFontScale } from '../../../ui/fontScale';
import { TextField } from '../../../ui/forms/TextField';
import { IconButton } from '../../../ui/IconButton';
import { IconTile } from '../../../ui/IconTile';
import { ErrorNotice, Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import { contentWidth, spacing, TOUCH_TARGET_SIZE, typography } from '../../../ui/theme';
import { PhotoStrip } from '../../attachments/PhotoStrip';
import { useAttachmentPicker } from '../../attachments/useAttachmentPicker';
import { isDraftEmpty, useMessageDraft, useSendDraft } from './useMessageDraft';

interface DraftAttachmentsProps {
  attachments: Attachment[];
  onRemove: (attachmentId: string) => void;
}

function DraftAttachments({ attachments, onRemove }: DraftAttachmentsProps): ReactNode {
  const { t } = useLingui();
  const photoIds = attachments.filter(({ mime }) => isImageMime(mime)).map(({ id }) => id);
  const files = attachments.filter(({ mime }) => !isImageMime(mime));
  return (
    <ScrollView style={styles.attachments} keyboardShouldPersistTaps="handled">
      {photoIds.length > 0 && <PhotoStrip photoIds={photoIds} onRemove={onRemove} />}
      {files.map(({ id, file_name: fileName }) => (
        <View key={id} style={styles.file}>
          <IconTile icon={FileText} />
          <Text variant="label" numberOfLines={1} ellipsizeMode="middle" style={styles.fill}>
            {fileName}
          </Text>
          <IconButton icon={X} label={t`Remove ${fileName}`} onPress={() => onRemove(id)} />
        </View>
      ))}
    </ScrollView>
  );
}

export function Composer({ conversation, onSend }: { conversation: Conversation; onSend: () => void }): ReactNode {
  const { t } = useLingui();
  const { draft, updateDraft } = useMessageDraft(conversation.id);
  const sendMutation = useSendDraft(conversation, onSend);
  const fontScale = useFontScale();
  const emptyInputHeight = TOUCH_TARGET_SIZE + typography.body.lineHeight * (fontScale - 1);
  const remainingCount = MAX_PHOTO_COUNT - draft.attachments.length;
  const isTooLong = draft.body.length > MAX_TEXT_LENGTH;
  const { openPicker, isImporting, pickerElement } = useAttachmentPicker({
    accepts: 'all',
    maxCount: remainingCount,
    onPick: (picked) => updateDraft((current) => ({ ...current, attachments: [...current.attachments, ...picked] })),
  });

  function removeAttachment(attachmentId: string): void {
    updateDraft((current) => ({
      ...current,
      attachments: current.attachments.filter(({ id }) => id !== attachmentId),
    }));
  }

  return (
    <View style={styles.composer}>
      <ErrorNotice error={sendMutation.error} />
      {isTooLong && <Notice tone="danger" message={t`This is too long for one message. Split it up.`} />}
      {draft.attachments.length > 0 && <DraftAttachments attachments={draft.attachments} onRemove={removeAttachment} />}
      <View style={styles.controls}>
        <IconButton
          variant="outlined"
          icon={Plus}
          label={t`Attach a photo or file`}
          isDisabled={isImporting || remainingCount <= 0}
          onPress={openPicker}
        />
        <View style={styles.fill}>
          <TextField
            label={t`Message`}
            isLabelHidden
            placeholder={t`Message`}
            multiline
            value={draft.body}
            onChange={(body) => updateDraft((current) => ({ ...current, body }))}
            style={[styles.input, draft.body === '' && { height: emptyInputHeight }]}
          />
        </View>
        <IconButton
          variant="primary"
          icon={SendHorizontal}
          label={t`Send`}
          isDisabled={isImporting || isTooLong || isDraftEmpty(draft)}
          onPress={sendMutation.mutate}
        />
      </View>
      {pickerElement}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  composer: { ...contentWidth, paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.sm },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  // A multiline input aligns its text to the top, so the padding centres a single line.
  input: { minHeight: TOUCH_TARGET_SIZE, maxHeight: 140, paddingVertical: 17 },
  attachments: { maxHeight: 150, flexGrow: 0 },
  file: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
