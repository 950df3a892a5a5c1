import { setStringAsync } from 'expo-clipboard';
import { ExpoClipboard } from '../../src/adapters/ExpoClipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn().mockResolvedValue(true) }));

test('writes the text to the system clipboard', async () => {
  await new ExpoClipboard().copyText('Gate code 4471');

  expect(setStringAsync).toHaveBeenCalledWith('Gate code 4471');
});
