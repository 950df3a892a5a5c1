import { expect, test } from 'vitest';
import { getSafeFileName } from '../../src/attachments/fileNames';

test.each([
  ['VA-plan åäö 🚧 50%.pdf', 'VA-plan åäö 🚧 50%.pdf'],
  ['../../database.pdf', '_._.._database.pdf'],
  ['two\nlines.pdf', 'two_lines.pdf'],
  ['page.html', 'page.html.pdf'],
  ['.pdf', '_.pdf'],
])('names a copy of %j as %j', (fileName, expectedName) => {
  expect(getSafeFileName({ file_name: fileName, mime: 'application/pdf' })).toBe(expectedName);
});

test('shortens a name to the 255 bytes that file systems allow', () => {
  const fileName = getSafeFileName({ file_name: '🚧'.repeat(200), mime: 'application/pdf' });

  expect(fileName).toBe(`${'🚧'.repeat(60)}.pdf`);
});
