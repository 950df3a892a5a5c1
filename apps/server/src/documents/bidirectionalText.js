// @ts-check
// This file is JavaScript because pdfWorker.js imports it.
// pdfmake draws runs from left to right, and fontkit reverses the glyphs of each word in a right-to-left script. The
// order of the words depends on where the lines break, so such text is wrapped and reordered here.
import createBidi from 'bidi-js';
import { measureTextWidth, splitIntoFontRuns } from './pdfFonts.js';

/** @import { EmbeddingLevels } from 'bidi-js' */
/** @import { ContentText } from 'pdfmake/interfaces' */

/** @typedef {{ text: string, index: number, level: number }} Segment An odd `level` is right-to-left. */

export const RIGHT_TO_LEFT_PATTERN = /[\p{Script=Arabic}\p{Script=Hebrew}\p{Script=Nko}]/u;
const RIGHT_TO_LEFT_LETTER_PATTERN = /^(?=\p{Letter})[\p{scx=Arabic}\p{scx=Hebrew}\p{scx=Nko}]/u;
const SURROGATE_PATTERN = /[\uD800-\uDFFF]/g;
// The Arabic font's own line height is twice its size.
const LINE_STYLE = { lineHeightMode: 'css', lineHeight: 1.4 };

const bidi = createBidi();
const graphemeSegmenter = new Intl.Segmenter();

/**
 * bidi-js reads UTF-16 code units, and would take an emoji for left-to-right letters, so it gets neutral characters.
 *
 * @param {string} text
 * @param {'ltr' | 'rtl' | 'auto'} direction
 * @returns {EmbeddingLevels}
 */
function getEmbeddingLevels(text, direction) {
  return bidi.getEmbeddingLevels(text.replace(SURROGATE_PATTERN, '*'), direction);
}

/**
 * @param {string} paragraph
 * @param {number} maxWidthEm
 * @returns {string[]}
 */
function wrapParagraph(paragraph, maxWidthEm) {
  /** @type {{ words: string[], widthEm: number }[]} */
  const lines = [];
  for (const word of paragraph.split(' ')) {
    const widthEm = measureTextWidth(`${word} `);
    const line = lines.at(-1);
    if (line && line.widthEm + widthEm <= maxWidthEm) {
      line.words.push(word);
      line.widthEm += widthEm;
    } else {
      lines.push({ words: [word], widthEm });
    }
  }
  return lines.map((line) => line.words.join(' '));
}

/**
 * Arabic digits are read from left to right, so they stay apart, where fontkit cannot reverse them.
 *
 * @param {Segment} first
 * @param {Segment} second
 * @returns {boolean}
 */
function canJoinSegments(first, second) {
  if (first.level !== second.level) return false;
  if (first.level % 2 === 0) return !RIGHT_TO_LEFT_PATTERN.test(first.text + second.text);
  return RIGHT_TO_LEFT_LETTER_PATTERN.test(first.text) && RIGHT_TO_LEFT_LETTER_PATTERN.test(second.text);
}

/**
 * Splits `line` into the parts that are shaped as one, and returns them from left to right.
 *
 * @param {string} line
 * @param {'ltr' | 'rtl'} direction
 * @returns {string[]}
 */
export function reorderLine(line, direction) {
  const embedding = getEmbeddingLevels(line, direction);
  const mirroredCharacters = bidi.getMirroredCharactersMap(line, embedding.levels);

  /** @type {Segment[]} */
  const segments = [];
  for (const { segment: grapheme, index } of graphemeSegmenter.segment(line)) {
    const segment = { text: mirroredCharacters.get(index) ?? grapheme, index, level: embedding.levels[index] ?? 0 };
    const previousSegment = segments.at(-1);
    if (previousSegment && canJoinSegments(previousSegment, segment)) previousSegment.text += segment.text;
    else segments.push(segment);
  }

  const textsByIndex = new Map(segments.map(({ index, text }) => [index, text]));
  return bidi.getReorderedIndices(line, embedding).flatMap((index) => textsByIndex.get(index) ?? []);
}

/**
 * Returns the runs of each line. A right-to-left paragraph of several lines is aligned to the right.
 *
 * @param {string} paragraph
 * @param {number} maxWidthEm
 * @returns {ContentText[][]}
 */
function layOutParagraph(paragraph, maxWidthEm) {
  const direction = getEmbeddingLevels(paragraph, 'auto').paragraphs[0]?.level === 1 ? 'rtl' : 'ltr';
  const lines = wrapParagraph(paragraph, maxWidthEm);
  const alignment = direction === 'rtl' && lines.length > 1 ? 'right' : undefined;
  return lines.map((line) =>
    reorderLine(line, direction)
      .flatMap(splitIntoFontRuns)
      .map((run) => ({ ...run, ...LINE_STYLE, alignment })),
  );
}

/**
 * @param {string} text
 * @param {number} maxWidthEm
 * @returns {(ContentText | string)[]}
 */
export function layOutBidirectionalText(text, maxWidthEm) {
  const lines = text.split('\n').flatMap((paragraph) => layOutParagraph(paragraph, maxWidthEm));
  return lines.flatMap((runs) => ['\n', ...runs]).slice(1);
}
