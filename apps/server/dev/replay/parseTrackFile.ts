import { TimestampSchema } from '@groundworks/domain/common/fields';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import * as v from 'valibot';
import { ReplayError } from './ReplayError';

const JsonSchema = v.pipe(v.string(), v.parseJson());

// Checks types only. The server rejects values that are out of range, as it would from a tracker.
const TrackRecordSchema = v.object({
  tracker_id: v.pipe(v.string(), v.trim()),
  at: v.message(
    TimestampSchema,
    (issue) => `must be ISO 8601 with a UTC offset, such as "2026-05-12T07:41:09Z", received ${issue.received}`,
  ),
  lat: v.number(),
  lon: v.number(),
  speed_kmh: v.number(),
  ignition: v.nullish(v.boolean(), null),
});
export type TrackRecord = v.InferOutput<typeof TrackRecordSchema>;

function parseValue<Output>(schema: v.GenericSchema<unknown, Output>, value: unknown, location: string): Output {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  // A JSON syntax error quotes the file, with its line breaks.
  const message = issue.message.replace(/\s+/g, ' ');
  throw new ReplayError([location, v.getDotPath(issue), message].filter(Boolean).join(': '));
}

function parseRecords(text: string): TrackRecord[] {
  if (text.trimStart().startsWith('[') || v.is(JsonSchema, text)) {
    const values: unknown[] = [parseValue(JsonSchema, text, 'file')].flat();
    return values.map((value, index) => parseValue(TrackRecordSchema, value, `record ${index + 1}`));
  }
  return parseLines(text);
}

function parseLines(text: string): TrackRecord[] {
  return text.split(/\r\n|\r|\n/).flatMap((line, index) => {
    if (line.trim() === '') return [];
    return parseValue(v.pipe(JsonSchema, TrackRecordSchema), line.trim(), `line ${index + 1}`);
  });
}

/** Reads a JSON array, one JSON object, or JSON Lines. */
export function parseTrackFile(content: Buffer): TrackRecord[] {
  const records = parseRecords(iconv.decode(content, chardet.detect(content) ?? 'UTF-8'));
  if (records.length === 0) throw new ReplayError('file must hold at least one record');
  return records;
}

/** Moves all records by the same duration, so that the latest one is at `endTimeMs`. */
export function shiftRecords(records: TrackRecord[], endTimeMs: number): TrackRecord[] {
  const latestTimeMs = records.reduce((maximum, record) => Math.max(maximum, Date.parse(record.at)), 0);
  return records.map((record) => ({
    ...record,
    at: new Date(Date.parse(record.at) + endTimeMs - latestTimeMs).toISOString(),
  }));
}
