import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { ExpoFilePicker } from '../../src/adapters/ExpoFilePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const picker = new ExpoFilePicker();

test('describes an image that the system gives no name or type', async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///cache/A1.heic', fileName: null }] });

  expect(await picker.pickImages(3)).toEqual([{ uri: 'file:///cache/A1.heic', fileName: 'A1.heic', mime: 'image/*' }]);
});

test("keeps a document's own name, not its copy's", async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///cache/A1.dwg', name: 'Plan.dwg' }] });

  expect(await picker.pickDocument(['*/*'])).toEqual({ uri: 'file:///cache/A1.dwg', fileName: 'Plan.dwg', mime: null });
});

test('returns nothing when the user cancels', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect([await picker.pickImages(3), await picker.pickDocument(['*/*'])]).toEqual([[], null]);
});
