import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImageConverter } from '../ports/ImageConverter';

const JPEG_QUALITY = 0.75;

export class ExpoImageConverter implements ImageConverter {
  /** Loading applies the EXIF orientation, and saving writes no metadata, so the photo's position is dropped too. */
  async convertToJpeg(uri: string, maxEdgePixels: number): Promise<string> {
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
      return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
    } finally {
      nativeObjects.forEach((nativeObject) => nativeObject.release());
    }
  }
}
