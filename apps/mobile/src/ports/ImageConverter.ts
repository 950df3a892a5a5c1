export interface ImageConverter {
  /** Writes an upright JPEG to a temporary file, and returns its URI. Rejects when the image can't be decoded. */
  convertToJpeg(uri: string, maxEdgePixels: number): Promise<string>;
}
