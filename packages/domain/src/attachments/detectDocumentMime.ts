import { PDF_MIME } from '../documents/files';
import { DWG_MIME, DXF_MIME } from './mimeTypes';

/** The number of leading bytes that decide a file's type. */
export const FILE_HEADER_BYTES = 4100;

const SIGNATURES = [
  { mime: PDF_MIME, pattern: /^\s*%PDF-\d/ },
  { mime: DWG_MIME, pattern: /^AC10\d\d/ },
  { mime: DXF_MIME, pattern: /^AutoCAD Binary DXF\r\n/ },
  // A text DXF alternates group codes and values. Comments (code 999) may precede the first section.
  { mime: DXF_MIME, pattern: /^(\s*999 *\r?\n.*\r?\n)*\s*0 *\r?\nSECTION\s/ },
];

const UTF8_BYTE_ORDER_MARK = /^\xEF\xBB\xBF/;

/** Returns null unless the bytes start a PDF, DWG or DXF file. */
export function detectDocumentMime(header: Uint8Array): string | null {
  const text = String.fromCharCode(...header.subarray(0, FILE_HEADER_BYTES)).replace(UTF8_BYTE_ORDER_MARK, '');
  return SIGNATURES.find(({ pattern }) => pattern.test(text))?.mime ?? null;
}
