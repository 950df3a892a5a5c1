export interface FileSharer {
  /** Opens the system's sheet for sending a local file or opening it in another app. */
  shareFile(uri: string, mime: string): Promise<void>;
}
