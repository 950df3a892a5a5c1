import { type ReactNode, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  type CameraRef,
  CommonResolutions,
  usePhotoOutput,
  VisionCamera,
  Camera as VisionCameraView,
} from 'react-native-vision-camera';
import type { Camera, CameraViewProps } from '../ports/Camera';

function NativeCameraView({ ref, isTorchOn, onReady, onError }: CameraViewProps): ReactNode {
  const cameraRef = useRef<CameraRef>(null);
  const photoOutput = usePhotoOutput({ targetResolution: CommonResolutions.QHD_4_3, containerFormat: 'jpeg' });
  // Android refuses any torch mode, even off, without a torch or before the session runs.
  const [canSetTorch, setCanSetTorch] = useState(false);
  const torchMode = isTorchOn ? 'on' : 'off';

  useImperativeHandle(ref, () => ({
    async takePhoto(): Promise<string> {
      const { filePath } = await photoOutput.capturePhotoToFile({ flashMode: 'off' }, {});
      return `file://${encodeURI(filePath)}`;
    },
  }));

  function handleStart(): void {
    const hasTorch = cameraRef.current?.controller?.device.hasTorch ?? false;
    setCanSetTorch(hasTorch);
    onReady({ hasTorch });
  }

  function handleError(error: Error): void {
    // CameraX fails a torch change that a later change or a stop has superseded. The camera itself still works.
    if (!error.message.includes('OperationCanceledException')) onError(error);
  }

  return (
    <VisionCameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device="back"
      isActive
      outputs={[photoOutput]}
      resizeMode="contain"
      torchMode={canSetTorch ? torchMode : undefined}
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onStarted={handleStart}
      onStopped={() => setCanSetTorch(false)}
      onError={handleError}
    />
  );
}

export class NativeCamera implements Camera {
  readonly View = NativeCameraView;

  async requestPermission(): Promise<boolean> {
    return VisionCamera.cameraPermissionStatus === 'authorized' || VisionCamera.requestCameraPermission();
  }
}
