// @ts-check
// This file is JavaScript because a worker thread loads it directly, without the TypeScript loader of tsx or Vitest.
import { createRequire } from 'node:module';
import pdfmake from 'pdfmake';

/** @import { PdfTask } from './PdfRenderer' */

// Roboto covers Latin Extended, Greek and Cyrillic.
const { resolve } = createRequire(import.meta.url);
const fontPaths = {
  normal: resolve('pdfmake/fonts/Roboto/Roboto-Regular.ttf'),
  bold: resolve('pdfmake/fonts/Roboto/Roboto-Medium.ttf'),
  italics: resolve('pdfmake/fonts/Roboto/Roboto-Italic.ttf'),
  bolditalics: resolve('pdfmake/fonts/Roboto/Roboto-MediumItalic.ttf'),
};

pdfmake.setFonts({ Roboto: fontPaths });
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((path) => Object.values(fontPaths).includes(path));

// Symbols that carry meaning and that the font lacks, each with the nearest text that it has.
const SYMBOL_REPLACEMENTS = [
  { pattern: /[→⇒⟶➔➜➡]/gu, text: '->' },
  { pattern: /[←⇐⟵⬅]/gu, text: '<-' },
  { pattern: /[↔⇔]/gu, text: '<->' },
  { pattern: /[↑⬆]/gu, text: '^' },
  { pattern: /[↓⬇]/gu, text: 'v' },
  { pattern: /[✓✔✅☑]/gu, text: '√' },
  { pattern: /[✕✖✗✘❌☒]/gu, text: '×' },
  { pattern: /☐/gu, text: '[ ]' },
  { pattern: /[⌀∅]/gu, text: 'Ø' },
  { pattern: /℃/gu, text: '°C' },
  // A narrow no-break space becomes a no-break space of normal width.
  { pattern: /\u202f/gu, text: '\u00a0' },
];

// The font has no emoji, and would draw an empty box for each code point. It does have ©, ® and ™.
const EMOJI_PATTERN = /(?![©®™#*\d])[\p{Extended_Pictographic}\p{Emoji_Component}]/gu;
const CONTROL_CHARACTER_PATTERN = /(?![\n\t])\p{Control}/gu;

/**
 * @param {string} _key
 * @param {unknown} value
 * @returns {unknown}
 */
function replaceUnprintableCharacters(_key, value) {
  if (typeof value !== 'string') return value;
  const replacedText = SYMBOL_REPLACEMENTS.reduce(
    (result, { pattern, text }) => result.replace(pattern, text),
    value.normalize('NFC'),
  );
  return replacedText.replace(EMOJI_PATTERN, '').replace(CONTROL_CHARACTER_PATTERN, '');
}

/**
 * Adds the parts of a definition that are functions, which cannot be passed to a thread.
 *
 * @param {PdfTask} task
 * @returns {Promise<Buffer>}
 */
export default function renderPdf(task) {
  /** @type {PdfTask} */
  const printableTask = JSON.parse(JSON.stringify(task, replaceUnprintableCharacters));
  const { definition, footerText, pageLabels, ruleColor, sideMargin } = printableTask;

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
      footer: (pageNumber, pageCount) => ({
        style: 'caption',
        margin: [sideMargin, 18, sideMargin, 0],
        columns: [
          { text: footerText, width: '85%' },
          { text: `${pageLabels.page} ${pageNumber} ${pageLabels.of} ${pageCount}`, alignment: 'right' },
        ],
      }),
    })
    .getBuffer();
}
