import { shareAsync } from 'expo-sharing';
import type { FileSharer } from '../ports/FileSharer';

export class ExpoFileSharer implements FileSharer {
  shareFile(uri: string, mime: string): Promise<void> {
    return shareAsync(uri, { mimeType: mime });
  }
}
