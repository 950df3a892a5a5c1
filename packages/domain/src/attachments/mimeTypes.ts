export const JPEG_MIME = 'image/jpeg';
export const WEBP_MIME = 'image/webp';
export const HEIC_MIME = 'image/heic';
export const DWG_MIME = 'image/vnd.dwg';
export const DXF_MIME = 'image/vnd.dxf';

const IMAGE_MIMES = [
  JPEG_MIME,
  'image/png',
  'image/apng',
  'image/gif',
  WEBP_MIME,
  HEIC_MIME,
  'image/heif',
  'image/avif',
  'image/tiff',
  'image/bmp',
];

/** A prefix test would also match SVG, which can hold scripts, and DWG and DXF, which no image view can show. */
export function isImageMime(mime: string): boolean {
  return IMAGE_MIMES.includes(mime);
}
