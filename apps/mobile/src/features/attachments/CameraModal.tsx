import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Check from 'lucide-react-native/icons/check';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactNode, useCallback, useRef, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { CameraControl } from '../../ports/Camera';
import { useDependencies } from '../../ports/Dependencies';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { IconButton } from '../../ui/IconButton';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { spacing } from '../../ui/theme';
import { FullScreenModal, PICTURE_BACKGROUND_COLOR } from './FullScreenModal';

interface CameraModalProps {
  /** Receives the URI of a temporary file. */
  onAccept: (uri: string) => void;
  onClose: () => void;
}

export function CameraModal({ onAccept, onClose }: CameraModalProps): ReactNode {
  const { t } = useLingui();
  const { camera, errorReporter, fileStorage } = useDependencies();
  const control = useRef<CameraControl>(null);
  const [capabilities, setCapabilities] = useState<{ hasTorch: boolean } | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const photoMutation = useMutation({ mutationFn: async () => control.current?.takePhoto() });
  const photoUri = photoMutation.data;

  const handleReady = useCallback((nextCapabilities: { hasTorch: boolean }): void => {
    setCapabilities(nextCapabilities);
    setHasFailed(false);
  }, []);

  function handleError(error: Error): void {
    errorReporter.reportError(error);
    setHasFailed(true);
  }

  function discardPhoto(): void {
    if (photoUri) fileStorage.deleteFile(photoUri);
    photoMutation.reset();
  }

  function closeCamera(): void {
    discardPhoto();
    onClose();
  }

  const footer = photoUri ? (
    <ButtonRow>
      <Button label={t`Retake`} icon={RotateCcw} onPress={discardPhoto} />
      <Button variant="primary" label={t`Use photo`} icon={Check} onPress={() => onAccept(photoUri)} />
    </ButtonRow>
  ) : (
    <View style={styles.controls}>
      {capabilities?.hasTorch && (
        <IconButton
          variant="outlined"
          label={isTorchOn ? t`Turn off torch` : t`Turn on torch`}
          icon={isTorchOn ? FlashlightOff : Flashlight}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      )}
      <Button
        variant="primary"
        label={t`Take picture`}
        icon={Camera}
        isDisabled={!capabilities}
        isLoading={photoMutation.isPending}
        onPress={photoMutation.mutate}
        style={styles.shutter}
      />
    </View>
  );

  return (
    <FullScreenModal title={t`Camera`} footer={footer} onClose={closeCamera}>
      <ErrorNotice error={photoMutation.error} />
      {hasFailed && !photoUri && (
        <Notice
          isFullWidth
          tone="danger"
          icon={CameraOff}
          message={t`The camera isn't working. Close it and try again, or choose from the gallery.`}
        />
      )}
      <View style={styles.picture}>
        {/* It keeps running under the photo, so that a retake needs no restart. */}
        <camera.View ref={control} isTorchOn={isTorchOn && !photoUri} onReady={handleReady} onError={handleError} />
        {photoUri && (
          <Image alt={t`New photo`} source={{ uri: photoUri }} resizeMode="contain" style={styles.picture} />
        )}
      </View>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, backgroundColor: PICTURE_BACKGROUND_COLOR },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  shutter: { flex: 1 },
});
