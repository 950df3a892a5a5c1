export interface PickedFile {
  /** A temporary copy, which the caller moves or deletes. */
  uri: string;
  fileName: string;
  /** The system's guess, which usually comes from the extension. */
  mime: string | null;
}

/** The system's pickers, which need no permission. */
export interface FilePicker {
  /** Resolves to no files when the user cancels. */
  pickImages(maxCount: number): Promise<PickedFile[]>;
  /** Resolves to null when the user cancels. */
  pickDocument(mimeTypes: string[]): Promise<PickedFile | null>;
}
