// @ts-check
// This file is JavaScript because a worker thread loads it directly, without the TypeScript loader of tsx or Vitest.
import pdfmake from 'pdfmake';
import { layOutText } from './layOutText.js';
import { pdfFonts } from './pdfFonts.js';

/** @import { Content } from 'pdfmake/interfaces' */
/** @import { PdfTask } from './PdfRenderer' */

const fontPaths = Object.values(pdfFonts).flatMap((font) => Object.values(font));

pdfmake.setFonts(pdfFonts);
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((path) => fontPaths.includes(path));

/**
 * Adds the parts of a definition that are functions, which cannot be passed to a thread.
 *
 * @param {PdfTask} task
 * @returns {Promise<Buffer>}
 */
export default function renderPdf({ definition, footerText, labels, ruleColor, sideMargin, textContext }) {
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

  /** @type {(pageNumber: number, pageCount: number) => Content} */
  const createFooter = (pageNumber, pageCount) => ({
    style: 'caption',
    margin: [sideMargin, 18, sideMargin, 0],
    columns: [
      { text: footerText, width: '85%' },
      { text: `${labels.page} ${pageNumber} ${labels.of} ${pageCount}`, alignment: 'right' },
    ],
  });

  return pdfmake
    .createPdf({
      ...definition,
      content: layOutText(definition.content, textContext),
      footer: (pageNumber, pageCount) => layOutText(createFooter(pageNumber, pageCount), textContext),
    })
    .getBuffer();
}
