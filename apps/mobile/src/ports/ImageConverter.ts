import type { JPEG_MIME, WEBP_MIME } from '@groundworks/domain/attachments/mimeTypes';

export type OutputImageMime = typeof JPEG_MIME | typeof WEBP_MIME;

export interface ImageConverter {
  /** Writes an upright, lossy copy to a temporary file, and returns its URI. Rejects when the image can't be decoded. */
  convertImage(uri: string, outputMime: OutputImageMime, maxEdgePixels: number): Promise<string>;
}
