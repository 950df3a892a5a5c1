import { expect, test } from 'vitest';
import { detectDocumentMime } from '../../src/attachments/detectDocumentMime';

test.each([
  ['%PDF-1.7\n', 'application/pdf'],
  ['AC1032\0\0\0\0\0', 'image/vnd.dwg'],
  ['AutoCAD Binary DXF\r\n\x1a\0', 'image/vnd.dxf'],
  ['  0\r\nSECTION\r\n  2\r\nHEADER\r\n', 'image/vnd.dxf'],
  ['\uFEFF999\nSkapad av Åsa\n0\nSECTION\n', 'image/vnd.dxf'],
  ['<html><!-- %PDF-1.7 --></html>', null],
  ['0\nSECTIONS of a text', null],
  ['', null],
])('detects %j as %s', (content, expectedMime) => {
  expect(detectDocumentMime(new TextEncoder().encode(content))).toBe(expectedMime);
});
