import { expect, test } from 'vitest';
import { extractPdfText } from '../support/extractPdfPages';
import { server } from '../support/testServer';

async function renderText(definition: object) {
  const defaults = { title: 'Diary', language: 'en', footerText: '', content: '' };
  return extractPdfText(await server.context.pdfRenderer.renderPdf({ ...defaults, ...definition }));
}

test.each(['Well 3 → well 4 ← road', 'Pressure test ✓, flushing 👍, filming ❌', '⌀110 laid at 4 ℃'])(
  'prints the symbols of %j',
  async (content) => {
    expect(await renderText({ content })).toContain(content);
  },
);

test('prints an emoji in a bold title', async () => {
  expect(await renderText({ content: { text: 'Road 73 🚧', style: 'title' } })).toContain('Road 73 🚧');
});

test('prints an emoji in the footer', async () => {
  expect(await renderText({ footerText: 'Road 73 🚧' })).toContain('Road 73 🚧');
});

test.each([
  ['Arabic', 'محمد'],
  ['Hebrew', 'שלום'],
  ['Ethiopic', 'ሰላም'],
  ['Thai', 'สมชาย'],
  ['Devanagari', 'कमल'],
  ['Chinese', '王小明'],
])('prints a name in %s script', async (_script, name) => {
  expect(await renderText({ content: `Met ${name} on site` })).toContain(name);
});

test('prints one note in place of consecutive words that no font can draw', async () => {
  expect(await renderText({ content: 'Met 김 민준 on site' })).toContain(
    'Met [characters that cannot be shown] on site',
  );
});

test('leaves out a control character', async () => {
  expect(await renderText({ content: 'Laid\u0007 pipe' })).toContain('Laid pipe');
});

test('wraps a word that is longer than a line', async () => {
  const word = 'storangen'.repeat(100);

  expect((await renderText({ content: word })).replaceAll(' ', '')).toContain(word);
});
