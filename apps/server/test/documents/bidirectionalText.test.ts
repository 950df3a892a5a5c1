import { getDocumentProxy } from 'unpdf';
import { expect, test } from 'vitest';
import { reorderLine } from '../../src/documents/bidirectionalText';
import { createPdfFields, createPdfTable } from '../../src/documents/pdfContent';
import { server } from '../support/testServer';

const NUMBERS = Array.from({ length: 40 }, (_, index) => 100 + index);
const NUMBERED_WORDS = NUMBERS.map((number) => `חפרנו ${number}`).join(' ');

/** Returns the three-digit numbers of the first page, line by line, from right to left. */
async function renderNumbers(content) {
  const pdf = await server.context.pdfRenderer.renderPdf({ title: 'Diary', language: 'en', footerText: '', content });
  const page = await (await getDocumentProxy(new Uint8Array(pdf))).getPage(1);
  const { items } = await page.getTextContent();
  return items
    .filter((item) => /\d{3}/.test(item.str))
    .map(({ str, transform: [, , , , x, y] }) => ({ number: Number(str), x, y }))
    .sort((first, second) => second.y - first.y || second.x - first.x)
    .map((item) => item.number);
}

test.each([
  ['words', 'محمد علي', ['علي', ' ', 'محمد']],
  ['a number', 'طول 25,5', ['25,5', ' ', 'طول']],
  ['Arabic digits', 'طول ١٢', ['١', '٢', ' ', 'طول']],
  ['Latin words', 'حفارة Volvo EC220', ['Volvo EC220', ' ', 'حفارة']],
  ['brackets', 'حفر (طريق)', ['(', 'طريق', ')', ' ', 'حفر']],
  ['an emoji', 'حفارة Volvo 👍', ['👍', ' ', 'Volvo', ' ', 'حفارة']],
])('orders a right-to-left line with %s', (_description, line, expectedSegments) => {
  expect(reorderLine(line, 'rtl')).toEqual(expectedSegments);
});

test('reverses only the right-to-left words of a left-to-right line', () => {
  expect(reorderLine('Met محمد علي today', 'ltr')).toEqual(['Met ', 'علي', ' ', 'محمد', ' today']);
});

test.each([
  ['a paragraph', NUMBERED_WORDS],
  ['a title', { text: NUMBERED_WORDS, style: 'title' }],
  ['a column of fixed width', { columns: [{ stack: [NUMBERED_WORDS], width: 150 }] }],
  [
    'a field',
    createPdfFields([
      { label: 'Site', value: NUMBERED_WORDS },
      { label: 'Customer', value: '' },
    ]),
  ],
  [
    'a table cell',
    createPdfTable(
      [
        { header: 'Purpose', weight: 1 },
        { header: 'Km', weight: 3 },
      ],
      [[NUMBERED_WORDS, '']],
    ),
  ],
])('keeps the reading order of right-to-left text that wraps in %s', async (_description, content) => {
  expect(await renderNumbers(content)).toEqual(NUMBERS);
});
