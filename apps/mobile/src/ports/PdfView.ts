import type { ComponentType } from 'react';

export interface PdfViewProps {
  /** A local file. */
  uri: string;
  /** The file is damaged or needs a password. */
  onError: () => void;
}

/** Fills its parent with the pages, which scroll and zoom. */
export type PdfView = ComponentType<PdfViewProps>;
