// Each converter returns the record of `POST /ingest/positions`, and leaves the checks of its values to validateRecord.
import * as v from 'valibot';

const KMH_PER_KNOT = 1.852;
const KMH_PER_METER_PER_SECOND = 3.6;
// As seconds this is the year 5138, and as milliseconds 1973.
const MIN_EPOCH_MILLISECONDS = 1e11;

const booleansByValue = new Map<unknown, boolean>([
  [true, true],
  ['true', true],
  ['1', true],
  [1, true],
  [false, false],
  ['false', false],
  ['0', false],
  [0, false],
]);

const OptionalValueSchema = v.optional(v.unknown());
const coordinateEntries = {
  latitude: OptionalValueSchema,
  longitude: OptionalValueSchema,
  speed: v.nullish(v.number(), 0),
};

const TraccarForwardSchema = v.object({
  device: v.object({ uniqueId: v.string() }),
  position: v.object({
    ...coordinateEntries,
    fixTime: OptionalValueSchema,
    valid: v.nullish(v.boolean(), true),
    attributes: v.nullish(v.object({ ignition: OptionalValueSchema })),
  }),
});

const OsmAndJsonSchema = v.object({
  device_id: v.string(),
  location: v.object({ timestamp: OptionalValueSchema, coords: v.object(coordinateEntries) }),
});

const ParameterSchema = v.pipe(v.nullish(v.union([v.string(), v.number(), v.boolean()]), ''), v.toString(), v.trim());
const OsmAndParametersSchema = v.object(
  v.entriesFromList(['id', 'deviceid', 'lat', 'lon', 'timestamp', 'speed', 'valid', 'ignition'], ParameterSchema),
);

/** Phones report an unknown speed as -1. */
function convertSpeed(speed: number, kmhPerUnit: number): number {
  return Math.max(0, speed) * kmhPerUnit;
}

function convertTimestampParameter(timestamp: string, now: Date): string | null {
  if (timestamp === '') return now.toISOString();
  const epochTime = Number(timestamp);
  // The unescaped plus sign of a UTC offset arrives as a space.
  if (Number.isNaN(epochTime)) return timestamp.replace(/ (?=\d\d:?\d\d$)/, '+');
  // Unlike toISOString, toJSON returns null for a time that is out of range.
  return new Date(epochTime < MIN_EPOCH_MILLISECONDS ? epochTime * 1000 : epochTime).toJSON();
}

export function convertTraccarForward(body: unknown): object | null {
  const result = v.safeParse(TraccarForwardSchema, body);
  if (!result.success) return null;
  const { device, position } = result.output;
  return {
    tracker_id: device.uniqueId,
    at: position.fixTime,
    ...(position.valid && { lat: position.latitude, lon: position.longitude }),
    speed_kmh: convertSpeed(position.speed, KMH_PER_KNOT),
    ignition: booleansByValue.get(position.attributes?.ignition),
  };
}

function convertOsmAndJson(body: object): object | null {
  const result = v.safeParse(OsmAndJsonSchema, body);
  if (!result.success) return null;
  const { timestamp, coords } = result.output.location;
  return {
    tracker_id: result.output.device_id,
    at: timestamp,
    lat: coords.latitude,
    lon: coords.longitude,
    speed_kmh: convertSpeed(coords.speed, KMH_PER_METER_PER_SECOND),
  };
}

function convertOsmAndParameters(parameters: object, now: Date): object | null {
  const result = v.safeParse(OsmAndParametersSchema, parameters);
  if (!result.success) return null;
  const { id, deviceid, lat, lon, timestamp, speed, valid, ignition } = result.output;
  const hasFix = lat !== '' && lon !== '' && booleansByValue.get(valid.toLowerCase()) !== false;
  return {
    tracker_id: id || deviceid,
    at: convertTimestampParameter(timestamp, now),
    ...(hasFix && { lat: Number(lat), lon: Number(lon) }),
    speed_kmh: convertSpeed(Number(speed), KMH_PER_KNOT),
    ignition: booleansByValue.get(ignition.toLowerCase()),
  };
}

/** `fields` holds the query's parameters together with the form or JSON body. */
export function convertOsmAndRequest(fields: object, now: Date): object | null {
  return 'device_id' in fields ? convertOsmAndJson(fields) : convertOsmAndParameters(fields, now);
}
