// The Expo preset replaces the native module with the in-memory file system that expo-file-system ships.
import { File, Paths } from 'expo-file-system';
import { ExpoFileStorage } from '../../src/adapters/ExpoFileStorage';

const storage = new ExpoFileStorage();

function writeTemporaryFile(content: string) {
  const file = new File(Paths.cache, 'picked');
  file.write(content);
  return file.uri;
}

test('moves a file out of the cache into new durable directories', async () => {
  const uri = await storage.moveFile(writeTemporaryFile('content'), 'moved/new/a.jpg');

  expect(uri).toBe(`${Paths.document.uri}moved/new/a.jpg`);
  expect(storage.getFileSize(storage.findFileUri('moved/new/a.jpg'))).toBe(7);
});

test('encodes the characters of a name that have a meaning in a URI', async () => {
  const uri = await storage.copyFile(writeTemporaryFile('content'), 'copied/plan #2 50% [B].pdf');

  expect(uri).toBe(`${Paths.document.uri}copied/plan%20%232%2050%25%20%5BB%5D.pdf`);
});

test('reads only the first bytes as the header', async () => {
  const header = await storage.readHeader(writeTemporaryFile('%PDF-1.7'), 4);

  expect(String.fromCharCode(...header)).toBe('%PDF');
});

test('deletes a directory with its files, and accepts a repeat', async () => {
  const uri = await storage.moveFile(writeTemporaryFile('content'), 'deleted/a.jpg');

  storage.deleteDirectory('deleted');
  storage.deleteDirectory('deleted');
  storage.deleteFile(uri);

  expect(storage.findFileUri('deleted/a.jpg')).toBeNull();
});

test('lists the files of a directory', async () => {
  const uri = await storage.moveFile(writeTemporaryFile('content'), 'listed/a.jpg');

  expect(storage.listFiles('listed')).toEqual([
    { name: 'a.jpg', uri, sizeBytes: 7, modifiedAtMs: new File(uri).lastModified },
  ]);
});

test("sums the sizes of a directory's files", async () => {
  await storage.moveFile(writeTemporaryFile('abc'), 'summed/a.jpg');
  await storage.moveFile(writeTemporaryFile('de'), 'summed/b.jpg');

  expect(storage.getDirectorySize('summed')).toBe(5);
});

test('gives a missing directory the size 0', () => {
  expect(storage.getDirectorySize('missing')).toBe(0);
});
