import { HEIC_MIME, JPEG_MIME, WEBP_MIME } from './mimeTypes';

const SIGNATURE_BYTES = 12;

const SIGNATURES = [
  { mime: JPEG_MIME, pattern: /^\xFF\xD8\xFF/ },
  { mime: 'image/png', pattern: /^\x89PNG/ },
  { mime: 'image/gif', pattern: /^GIF8/ },
  { mime: WEBP_MIME, pattern: /^RIFF.{4}WEBP/s },
  { mime: HEIC_MIME, pattern: /^.{4}ftyp(heic|heix|mif1)/s },
  { mime: 'image/avif', pattern: /^.{4}ftypavi[fs]/s },
  { mime: 'image/tiff', pattern: /^(II\*\0|MM\0\*)/ },
  { mime: 'image/bmp', pattern: /^BM/ },
];

/** Returns null unless the bytes start an image of a type that can be attached. */
export function detectImageMime(header: Uint8Array): string | null {
  const signature = String.fromCharCode(...header.subarray(0, SIGNATURE_BYTES));
  return SIGNATURES.find(({ pattern }) => pattern.test(signature))?.mime ?? null;
}
