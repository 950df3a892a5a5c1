import type { ComponentType, Ref } from 'react';

export interface CameraControl {
  /** Returns the URI of a temporary file. */
  takePhoto(): Promise<string>;
}

export interface CameraViewProps {
  ref: Ref<CameraControl>;
  isTorchOn: boolean;
  /** The camera can take a photo. It is called again after a restart. */
  onReady: (capabilities: { hasTorch: boolean }) => void;
  onError: (error: Error) => void;
}

export interface Camera {
  /** Shows the system's prompt unless the user has given a final answer. Resolves to true when access is granted. */
  requestPermission(): Promise<boolean>;
  /** Fills its parent with the back camera's picture. It needs the permission. */
  View: ComponentType<CameraViewProps>;
}
