import { readFileSync } from 'node:fs';
import { basename, extname } from 'node:path';
import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';
import { createJpeg } from '../../../server/test/support/uploadAttachment';
import type { CameraViewProps } from '../../src/ports/Camera';
import type { PickedFile } from '../../src/ports/FilePicker';
import { FakeFileStorage } from './FakeFileStorage';
import { FakeFileTransfer } from './FakeFileTransfer';
import type { FakeNetwork } from './FakeNetwork';

const mimesByExtension = {
  '.jpg': 'image/jpeg',
  '.png': 'image/png',
  '.heic': 'image/heic',
  '.svg': 'image/svg+xml',
  '.pdf': 'application/pdf',
};

function createFakeCamera(fileStorage: FakeFileStorage) {
  const camera = {
    isPermitted: true,
    /** The content of every photo taken, each one different. */
    photos: [] as Buffer[],
    requestPermission: async () => camera.isPermitted,
    View({ ref, isTorchOn, onReady }: CameraViewProps) {
      useEffect(() => onReady({ hasTorch: true }), [onReady]);
      useImperativeHandle(ref, () => ({
        async takePhoto() {
          camera.photos.push(createJpeg());
          return fileStorage.writeTemporaryFile(camera.photos.at(-1));
        },
      }));
      return <View testID="camera-view" isTorchOn={isTorchOn} />;
    },
  };
  return camera;
}

function createFakeFilePicker(fileStorage: FakeFileStorage) {
  const selectedFiles: PickedFile[] = [];
  return {
    /** Adds to what the user chooses in the next picker. With nothing selected, the user cancels. */
    selectFile(fileName: string, content: Buffer | string = createJpeg()) {
      const mime = mimesByExtension[extname(fileName)] ?? null;
      selectedFiles.push({ uri: fileStorage.writeTemporaryFile(content), fileName, mime });
    },
    pickImages: async () => selectedFiles.splice(0),
    pickDocument: async () => selectedFiles.shift() ?? null,
  };
}

export function createFakeFilePorts(rootDirectory: string, network: FakeNetwork) {
  const fileStorage = new FakeFileStorage(rootDirectory);
  const sharedFiles: { fileName: string; mime: string; content: Buffer }[] = [];
  return {
    fileStorage,
    camera: createFakeCamera(fileStorage),
    filePicker: createFakeFilePicker(fileStorage),
    fileTransfer: new FakeFileTransfer(network, fileStorage),
    fileSharer: {
      sharedFiles,
      async shareFile(uri: string, mime: string) {
        sharedFiles.push({ fileName: basename(uri), mime, content: readFileSync(uri) });
      },
    },
    /** Leaves the bytes as they are. */
    imageConverter: { convertImage: jest.fn(async (uri) => fileStorage.writeTemporaryFile(readFileSync(uri))) },
    PdfView: (props) => <View testID="pdf-view" {...props} />,
  };
}
