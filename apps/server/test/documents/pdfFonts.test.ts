import { expect, test } from 'vitest';
import { needsFontRuns, replaceUnprintableText, splitIntoFontRuns } from '../../src/documents/pdfFonts';

test('splits a long word into runs of at most 64 characters', () => {
  expect(splitIntoFontRuns('x'.repeat(150)).map((run) => run.text.length)).toEqual([64, 64, 22]);
});

test('needs runs for a long word in the default font', () => {
  expect(needsFontRuns('x'.repeat(65))).toBe(true);
});

test('replaces a letter with more than 31 combining marks', () => {
  expect(replaceUnprintableText(`pipe x${'\u0301'.repeat(32)} laid`, '[?]')).toBe('pipe [?] laid');
});
