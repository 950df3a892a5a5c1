import { setStringAsync } from 'expo-clipboard';
import type { Clipboard } from '../ports/Clipboard';

export class ExpoClipboard implements Clipboard {
  async copyText(text: string): Promise<void> {
    await setStringAsync(text);
  }
}
