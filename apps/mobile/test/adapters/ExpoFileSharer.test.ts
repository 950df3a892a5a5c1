import { shareAsync } from 'expo-sharing';
import { ExpoFileSharer } from '../../src/adapters/ExpoFileSharer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('passes the type, by which Android chooses the apps to offer', async () => {
  await new ExpoFileSharer().shareFile('file:///Plan.dwg', 'image/vnd.dwg');

  expect(shareAsync).toHaveBeenCalledWith('file:///Plan.dwg', { mimeType: 'image/vnd.dwg' });
});
