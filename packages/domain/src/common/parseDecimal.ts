// Digits, optionally in groups of three with spaces between them, then an optional fraction.
const DECIMAL_PATTERN = /^-?(\d+|\d{1,3}(\s\d{3})+)?([.,]\d+)?$/;

// `1,250` is 1250 in English and 1.25 in Swedish.
const AMBIGUOUS_PATTERN = /^-?[1-9]\d{0,2}[.,]\d{3}$/;

export type DecimalResult = { isValid: true; value: number } | { isValid: false; reason: 'malformed' | 'ambiguous' };

/** Parses `7,5`, `7.5` and `1 250,5`, whatever the user's language. */
export function parseDecimal(text: string): DecimalResult {
  const normalizedText = text.trim().replace('\u2212', '-');
  if (!/\d/.test(normalizedText) || !DECIMAL_PATTERN.test(normalizedText)) {
    return { isValid: false, reason: 'malformed' };
  }
  if (AMBIGUOUS_PATTERN.test(normalizedText)) return { isValid: false, reason: 'ambiguous' };
  return { isValid: true, value: Number(normalizedText.replace(/\s/g, '').replace(',', '.')) };
}
