import { MINUTE_MS } from '@groundworks/domain/common/dates';
import { getDistanceMeters } from '@groundworks/domain/positions/getDistanceMeters';
import type { Coordinates } from '@groundworks/domain/positions/schemas';
import type { Fix } from '../../src/features/positions/ingest/validateRecord';
import { demoPlaces } from './demoPlaces';
import { demoAssets, demoProjects } from './demoRecords';

const DRIVE_DURATION_MS = 18 * MINUTE_MS;
// Includes a stop that is long enough to end the trip.
const SHUTTLE_LEG_DURATION_MS = DRIVE_DURATION_MS + 8 * MINUTE_MS;

const { gravelPit } = demoPlaces;
const { sewer, schoolYard } = demoProjects;

/** Returns the point at `progress`, from 0 to 1, along a winding line that is the same in both directions. */
function getRoutePoint(from: Coordinates, to: Coordinates, progress: number): Coordinates {
  const sidewaysOffset = 0.07 * Math.sin(2 * Math.PI * progress) + 0.015 * Math.sin(10 * Math.PI * progress);
  const latitudeSpan = to.lat - from.lat;
  const longitudeSpan = to.lon - from.lon;
  // At this latitude, a degree of longitude is half as long as one of latitude.
  return {
    lat: Number((from.lat + latitudeSpan * progress + (longitudeSpan / 2) * sidewaysOffset).toFixed(6)),
    lon: Number((from.lon + longitudeSpan * progress - latitudeSpan * 2 * sidewaysOffset).toFixed(6)),
  };
}

/** Once the drive has ended, the vehicle stands at `to`. */
function getDriveFix(from: Coordinates, to: Coordinates, departureMs: number, epoch_ms: number): Fix {
  function getPoint(timeMs: number): Coordinates {
    return getRoutePoint(from, to, Math.min(1, (timeMs - departureMs) / DRIVE_DURATION_MS));
  }
  const speed_kmh = Math.round(getDistanceMeters(getPoint(epoch_ms), getPoint(epoch_ms + 1000)) * 3.6);
  return { ...getPoint(epoch_ms), epoch_ms, speed_kmh, ignition: speed_kmh > 0 };
}

function getShuttleFix(site: Coordinates, phaseMs: number, epoch_ms: number): Fix {
  const legIndex = Math.floor((epoch_ms - phaseMs) / SHUTTLE_LEG_DURATION_MS);
  const departureMs = legIndex * SHUTTLE_LEG_DURATION_MS + phaseMs;
  return legIndex % 2 === 0
    ? getDriveFix(gravelPit, site, departureMs, epoch_ms)
    : getDriveFix(site, gravelPit, departureMs, epoch_ms);
}

/** A machine creeps back and forth along some 40 m of its site. */
export function getMachineFix({ lat, lon }: Coordinates, epoch_ms: number): Fix {
  const offset = 0.0002 * Math.sin(epoch_ms / (10 * MINUTE_MS));
  return { lat: Number((lat + offset).toFixed(6)), lon, epoch_ms, speed_kmh: 0, ignition: true };
}

export function sampleFixes(getFix: (epochMs: number) => Fix, fromMs: number, toMs: number, intervalMs: number): Fix[] {
  const length = Math.floor((toMs - fromMs) / intervalMs) + 1;
  return Array.from({ length }, (_, index) => getFix(fromMs + index * intervalMs));
}

export function createDriveFixes(from: Coordinates, to: Coordinates, departureMs: number): Fix[] {
  const arrivalMs = departureMs + DRIVE_DURATION_MS;
  return sampleFixes((epochMs) => getDriveFix(from, to, departureMs, epochMs), departureMs, arrivalMs, 30_000);
}

/** Each is a function of time, so a restart continues the track. One of the trucks is always moving. */
export const simulatedTrackers: { asset: { id: string; tracker_id: string }; getFix: (epochMs: number) => Fix }[] = [
  { asset: demoAssets.truck, getFix: (epochMs) => getShuttleFix(sewer, 0, epochMs) },
  {
    asset: demoAssets.secondTruck,
    getFix: (epochMs) => getShuttleFix(schoolYard, SHUTTLE_LEG_DURATION_MS / 2, epochMs),
  },
  { asset: demoAssets.excavator, getFix: (epochMs) => getMachineFix(sewer, epochMs) },
  { asset: demoAssets.loader, getFix: (epochMs) => getMachineFix(schoolYard, epochMs) },
];
