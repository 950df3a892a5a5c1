import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { VisionCamera } from 'react-native-vision-camera';
import { NativeCamera } from '../../src/adapters/NativeCamera';

const mockDevice = { hasTorch: true };

jest.mock('react-native-vision-camera', () => {
  const { View } = jest.requireActual('react-native');
  return {
    CommonResolutions: {},
    VisionCamera: { cameraPermissionStatus: 'not-determined', requestCameraPermission: jest.fn() },
    usePhotoOutput: () => ({ capturePhotoToFile: async () => ({ filePath: '/cache/new photo.jpg' }) }),
    Camera({ ref, ...props }) {
      ref.current = { controller: { device: mockDevice } };
      return <View testID="vision-camera" {...props} />;
    },
  };
});

const camera = new NativeCamera();

function renderCamera(onError = jest.fn()) {
  const ref = createRef();
  render(<camera.View ref={ref} isTorchOn onReady={jest.fn()} onError={onError} />);
  return ref.current;
}

test('reports a denied permission', async () => {
  VisionCamera.requestCameraPermission.mockResolvedValue(false);

  expect(await camera.requestPermission()).toBe(false);
});

test("returns the photo's path as a URI", async () => {
  expect(await renderCamera().takePhoto()).toBe('file:///cache/new%20photo.jpg');
});

test('sets no torch mode before the session has started', () => {
  renderCamera();

  expect(screen.getByTestId('vision-camera').props.torchMode).toBeUndefined();
});

test.each([
  [true, 'on'],
  [false, undefined],
])('with hasTorch %s, sets the torch mode %s after the start', (hasTorch, expectedMode) => {
  mockDevice.hasTorch = hasTorch;
  renderCamera();

  fireEvent(screen.getByTestId('vision-camera'), 'started');

  expect(screen.getByTestId('vision-camera').props.torchMode).toBe(expectedMode);
});

test.each([
  ['Camera is disabled', 1],
  ['androidx.camera.core.CameraControl$OperationCanceledException: There is a new enableTorch being set', 0],
])('passes on the error "%s" %d times', (message, expectedCount) => {
  const onError = jest.fn();
  renderCamera(onError);

  fireEvent(screen.getByTestId('vision-camera'), 'error', new Error(message));

  expect(onError).toHaveBeenCalledTimes(expectedCount);
});
