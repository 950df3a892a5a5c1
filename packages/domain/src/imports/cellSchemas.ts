import * as v from 'valibot';
import { EmailSchema, NameSchema } from '../common/fields';
import { parseDecimal } from '../common/parseDecimal';
import type { ImportChoice } from './importColumns';
import { normalizeSpelling } from './normalizeSpelling';
import { parseDateCandidates } from './parseDateCandidates';
import { type ImportErrorReason, ImportErrorReasonSchema } from './schemas';

/** Only an XLSX file has cells that are numbers. */
export type Cell = string | number;
type CellSchema<Value> = v.GenericSchema<Cell, Value>;
type CellResult<Value> = { value: Value } | { reason: ImportErrorReason };

// Excel saves a 15-digit IMEI to CSV as 3,56938E+14, and its last digits are lost.
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;
const DEGREES_PATTERN = /^-?\d{1,3}[.,]\d+$/;

const reasonsByIssueType: Record<string, ImportErrorReason> = { max_length: 'too_long', rfc_email: 'invalid_email' };

export function getIssueReason({ type, message }: v.BaseIssue<unknown>): ImportErrorReason {
  return v.is(ImportErrorReasonSchema, message) ? message : (reasonsByIssueType[type] ?? 'out_of_range');
}

function createCellSchema<Value>(parseCell: (cell: Cell) => CellResult<Value>): CellSchema<Value> {
  return v.pipe(
    v.union([v.string(), v.number()]),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const result = parseCell(dataset.value);
      if ('value' in result) return result.value;
      addIssue({ message: result.reason });
      return NEVER;
    }),
  );
}

function parseNumberCell(cell: Cell): CellResult<number> {
  if (typeof cell === 'number') return { value: cell };
  const result = parseDecimal(cell);
  if (result.isValid) return { value: result.value };
  return { reason: result.reason === 'ambiguous' ? 'ambiguous_number' : 'invalid_number' };
}

const TextCellSchema = createCellSchema((cell) => ({ value: String(cell) }));

export const NameCellSchema = v.pipe(TextCellSchema, NameSchema);
export const EmailCellSchema = v.pipe(TextCellSchema, EmailSchema);
export const NumberCellSchema = createCellSchema(parseNumberCell);

export const IdentifierCellSchema = v.pipe(
  NameCellSchema,
  v.check((text) => !SCIENTIFIC_NOTATION_PATTERN.test(text), 'rounded_number'),
);

/** Degrees never have a thousands separator, so `59,233` is not ambiguous. */
export const DegreesCellSchema = createCellSchema((cell) =>
  typeof cell === 'string' && DEGREES_PATTERN.test(cell)
    ? { value: Number(cell.replace(',', '.')) }
    : parseNumberCell(cell),
);

export const DateCellSchema = createCellSchema<string>((cell) => {
  const [date, otherDate] = parseDateCandidates(String(cell));
  if (date === undefined) return { reason: 'invalid_date' };
  return otherDate === undefined ? { value: date } : { reason: 'ambiguous_date' };
});

export function createChoiceCellSchema<Value>(choices: ImportChoice<Value>[]): CellSchema<Value> {
  const choicesBySpelling = new Map(
    choices.flatMap((choice) => [...choice.en, ...choice.sv].map((spelling) => [normalizeSpelling(spelling), choice])),
  );
  return createCellSchema<Value>(
    (cell) => choicesBySpelling.get(normalizeSpelling(String(cell))) ?? { reason: 'invalid_choice' },
  );
}
