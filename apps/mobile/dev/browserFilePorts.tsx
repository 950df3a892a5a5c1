import { type ReactNode, useEffect, useImperativeHandle } from 'react';
import type { CameraViewProps } from '../src/ports/Camera';
import type { Dependencies } from '../src/ports/Dependencies';
import type { PickedFile } from '../src/ports/FilePicker';
import type { FileStorage } from '../src/ports/FileStorage';
import type { DownloadResponse, TransferRequest } from '../src/ports/FileTransfer';

const CAMERA_PICTURE_URI = `data:image/svg+xml,${encodeURIComponent(
  `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200" viewBox="0 0 90 120">
    <path d="M0 0h90v40h-90z" fill="#b5cfe6"/><path d="M0 40v-7l20 -5l25 6l25 -8l20 6v8z" fill="#35573f"/>
    <path d="M0 40h90v80h-90z" fill="#8a7054"/><path d="M40 40h10l34 80h-78z" fill="#55422f"/>
    <path d="M44 44h2l20 76h-42z" fill="#9b978f"/><path d="M44.6 44h.8l7 76h-15z" fill="#c8622b"/>
  </svg>`,
)}`;

// Files live in memory, so reloading the page loses them.
const blobsByUri = new Map<string, Blob>();
const urisByPath = new Map<string, string>();

function storeBlob(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  blobsByUri.set(uri, blob);
  return uri;
}

function getBlob(uri: string): Blob {
  return blobsByUri.get(uri) ?? new Blob();
}

function copyFile(uri: string, path: string): Promise<string> {
  const copyUri = storeBlob(getBlob(uri));
  urisByPath.set(path, copyUri);
  return Promise.resolve(copyUri);
}

function deletePaths(isDeleted: (path: string, uri: string) => boolean): void {
  for (const [path, uri] of urisByPath) if (isDeleted(path, uri)) urisByPath.delete(path);
}

const fileStorage: FileStorage = {
  findFileUri: (path) => urisByPath.get(path) ?? null,
  getFileSize: (uri) => getBlob(uri).size,
  // A reload empties the storage, so the preview reports nothing to evict.
  getDirectorySize: () => 0,
  listFiles: () => [],
  readHeader: async (uri, byteCount) => new Uint8Array(await getBlob(uri).slice(0, byteCount).arrayBuffer()),
  moveFile: copyFile,
  copyFile,
  deleteFile: (deletedUri) => deletePaths((_path, uri) => uri === deletedUri),
  deleteDirectory: (directoryPath) => deletePaths((path) => path.startsWith(`${directoryPath}/`)),
};

async function sendRequest(
  method: string,
  { url, headers, signal }: TransferRequest,
  body?: Blob,
): Promise<DownloadResponse> {
  const response = await fetch(url, { method, headers, signal, body });
  const blob = await response.blob();
  const text = method === 'GET' && response.ok ? '' : await blob.text();
  return { status: response.status, getHeader: (name) => response.headers.get(name), text, uri: storeBlob(blob) };
}

function pickFiles(accept: string, multiple: boolean): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = (): void =>
      resolve(
        Array.from(input.files ?? [], (file) => ({ uri: storeBlob(file), fileName: file.name, mime: file.type })),
      );
    input.click();
  });
}

async function convertImage(uri: string, outputMime: string, maxEdgePixels: number): Promise<string> {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  const scale = Math.min(1, maxEdgePixels / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return storeBlob(await canvas.convertToBlob({ type: outputMime }));
}

function BrowserCameraView({ ref, onReady }: CameraViewProps): ReactNode {
  useEffect(() => onReady({ hasTorch: true }), [onReady]);
  useImperativeHandle(ref, () => ({ takePhoto: () => convertImage(CAMERA_PICTURE_URI, 'image/jpeg', Infinity) }));
  return (
    <img
      src={CAMERA_PICTURE_URI}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' }}
    />
  );
}

type FilePortName =
  'camera' | 'filePicker' | 'fileSharer' | 'fileStorage' | 'fileTransfer' | 'imageConverter' | 'PdfView';

export const browserFilePorts: Pick<Dependencies, FilePortName> = {
  camera: { requestPermission: () => Promise.resolve(true), View: BrowserCameraView },
  filePicker: {
    pickImages: (maxCount) => pickFiles('image/*', maxCount > 1),
    pickDocument: async (mimeTypes) => (await pickFiles(mimeTypes.join(), false))[0] ?? null,
  },
  fileSharer: { shareFile: (uri) => Promise.resolve(void window.open(uri)) },
  fileStorage,
  fileTransfer: {
    sendFile: (method, request, { uri, startOffset, endOffset }) =>
      sendRequest(method, request, getBlob(uri).slice(startOffset, endOffset)),
    downloadFile: (request) => sendRequest('GET', request),
  },
  imageConverter: { convertImage },
  PdfView: ({ uri }) => <iframe title="PDF" src={`${uri}#toolbar=0&view=FitH`} style={{ flex: 1, border: 0 }} />,
};
