// @ts-check
// This file is JavaScript because pdfWorker.js imports it.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create as parseFont } from 'fontkit';

const require = createRequire(import.meta.url);

/** @typedef {{ normal: string, bold: string }} FontFamily The paths of its files. */
/** @typedef {{ text: string, font: string }} FontRun */

/**
 * @param {string} path
 * @returns {FontFamily}
 */
function createSingleWeightFamily(path) {
  return { normal: path, bold: path };
}

/**
 * In order of preference. Roboto covers Latin Extended, Greek and Cyrillic, and DejaVu Sans covers symbols, Hebrew,
 * Armenian and Georgian.
 *
 * @type {Record<string, FontFamily>}
 */
export const pdfFonts = {
  Roboto: {
    normal: require.resolve('pdfmake/fonts/Roboto/Roboto-Regular.ttf'),
    bold: require.resolve('pdfmake/fonts/Roboto/Roboto-Medium.ttf'),
  },
  NotoEmoji: createSingleWeightFamily(
    require.resolve('@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf'),
  ),
  NotoSansArabic: createSingleWeightFamily(
    require.resolve('@expo-google-fonts/noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf'),
  ),
  DejaVuSans: createSingleWeightFamily(require.resolve('dejavu-fonts-ttf/ttf/DejaVuSans.ttf')),
  NotoSansEthiopic: createSingleWeightFamily(
    require.resolve('@expo-google-fonts/noto-sans-ethiopic/400Regular/NotoSansEthiopic_400Regular.ttf'),
  ),
  NotoSansThai: createSingleWeightFamily(
    require.resolve('@expo-google-fonts/noto-sans-thai/400Regular/NotoSansThai_400Regular.ttf'),
  ),
  NotoSansDevanagari: createSingleWeightFamily(
    require.resolve('@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf'),
  ),
  NotoSansSC: createSingleWeightFamily(
    require.resolve('@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf'),
  ),
};

const DEFAULT_FONT = 'Roboto';
const GLYPHLESS_CHARACTER_PATTERN = /[\p{Control}\p{Default_Ignorable_Code_Point}]/gu;
const REPLACEMENT_CHARACTER = '\uFFFD';
const REPLACED_WORDS_PATTERN = /\uFFFD( *\uFFFD)*/g;
// The time to shape a grapheme, and to wrap a run without spaces, grows with the square of its length.
const MAX_GRAPHEME_LENGTH = 32;
const MAX_RUN_LENGTH = 64;

const graphemeSegmenter = new Intl.Segmenter();

const parsedFonts = Object.entries(pdfFonts).map(([name, { normal: path }]) => {
  const font = parseFont(readFileSync(path));
  if (font.type !== 'TTF') throw new Error(`font ${name} must be of type TTF, received ${font.type}`);
  return { name, font, characters: new Set(font.characterSet.map((codePoint) => String.fromCodePoint(codePoint))) };
});

/**
 * Returns the name of the first font that can draw all of `text`.
 *
 * @param {string} text
 * @returns {string | undefined}
 */
function findFont(text) {
  const characters = Array.from(text.replace(GLYPHLESS_CHARACTER_PATTERN, ''));
  return parsedFonts.find((font) => characters.every((character) => font.characters.has(character)))?.name;
}

/**
 * @param {string} text
 * @returns {boolean}
 */
export function needsFontRuns(text) {
  return findFont(text) !== DEFAULT_FONT || text.split(' ').some((word) => word.length > MAX_RUN_LENGTH);
}

/**
 * @param {string} text
 * @param {string} placeholder Replaces consecutive words that no font can draw.
 * @returns {string}
 */
export function replaceUnprintableText(text, placeholder) {
  const graphemes = Array.from(graphemeSegmenter.segment(text), ({ segment }) =>
    segment.length <= MAX_GRAPHEME_LENGTH && findFont(segment) ? segment : REPLACEMENT_CHARACTER,
  );
  return graphemes.join('').replace(REPLACED_WORDS_PATTERN, placeholder);
}

/**
 * Splits `text` into runs of one font each, because pdfmake has no font fallback.
 *
 * @param {string} text
 * @returns {FontRun[]}
 */
export function splitIntoFontRuns(text) {
  /** @type {FontRun[]} */
  const runs = [];
  for (const { segment } of graphemeSegmenter.segment(text)) {
    const font = findFont(segment) ?? DEFAULT_FONT;
    const previousRun = runs.at(-1);
    if (previousRun?.font === font && previousRun.text.length < MAX_RUN_LENGTH) previousRun.text += segment;
    else runs.push({ text: segment, font });
  }
  return runs;
}

/**
 * Returns the width of `text` in em, at normal weight.
 *
 * @param {string} text
 * @returns {number}
 */
export function measureTextWidth(text) {
  let widthEm = 0;
  for (const run of splitIntoFontRuns(text)) {
    const font = parsedFonts.find(({ name }) => name === run.font)?.font;
    if (font) widthEm += font.layout(run.text).advanceWidth / font.unitsPerEm;
  }
  return widthEm;
}
