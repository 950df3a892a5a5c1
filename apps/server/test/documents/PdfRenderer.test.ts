import { expect, test } from 'vitest';
import { extractPdfText } from '../support/extractPdfPages';
import { server } from '../support/testServer';

test.each([
  ['Well 3 → well 4 ← road', 'Well 3 -> well 4 <- road'],
  ['Pressure test ✓, flushing ✔️, filming ❌', 'Pressure test √, flushing √, filming ×'],
  ['⌀110 laid at 4\u202f℃', 'Ø110 laid at 4 °C'],
])('prints %j as %j', async (content, expectedText) => {
  const pdf = await server.context.pdfRenderer.renderPdf({ title: 'Diary', language: 'en', footerText: '', content });

  expect(await extractPdfText(pdf)).toContain(expectedText);
});
