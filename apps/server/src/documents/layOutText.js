// @ts-check
// This file is JavaScript because pdfWorker.js imports it.
import { layOutBidirectionalText, RIGHT_TO_LEFT_PATTERN } from './bidirectionalText.js';
import { needsFontRuns, replaceUnprintableText, splitIntoFontRuns } from './pdfFonts.js';

/** @import { Content, ContentBase, Size, StyleDictionary, Table, TableCell } from 'pdfmake/interfaces' */

/**
 * @typedef {object} TextContext
 * @property {number} width The width of the enclosing page, column or cell, in points.
 * @property {number} fontSize
 * @property {StyleDictionary} styles
 * @property {string} placeholder Replaces consecutive words that no font can draw.
 */

const CONTROL_CHARACTER_PATTERN = /(?![\n\t])\p{Control}/gu;
// A line that is wrapped here must not be wrapped again by pdfmake, so it leaves room for padding and for bold type.
const MAX_HORIZONTAL_PADDING = 14;
const MAX_BOLD_WIDTH_RATIO = 1.04;

/**
 * @param {string} text
 * @param {TextContext} context
 * @returns {Content}
 */
function layOutString(text, { width, fontSize, placeholder }) {
  const normalizedText = text.normalize('NFC').replace(CONTROL_CHARACTER_PATTERN, '');
  if (!needsFontRuns(normalizedText)) return normalizedText;

  const printableText = replaceUnprintableText(normalizedText, placeholder);
  if (!RIGHT_TO_LEFT_PATTERN.test(printableText)) return { text: splitIntoFontRuns(printableText) };

  const maxWidthEm = (width - MAX_HORIZONTAL_PADDING) / fontSize / MAX_BOLD_WIDTH_RATIO;
  return { text: layOutBidirectionalText(printableText, maxWidthEm) };
}

/**
 * @param {Size | undefined} size
 * @param {number} columnCount
 * @param {TextContext} context
 * @returns {TextContext}
 */
function getColumnContext(size, columnCount, context) {
  if (typeof size === 'number') return { ...context, width: size };
  const fraction = size?.endsWith('%') ? parseFloat(size) / 100 : 1 / columnCount;
  return { ...context, width: context.width * fraction };
}

/**
 * @param {ContentBase} element
 * @param {TextContext} context
 * @returns {number}
 */
function getFontSize({ fontSize, style }, context) {
  const namedStyle = typeof style === 'string' ? context.styles[style] : undefined;
  return fontSize ?? namedStyle?.fontSize ?? context.fontSize;
}

/**
 * @param {TableCell} cell
 * @returns {cell is Record<PropertyKey, never>}
 */
function isEmptyCell(cell) {
  return typeof cell === 'object' && Object.keys(cell).length === 0;
}

/**
 * @param {Table} table
 * @param {TextContext} context
 * @returns {Table}
 */
function layOutTable(table, context) {
  const body = table.body.map((row) =>
    row.map((cell, index) =>
      isEmptyCell(cell) ? cell : layOutText(cell, getColumnContext(table.widths?.[index], row.length, context)),
    ),
  );
  return { ...table, body };
}

/**
 * Returns a copy of `content` in which every string has its fonts, and right-to-left text is in visual order.
 *
 * @param {Content} content
 * @param {TextContext} parentContext
 * @returns {Content}
 */
export function layOutText(content, parentContext) {
  if (typeof content === 'string') return layOutString(content, parentContext);
  if (Array.isArray(content)) return content.map((child) => layOutText(child, parentContext));
  if (typeof content === 'number' || content.attachment !== undefined || content.section !== undefined) return content;

  const context = { ...parentContext, fontSize: getFontSize(content, parentContext) };
  if (content.text) return { ...content, text: layOutText(content.text, context) };
  if (content.stack) return { ...content, stack: content.stack.map((child) => layOutText(child, context)) };
  if (content.table) return { ...content, table: layOutTable(content.table, context) };
  if (content.columns) {
    const columns = content.columns.map((column) =>
      layOutText(column, getColumnContext(column.width, content.columns.length, context)),
    );
    return { ...content, columns };
  }
  return content;
}
