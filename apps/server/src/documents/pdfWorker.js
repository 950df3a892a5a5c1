// @ts-check
// This file is JavaScript because a worker thread loads it directly, without the TypeScript loader of tsx or Vitest.
import pdfmake from 'pdfmake';
import { assignFonts, pdfFonts } from './pdfFonts.js';

/** @import { Content } from 'pdfmake/interfaces' */
/** @import { PdfTask } from './PdfRenderer' */

const fontPaths = Object.values(pdfFonts).flatMap((font) => Object.values(font));

pdfmake.setFonts(pdfFonts);
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((path) => fontPaths.includes(path));

/**
 * Returns a copy of `content` with `assignFonts` applied to every string. Option values are ASCII, and stay as they are.
 *
 * @param {Content} content
 * @param {string} placeholder
 * @returns {Content}
 */
function assignContentFonts(content, placeholder) {
  /** @type {(key: string, value: unknown) => unknown} */
  const convertValue = (_key, value) => (typeof value === 'string' ? assignFonts(value, placeholder) : value);
  return JSON.parse(JSON.stringify(content), convertValue);
}

/**
 * Adds the parts of a definition that are functions, which cannot be passed to a thread.
 *
 * @param {PdfTask} task
 * @returns {Promise<Buffer>}
 */
export default function renderPdf({ definition, footerText, labels, ruleColor, sideMargin }) {
  pdfmake.setTableLayouts({
    rows: {
      hLineWidth: (index) => (index === 0 ? 0 : 0.5),
      hLineColor: () => ruleColor,
      vLineWidth: () => 0,
      paddingLeft: () => 6,
      paddingRight: () => 6,
      paddingTop: () => 3.5,
      paddingBottom: () => 2.5,
    },
  });

  return pdfmake
    .createPdf({
      ...definition,
      content: assignContentFonts(definition.content, labels.unprintableText),
      footer: (pageNumber, pageCount) => ({
        style: 'caption',
        margin: [sideMargin, 18, sideMargin, 0],
        columns: [
          { text: assignFonts(footerText, labels.unprintableText), width: '85%' },
          { text: `${labels.page} ${pageNumber} ${labels.of} ${pageCount}`, alignment: 'right' },
        ],
      }),
    })
    .getBuffer();
}
