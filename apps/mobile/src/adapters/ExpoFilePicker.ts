import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { FilePicker, PickedFile } from '../ports/FilePicker';

export class ExpoFilePicker implements FilePicker {
  async pickImages(maxCount: number): Promise<PickedFile[]> {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
      // An original may be in iCloud only.
      shouldDownloadFromNetwork: true,
    });
    return (assets ?? []).map(({ uri, fileName, mimeType }) => ({
      uri,
      fileName: fileName ?? uri.slice(uri.lastIndexOf('/') + 1),
      mime: mimeType ?? 'image/*',
    }));
  }

  async pickDocument(mimeTypes: string[]): Promise<PickedFile | null> {
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    const asset = assets?.[0];
    return asset ? { uri: asset.uri, fileName: asset.name, mime: asset.mimeType ?? null } : null;
  }
}
