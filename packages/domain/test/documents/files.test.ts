import { expect, test } from 'vitest';
import { createFileName } from '../../src/documents/files';

test.each([
  ['Storängen VA, etapp 2', 'Storängen-VA-etapp-2-2026-05-12.pdf'],
  ['Väg 73/"syd"\n🚧', 'Väg-73-syd-2026-05-12.pdf'],
  ['Олег', 'Олег-2026-05-12.pdf'],
])('turns %j into %s', (name, expectedFileName) => {
  expect(createFileName([name, '2026-05-12'], 'pdf')).toBe(expectedFileName);
});
