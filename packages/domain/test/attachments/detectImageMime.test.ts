import { expect, test } from 'vitest';
import { detectImageMime } from '../../src/attachments/detectImageMime';

test.each([
  ['\xFF\xD8\xFF\xE0', 'image/jpeg'],
  ['\x89PNG\r\n\x1a\n', 'image/png'],
  ['GIF89a', 'image/gif'],
  ['RIFF\n\r\0\0WEBPVP8X', 'image/webp'],
  ['\0\0\0\x18ftypheic', 'image/heic'],
  ['\0\0\0\x1cftypavif', 'image/avif'],
  ['II*\0', 'image/tiff'],
  ['MM\0*', 'image/tiff'],
  ['BM6\0', 'image/bmp'],
  ['RIFF\0\0\0\0WAVE', null],
  ['%PDF-1.7\n', null],
  ['', null],
])('detects %j as %s', (content, expectedMime) => {
  expect(detectImageMime(Uint8Array.from(content, (character) => character.charCodeAt(0)))).toBe(expectedMime);
});
