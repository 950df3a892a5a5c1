import { PDF_MIME } from '../documents/files';
import { DWG_MIME, DXF_MIME, JPEG_MIME } from './mimeTypes';
import type { Attachment } from './schemas';

// File systems allow 255 bytes, and a character takes up to four.
const MAX_BASE_NAME_BYTES = 240;

const extensionsByMime: Record<string, string> = {
  [JPEG_MIME]: 'jpg',
  [PDF_MIME]: 'pdf',
  [DWG_MIME]: 'dwg',
  [DXF_MIME]: 'dxf',
};

export function getFileExtension(mime: string): string {
  return extensionsByMime[mime] ?? mime.replace('image/', '');
}

function truncateToBytes(text: string, maxBytes: number): string {
  let remainingBytes = maxBytes;
  return [...text].filter((character) => (remainingBytes -= character < '\x80' ? 1 : 4) >= 0).join('');
}

/** Returns the name for a copy that another app opens. Its extension follows the content, whatever the sender chose. */
export function getSafeFileName({ file_name, mime }: Pick<Attachment, 'file_name' | 'mime'>): string {
  const suffix = `.${getFileExtension(mime)}`;
  const baseName = file_name.toLowerCase().endsWith(suffix) ? file_name.slice(0, -suffix.length) : file_name;
  const safeBaseName = baseName.replace(/[^ -\uFFFF]|[/\\:*?"<>|]|^\.|^$/g, '_');
  return truncateToBytes(safeBaseName, MAX_BASE_NAME_BYTES) + suffix;
}
