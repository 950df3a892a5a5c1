import { JPEG_MIME } from '@groundworks/domain/attachments/mimeTypes';
import type { Attachment } from '@groundworks/domain/attachments/schemas';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { lightFormat } from 'date-fns/lightFormat';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDependencies } from '../../ports/Dependencies';
import type { PickedFile } from '../../ports/FilePicker';
import { useSession } from '../../session/SessionContext';
import { PREPARE_INPUT_MUTATION_KEY } from '../../ui/forms/SubmitButton';
import { useConfirmation } from '../../ui/useConfirmation';
import { type AttachmentSource, AttachmentSourceSheet } from './AttachmentSourceSheet';
import { CameraModal } from './CameraModal';
import { getRefusalMessage } from './getRefusalMessage';
import { type AcceptedFiles, importFiles } from './importFiles';

interface AttachmentPickerOptions {
  accepts: AcceptedFiles;
  /** How many more files the caller can take. */
  maxCount: number;
  /** The files are stored on the phone, and their uploads have started. Keep their ids in a draft or a queued record. */
  onPick: (attachments: Attachment[]) => void;
}

interface AttachmentPicker {
  openPicker: () => void;
  /** True from choosing a source until the files are stored. */
  isImporting: boolean;
  /** Takes no space. Render it anywhere on the screen. */
  pickerElement: ReactNode;
}

export function useAttachmentPicker({ accepts, maxCount, onPick }: AttachmentPickerOptions): AttachmentPicker {
  const { t } = useLingui();
  const dependencies = useDependencies();
  const { clock, dialogs, filePicker } = dependencies;
  const { uploads } = useSession();
  const confirmAction = useConfirmation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [isCameraVisible, setIsCameraVisible] = useState(false);

  const importMutation = useMutation({
    mutationKey: PREPARE_INPUT_MUTATION_KEY,
    mutationFn: async (pickFiles: () => Promise<PickedFile[]> | PickedFile[]) =>
      importFiles({ ...dependencies, uploads, accepts }, await pickFiles(), maxCount),
    onSuccess({ attachments, refusals }) {
      if (attachments.length > 0) onPick(attachments);
      if (refusals.length === 0) return;
      const message = refusals.map((refusal) => t(getRefusalMessage(refusal, accepts))).join('\n\n');
      const isBelowMaxCount = attachments.length < maxCount;
      const confirmLabel = isBelowMaxCount ? t`Choose another` : t`OK`;
      confirmAction({ title: t`Not attached`, message, confirmLabel }, () => setIsSheetVisible(isBelowMaxCount));
    },
    onError: () => dialogs.showToast(t`The file couldn't be read`, 'error'),
  });

  async function pickDocuments(): Promise<PickedFile[]> {
    // Neither system knows the types of DWG and DXF, so a filter would hide those files.
    const file = await filePicker.pickDocument([accepts === 'images' ? 'image/*' : '*/*']);
    return file ? [file] : [];
  }

  function openSource(source: AttachmentSource): void {
    if (source === 'camera') setIsCameraVisible(true);
    else importMutation.mutate(source === 'gallery' ? () => filePicker.pickImages(maxCount) : pickDocuments);
  }

  function importPhoto(uri: string): void {
    setIsCameraVisible(false);
    const fileName = `IMG_${lightFormat(clock.getCurrentTime(), 'yyyyMMdd_HHmmss')}.jpg`;
    importMutation.mutate(() => [{ uri, fileName, mime: JPEG_MIME }]);
  }

  return {
    openPicker(): void {
      if (importMutation.isPending) return;
      Keyboard.dismiss();
      setIsSheetVisible(true);
    },
    isImporting: importMutation.isPending,
    pickerElement: (
      <>
        <AttachmentSourceSheet
          title={accepts === 'images' ? t`Add photo` : t`Attach`}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
          onChoose={openSource}
        />
        {isCameraVisible && <CameraModal onAccept={importPhoto} onClose={() => setIsCameraVisible(false)} />}
      </>
    ),
  };
}
