import { randomBytes, randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { createServer } from '../../src/createServer';
import { MissingFileError } from '../../src/ports/FileStore';
import { createTestS3Store, hasS3Endpoint } from '../support/createTestS3Store';
import { createCompanyAdmin } from '../support/fixtures';
import { server, testServer } from '../support/testServer';
import { createPdf, createUpload, downloadAttachment, sendChunk } from '../support/uploadAttachment';

afterEach(() => vi.unstubAllEnvs());

function defineContractTests(createStore) {
  let fileStore;
  const readContent = async (key: string) => buffer(await fileStore.readFile(key));

  beforeAll(async () => {
    const store = await createStore();
    fileStore = store.fileStore;
    return store.deleteStore;
  });

  test('reads back a stream of unknown length', async () => {
    const parts = [randomBytes(6_000_000), randomBytes(1)];
    async function* streamParts() {
      yield* parts;
    }

    await fileStore.writeFile('company/stream', streamParts());

    expect((await readContent('company/stream')).equals(Buffer.concat(parts))).toBe(true);
  });

  test('stores an empty file', async () => {
    await fileStore.writeFile('company/empty', Buffer.alloc(0));

    expect(await readContent('company/empty')).toHaveLength(0);
  });

  test('replaces a file', async () => {
    await fileStore.writeFile('company/replaced', Buffer.from('first version'));
    await fileStore.writeFile('company/replaced', Buffer.from('second'));

    expect(String(await readContent('company/replaced'))).toBe('second');
  });

  test('keeps the previous file when the new content fails', async () => {
    await fileStore.writeFile('company/kept', Buffer.from('whole'));
    async function* streamThenFail() {
      yield Buffer.from('part');
      throw new Error('source failed');
    }

    await expect(fileStore.writeFile('company/kept', streamThenFail())).rejects.toThrow('source failed');

    expect(String(await readContent('company/kept'))).toBe('whole');
  });

  test('deletes a file', async () => {
    await fileStore.writeFile('company/deleted', Buffer.from('content'));

    await fileStore.deleteFile('company/deleted');

    await expect(fileStore.readFile('company/deleted')).rejects.toThrow(MissingFileError);
  });

  test('accepts the deletion of a missing file', async () => {
    await expect(fileStore.deleteFile('company/missing')).resolves.toBeUndefined();
  });

  test('deletes a directory, and not one whose name starts the same', async () => {
    await fileStore.writeFile('company/chunks/a', Buffer.from('deleted'));
    await fileStore.writeFile('company/chunks-2/a', Buffer.from('kept'));

    await fileStore.deleteDirectory('company/chunks');

    await expect(fileStore.readFile('company/chunks/a')).rejects.toThrow(MissingFileError);
    expect(String(await readContent('company/chunks-2/a'))).toBe('kept');
  });

  test('lets a second server resume an upload that the first one started', async ({ onTestFinished }) => {
    async function switchToNewServer() {
      const newServer = await createServer({ ...server.context, fileStore });
      onTestFinished(() => newServer.close());
      vi.stubEnv('TEST_SERVER_URL', await newServer.app.listen({ host: '127.0.0.1', port: 0 }));
    }
    const user = await createCompanyAdmin();
    const id = randomUUID();
    const content = createPdf(1_000_000);
    await switchToNewServer();
    await createUpload(user, id, content.length);
    await sendChunk(user, id, 0, content.subarray(0, 400_000));

    await switchToNewServer();
    await sendChunk(user, id, 400_000, content.subarray(400_000));

    expect((await downloadAttachment(user, id)).content.equals(content)).toBe(true);
  });
}

describe('DiskFileStore', () => defineContractTests(() => ({ fileStore: testServer.fileStore })));

describe.runIf(hasS3Endpoint)('S3FileStore', () => defineContractTests(createTestS3Store));
