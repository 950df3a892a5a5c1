import { PDF_MIME } from '../documents/files';
import { DWG_MIME, DXF_MIME, JPEG_MIME } from './mimeTypes';
import type { Attachment } from './schemas';

// File systems allow 255 bytes, the extension included.
const MAX_BASE_NAME_BYTES = 240;

// Control characters, characters that a file system reserves, a leading dot, and the empty name.
const UNSAFE_PATTERN = /[^ -\uFFFF]|[/\\:*?"<>|]|^\.|^$/g;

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
  let prefix = '';
  let byteCount = 0;
  for (const character of text) {
    // UTF-8 takes one byte for an ASCII character, and at most four for any other.
    byteCount += character <= '~' ? 1 : 4;
    if (byteCount > maxBytes) break;
    prefix += character;
  }
  return prefix;
}

/** Returns the name for a copy that another app opens. Its extension follows the content, whatever the sender chose. */
export function getSafeFileName({ file_name, mime }: Pick<Attachment, 'file_name' | 'mime'>): string {
  const suffix = `.${getFileExtension(mime)}`;
  const baseName = file_name.toLowerCase().endsWith(suffix) ? file_name.slice(0, -suffix.length) : file_name;
  const safeBaseName = baseName.replace(UNSAFE_PATTERN, '_');
  return truncateToBytes(safeBaseName, MAX_BASE_NAME_BYTES) + suffix;
}
