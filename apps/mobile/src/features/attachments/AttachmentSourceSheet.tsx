import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import { type ReactNode, useRef } from 'react';
import { Platform } from 'react-native';
import { useDependencies } from '../../ports/Dependencies';
import { RowGroup } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';

export type AttachmentSource = 'camera' | 'gallery' | 'files';

interface AttachmentSourceSheetProps {
  title: string;
  isVisible: boolean;
  onClose: () => void;
  /** Called when the source can be presented. For the camera, the permission is granted by then. */
  onChoose: (source: AttachmentSource) => void;
}

export function AttachmentSourceSheet({ title, isVisible, onClose, onChoose }: AttachmentSourceSheetProps): ReactNode {
  const { t } = useLingui();
  const { camera, linkOpener } = useDependencies();
  const chosenSource = useRef<AttachmentSource | null>(null);

  function chooseSource(source: AttachmentSource): void {
    onClose();
    // iOS silently refuses to present anything while a modal is being dismissed.
    if (Platform.OS === 'ios') chosenSource.current = source;
    else onChoose(source);
  }

  function handleDismiss(): void {
    if (chosenSource.current) onChoose(chosenSource.current);
    chosenSource.current = null;
  }

  const permissionMutation = useMutation({
    mutationFn: () => camera.requestPermission(),
    onSuccess(isGranted) {
      if (isGranted) chooseSource('camera');
    },
  });
  const settingsMutation = useMutation({ mutationFn: () => linkOpener.openSystemSettings() });

  function closeSheet(): void {
    permissionMutation.reset();
    onClose();
  }

  return (
    <Sheet title={title} isVisible={isVisible} onClose={closeSheet} onDismiss={handleDismiss}>
      <ErrorNotice error={permissionMutation.error ?? settingsMutation.error} />
      {permissionMutation.data === false && (
        <Notice
          icon={CameraOff}
          message={t`The app may not use the camera. You can still choose from the gallery or from files.`}
          action={{ label: t`Open settings`, onPress: settingsMutation.mutate }}
        />
      )}
      <RowGroup>
        <ListRow title={t`Take photo`} leading={<IconTile icon={Camera} />} onPress={permissionMutation.mutate} />
        <ListRow
          title={t`Choose from gallery`}
          leading={<IconTile icon={Images} />}
          onPress={() => chooseSource('gallery')}
        />
        <ListRow
          title={t`Choose from files`}
          leading={<IconTile icon={FolderOpen} />}
          onPress={() => chooseSource('files')}
        />
      </RowGroup>
    </Sheet>
  );
}
