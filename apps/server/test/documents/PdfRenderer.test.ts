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

test.each(['محمد علي', 'ሰላም'])('prints one note in place of %s, whose script it cannot draw', async (name) => {
  expect(await renderText({ content: `Met ${name} on site` })).toContain(
    'Met [characters that cannot be shown] on site',
  );
});

test('leaves out a control character', async () => {
  expect(await renderText({ content: 'Laid\u0007 pipe' })).toContain('Laid pipe');
});
