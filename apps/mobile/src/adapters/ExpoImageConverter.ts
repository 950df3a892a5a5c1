import { JPEG_MIME, WEBP_MIME } from '@groundworks/domain/attachments/mimeTypes';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImageConverter, OutputImageMime } from '../ports/ImageConverter';

const QUALITY = 0.75;

const formatsByMime = { [JPEG_MIME]: SaveFormat.JPEG, [WEBP_MIME]: SaveFormat.WEBP };

export class ExpoImageConverter implements ImageConverter {
  /** Loading applies the EXIF orientation, and saving writes no metadata, so the photo's position is dropped too. */
  async convertImage(uri: string, outputMime: OutputImageMime, maxEdgePixels: number): Promise<string> {
    const context = ImageManipulator.manipulate(uri);
    // A decoded photo takes about 50 MB of native memory, which must not wait for the garbage collector.
    const nativeObjects: { release(): void }[] = [context];
    try {
      let image = await context.renderAsync();
      nativeObjects.push(image);
      if (Math.max(image.width, image.height) > maxEdgePixels) {
        context.resize(image.width >= image.height ? { width: maxEdgePixels } : { height: maxEdgePixels });
        image = await context.renderAsync();
        nativeObjects.push(image);
      }
      return (await image.saveAsync({ format: formatsByMime[outputMime], compress: QUALITY })).uri;
    } finally {
      nativeObjects.forEach((nativeObject) => nativeObject.release());
    }
  }
}
