export const PDF_MIME = 'application/pdf';
export const XLSX_MIME = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const MAX_PART_LENGTH = 50;

// Keeps Latin, Greek and Cyrillic letters, and digits.
const SEPARATOR_PATTERN = /[^0-9A-Za-z\u00C0-\u024F\u0386-\u04FF]+/g;

/** Joins `parts`, which may be users' text, into a name that every file system and mail client accepts. */
export function createFileName(parts: string[], extension: string): string {
  const words = parts.flatMap((part) => part.normalize('NFC').slice(0, MAX_PART_LENGTH).split(SEPARATOR_PATTERN));
  return `${words.filter((word) => word !== '').join('-')}.${extension}`;
}
