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
  const uri = await storage.copyFile(writeTemporaryFile('content'), 'copied/plan #2 50%.pdf');

  expect(uri).toBe(`${Paths.document.uri}copied/plan%20%232%2050%25.pdf`);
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
