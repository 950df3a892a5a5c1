// @ts-check
// This file is JavaScript because pdfWorker.js imports it.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create as parseFont } from 'fontkit';

const require = createRequire(import.meta.url);
const emojiFontPath = require.resolve('@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf');
const symbolFontPath = require.resolve('dejavu-fonts-ttf/ttf/DejaVuSans.ttf');

/** In order of preference. Roboto covers Latin Extended, Greek and Cyrillic. */
export const pdfFonts = {
  Roboto: {
    normal: require.resolve('pdfmake/fonts/Roboto/Roboto-Regular.ttf'),
    bold: require.resolve('pdfmake/fonts/Roboto/Roboto-Medium.ttf'),
  },
  NotoEmoji: { normal: emojiFontPath, bold: emojiFontPath },
  DejaVuSans: { normal: symbolFontPath, bold: symbolFontPath },
};

const DEFAULT_FONT = 'Roboto';
const CONTROL_CHARACTER_PATTERN = /(?![\n\t])\p{Control}/gu;
const GLYPHLESS_CHARACTER_PATTERN = /[\p{Control}\p{Default_Ignorable_Code_Point}]/gu;
// DejaVu Sans has these scripts, but pdfmake would put their words in reverse order.
const RIGHT_TO_LEFT_PATTERN = /[\p{Script=Arabic}\p{Script=Hebrew}\p{Script=Nko}]/u;
const REPLACEMENT_CHARACTER = '\uFFFD';
const REPLACED_WORDS_PATTERN = /\uFFFD( *\uFFFD)*/g;

const graphemeSegmenter = new Intl.Segmenter();

const fontCoverages = Object.entries(pdfFonts).map(([name, { normal: path }]) => {
  const font = parseFont(readFileSync(path));
  if (font.type !== 'TTF') throw new Error(`font ${name} must be of type TTF, received ${font.type}`);
  return { name, characters: new Set(font.characterSet.map((codePoint) => String.fromCodePoint(codePoint))) };
});

/**
 * Returns the name of the first font that can draw all of `text`.
 *
 * @param {string} text
 * @returns {string | undefined}
 */
function findFont(text) {
  if (RIGHT_TO_LEFT_PATTERN.test(text)) return undefined;
  const characters = Array.from(text.replace(GLYPHLESS_CHARACTER_PATTERN, ''));
  return fontCoverages.find((font) => characters.every((character) => font.characters.has(character)))?.name;
}

/**
 * Splits `text` into runs of one font each, because pdfmake has no font fallback.
 *
 * @param {string} text
 * @param {string} placeholder Replaces consecutive words that no font can draw.
 * @returns {string | { text: { text: string, font: string }[] }}
 */
export function assignFonts(text, placeholder) {
  const normalizedText = text.normalize('NFC').replace(CONTROL_CHARACTER_PATTERN, '');
  if (findFont(normalizedText) === DEFAULT_FONT) return normalizedText;

  /** @type {{ text: string, font: string }[]} */
  const runs = [];
  for (const { segment } of graphemeSegmenter.segment(normalizedText)) {
    const font = findFont(segment);
    const run = font ? { text: segment, font } : { text: REPLACEMENT_CHARACTER, font: DEFAULT_FONT };
    const previousRun = runs.at(-1);
    if (previousRun?.font === run.font) previousRun.text += run.text;
    else runs.push(run);
  }
  return { text: runs.map((run) => ({ ...run, text: run.text.replace(REPLACED_WORDS_PATTERN, placeholder) })) };
}
