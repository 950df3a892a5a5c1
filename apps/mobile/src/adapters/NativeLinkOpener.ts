import { Linking } from 'react-native';
import type { LinkOpener } from '../ports/LinkOpener';

export class NativeLinkOpener implements LinkOpener {
  async openUrl(url: string): Promise<void> {
    await Linking.openURL(url);
  }

  openSystemSettings(): Promise<void> {
    return Linking.openSettings();
  }
}
