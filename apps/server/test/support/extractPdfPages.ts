import { extractText } from 'unpdf';

/** Returns the text of each page, with every run of white space as one space. */
export async function extractPdfPages(pdf: Buffer) {
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map((page) => page.replace(/\s+/g, ' '));
}

export async function extractPdfText(pdf: Buffer) {
  return (await extractPdfPages(pdf)).join(' ');
}
