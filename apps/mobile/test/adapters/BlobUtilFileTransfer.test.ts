import BlobUtil from 'react-native-blob-util';
import { BlobUtilFileTransfer } from '../../src/adapters/BlobUtilFileTransfer';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'id' }));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' }, slice: jest.fn(), exists: async () => true, unlink: jest.fn() },
  wrap: (path) => `wrapped:${path}`,
  config: jest.fn().mockReturnThis(),
  fetch: jest.fn(),
}));

const transfer = new BlobUtilFileTransfer();
const range = { uri: 'file:///My%20Files/a.jpg', startOffset: 100, endOffset: 200 };

function createRequest(signal = new AbortController().signal) {
  return { url: 'https://server.example/path', headers: { authorization: 'Bearer a' }, signal, onProgress: jest.fn() };
}

/** Without a response, the task lasts until it is cancelled. */
function mockTask(response?: { status: number; headers?: object; text?: string }) {
  let cancel;
  const task = new Promise((resolve, reject) => {
    cancel = () => reject(new Error('canceled'));
    if (response) resolve({ info: () => ({ headers: {}, ...response }), text: () => response.text });
  });
  BlobUtil.fetch.mockReturnValue(Object.assign(task, { cancel, progress: () => task, uploadProgress: () => task }));
}

afterEach(() => jest.clearAllMocks());

test('sends a range as a wrapped temporary file, which it then deletes', async () => {
  mockTask({ status: 204 });
  const request = createRequest();

  await transfer.sendFile('PATCH', request, range);

  expect(BlobUtil.fs.slice).toHaveBeenCalledWith('/My Files/a.jpg', '/cache/transfer-id', 100, 200);
  expect(BlobUtil.fetch).toHaveBeenCalledWith('PATCH', request.url, request.headers, 'wrapped:/cache/transfer-id');
  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/cache/transfer-id');
});

test('reads a response header whatever its case', async () => {
  mockTask({ status: 204, headers: { 'Upload-Offset': '200' } });

  const response = await transfer.sendFile('PATCH', createRequest(), range);

  expect(response.getHeader('upload-offset')).toBe('200');
});

test.each([
  [200, ''],
  [404, 'body'],
])('gives a download with status %d the text %j', async (status, expectedText) => {
  mockTask({ status, text: 'body' });

  const response = await transfer.downloadFile(createRequest());

  expect(response).toMatchObject({ status, text: expectedText, uri: 'file:///cache/transfer-id' });
});

test('cancels an aborted download and deletes its partial file', async () => {
  mockTask();
  const controller = new AbortController();
  const download = transfer.downloadFile(createRequest(controller.signal));

  controller.abort();

  await expect(download).rejects.toThrow('canceled');
  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/cache/transfer-id');
});
