// @ts-check
// This file is JavaScript because a worker thread loads it directly, without the TypeScript loader of tsx or Vitest.
import chardet from 'chardet';
import { unzipSync } from 'fflate';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import readXlsxFile from 'read-excel-file/universal';

/** @import { Sheet, SheetRow, SpreadsheetTask, SpreadsheetTaskResult } from './SpreadsheetReader' */

const ZIP_SIGNATURE = 'PK\x03\x04';
// What chardet gives to a byte order mark, and to text whose every multi-byte sequence is valid.
const MIN_UNICODE_CONFIDENCE = 80;
// The zero-width joiner stays, because it is part of an emoji.
const INVISIBLE_CHARACTER_PATTERN = /(?!\u200d)\p{Format}/gu;

/**
 * @param {unknown} value
 * @returns {string | number}
 */
function convertCell(value) {
  if (typeof value === 'number') return value;
  // read-excel-file returns a cell's calendar date in UTC.
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  return String(value ?? '')
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(/[\s\p{Control}]+/gu, ' ')
    .trim();
}

/**
 * @param {unknown[][]} rows
 * @returns {SheetRow[]}
 */
function convertRows(rows) {
  return rows.flatMap((values, index) => {
    const cells = values.map(convertCell);
    return cells.every((cell) => cell === '') ? [] : { rowNumber: index + 1, cells };
  });
}

/**
 * A title row can suggest another delimiter than the table's, so this returns one sheet for each delimiter.
 *
 * @param {Buffer} content
 * @param {number} leadingRowCount
 * @returns {Sheet[]}
 */
function readCsv(content, leadingRowCount) {
  // A short list of names is too little text for chardet to tell Windows-1252 from the other code pages.
  const unicodeMatch = chardet
    .analyse(content)
    .find(({ name, confidence }) => name.startsWith('UTF-') && confidence >= MIN_UNICODE_CONFIDENCE);
  const text = iconv.decode(content, unicodeMatch?.name ?? 'windows-1252').replace(/\r\n?/g, '\n');

  const delimiters = new Set(text.split(/\n+/, leadingRowCount).map((line) => Papa.parse(line).meta.delimiter));
  return [...delimiters].map((delimiter) => {
    const { data, errors } = Papa.parse(text, { delimiter });
    const malformedRowNumbers = [...new Set(errors.map(({ row = 0 }) => row + 1))];
    return { name: null, rows: convertRows(data), malformedRowNumbers };
  });
}

/**
 * Reads only the archive's directory. read-excel-file keeps no more of an entry than the size declared there.
 *
 * @param {Buffer} content
 * @returns {number}
 */
function getInflatedSize(content) {
  let byteCount = 0;
  unzipSync(content, {
    filter({ size, originalSize }) {
      byteCount += Math.max(size, originalSize);
      return false;
    },
  });
  return byteCount;
}

/**
 * @param {SpreadsheetTask} task
 * @returns {Promise<SpreadsheetTaskResult>}
 */
export default async function readSpreadsheet({ bytes, leadingRowCount, maxInflatedBytes }) {
  const content = Buffer.from(bytes);
  if (content.toString('latin1', 0, ZIP_SIGNATURE.length) !== ZIP_SIGNATURE) {
    return { sheets: readCsv(content, leadingRowCount) };
  }

  try {
    if (getInflatedSize(content) > maxInflatedBytes) return { failure: 'too_large' };
    const sheets = await readXlsxFile(content);
    return {
      sheets: sheets.map(({ sheet, data }) => ({ name: sheet, rows: convertRows(data), malformedRowNumbers: [] })),
    };
  } catch (error) {
    return { failure: 'unreadable', message: String(error) };
  }
}
