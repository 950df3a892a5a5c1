import { type AssetDocument, AssetDocumentSchema, MAX_ASSET_DOCUMENT_COUNT } from '@groundworks/domain/assets/schemas';
import type { Attachment } from '@groundworks/domain/attachments/schemas';
import { hasRole } from '@groundworks/domain/users/hasRole';
import { useLingui } from '@lingui/react/macro';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NoContentSchema } from '../../api/HttpClient';
import { useDependencies } from '../../ports/Dependencies';
import { useReferenceData } from '../../session/ReferenceData';
import { useSession } from '../../session/SessionContext';
import { useServerMutation } from '../../sync/useServerMutation';
import { useIsOnline } from '../../sync/useSyncStatus';
import { Card } from '../../ui/Card';
import { OnlineSubmitButton } from '../../ui/forms/SubmitButton';
import { IconButton } from '../../ui/IconButton';
import { ErrorNotice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { useConfirmation } from '../../ui/useConfirmation';
import { AttachmentPreview } from '../attachments/AttachmentPreview';
import { useAttachmentPicker } from '../attachments/useAttachmentPicker';
import { useAssetDocuments } from './queries';

function DocumentRow({ document, isRemovable }: { document: AssetDocument; isRemovable: boolean }): ReactNode {
  const { t } = useLingui();
  const { dialogs } = useDependencies();
  const confirmAction = useConfirmation();
  const isOnline = useIsOnline();
  const fileName = document.attachment.file_name;
  const mutation = useServerMutation(
    (api) => api.fetchJson({ method: 'DELETE', path: `/asset-documents/${document.id}` }, NoContentSchema),
    () => dialogs.showToast(t`Document removed`),
  );

  function confirmRemoval(): void {
    confirmAction({ title: t`Remove ${fileName}?`, confirmLabel: t`Remove`, isDestructive: true }, mutation.mutate);
  }

  return (
    <>
      <View style={styles.row}>
        <View style={styles.preview}>
          <AttachmentPreview attachment={document.attachment} />
        </View>
        {isRemovable && (
          <IconButton
            icon={Trash}
            label={t`Remove ${fileName}`}
            isDisabled={!isOnline || mutation.isPending}
            onPress={confirmRemoval}
          />
        )}
      </View>
      <ErrorNotice error={mutation.error} />
    </>
  );
}

function AddDocumentButton({ assetId, maxCount }: { assetId: string; maxCount: number }): ReactNode {
  const { t } = useLingui();
  const { dialogs } = useDependencies();
  const { uploads } = useSession();
  const mutation = useServerMutation(
    async (api, attachments: Attachment[]) => {
      for (const { id } of attachments) {
        await uploads.waitForUpload(id);
        // The document takes its attachment's id, so a repeated request adds nothing.
        const body = { asset_id: assetId, attachment_id: id };
        await api.fetchJson({ method: 'PUT', path: `/asset-documents/${id}`, body }, AssetDocumentSchema);
        await uploads.removeUploads([id]);
      }
    },
    () => dialogs.showToast(t`Saved`),
  );
  const { openPicker, pickerElement } = useAttachmentPicker({ accepts: 'all', maxCount, onPick: mutation.mutate });

  return (
    <>
      <OnlineSubmitButton
        variant="secondary"
        icon={FilePlus}
        label={t`Add document`}
        mutation={mutation}
        onPress={openPicker}
      />
      {pickerElement}
    </>
  );
}

export function AssetDocumentsSection({ assetId }: { assetId: string }): ReactNode {
  const { t } = useLingui();
  const canEdit = hasRole(useReferenceData().currentUser, 'foreman');
  const documents = useAssetDocuments(assetId);
  const remainingCount = MAX_ASSET_DOCUMENT_COUNT - documents.length;

  return (
    <Section title={t`Documents`}>
      <Card>
        {documents.length === 0 && (
          <Text color="textMuted">{t`No documents yet. A foreman can add the inspection certificate and manuals.`}</Text>
        )}
        {documents.map((document) => (
          <DocumentRow key={document.id} document={document} isRemovable={canEdit} />
        ))}
        {canEdit && remainingCount > 0 && <AddDocumentButton assetId={assetId} maxCount={remainingCount} />}
        {canEdit && remainingCount <= 0 && (
          <Text color="textMuted">{t`This machine or vehicle can't hold more documents. Remove one first.`}</Text>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  preview: { flex: 1 },
});
