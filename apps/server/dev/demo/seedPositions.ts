import { HOUR_MS, MINUTE_MS } from '@groundworks/domain/common/dates';
import type { Coordinates } from '@groundworks/domain/positions/schemas';
import { getTimestamp } from '@groundworks/domain/trips/getTimestamp';
import { runUnsyncedTransaction, type TenantScope } from '../../src/database/transactions';
import { getCompany } from '../../src/features/companies/queries';
import { storePositions } from '../../src/features/positions/ingest/storePositions';
import type { Fix } from '../../src/features/positions/ingest/validateRecord';
import { createIngestToken, revokeIngestToken } from '../../src/features/positions/ingestTokens';
import { queryLatestPositions } from '../../src/features/positions/queries';
import type { DemoContext } from './DemoContext';
import { demoPlaces } from './demoPlaces';
import { demoAssets, demoProjects } from './demoRecords';
import { createDriveFixes, getMachineFix, sampleFixes, simulatedTrackers } from './demoTracks';
import { getPastWorkDates } from './seedJobs';

const RECENT_HISTORY_MS = 90 * MINUTE_MS;
const WORKSHOP = { lat: 59.2985, lon: 17.9645 };

const { van, truck, secondTruck, miniExcavator } = demoAssets;
const { yard, gravelPit, supplier } = demoPlaces;
const { sewer, schoolYard } = demoProjects;

interface Track {
  asset: { id: string; tracker_id: string };
  fixes: Fix[];
}

const dailyDrives: [asset: Track['asset'], departureTime: string, from: Coordinates, to: Coordinates][] = [
  [van, '06:32', yard, sewer],
  [van, '16:08', sewer, yard],
  [truck, '07:10', gravelPit, sewer],
  [truck, '15:25', sewer, gravelPit],
  [secondTruck, '07:20', gravelPit, schoolYard],
  [secondTruck, '15:15', schoolYard, gravelPit],
];

function createPastTracks(date: string, timeZone: string): Track[] {
  return dailyDrives.map(([asset, departureTime, from, to]) => ({
    asset,
    fixes: createDriveFixes(from, to, Date.parse(getTimestamp(date, departureTime, timeZone))),
  }));
}

/** Two trips. The van's tracker then goes silent, so the map shows it as offline. */
function createVanTrack(departureMs: number): Track {
  const fixes = [
    ...createDriveFixes(yard, supplier, departureMs),
    ...createDriveFixes(supplier, sewer, departureMs + 35 * MINUTE_MS),
  ];
  return { asset: van, fixes };
}

function createRecentTracks(nowMs: number): Track[] {
  const simulatedTracks = simulatedTrackers.map(({ asset, getFix }) => ({
    asset,
    fixes: sampleFixes(getFix, nowMs - RECENT_HISTORY_MS, nowMs, 30_000),
  }));
  return [...simulatedTracks, { asset: miniExcavator, fixes: [getMachineFix(WORKSHOP, nowMs - 40 * MINUTE_MS)] }];
}

/** Stores the track as if it arrived when it ended, which is then the tracker's last contact. */
async function storeTrack(scope: TenantScope, token: string, { asset, fixes }: Track): Promise<void> {
  const lastFix = fixes.at(-1);
  if (!lastFix) return;
  const tracker = { tokenIndex: 0, trackerId: asset.tracker_id, fixes };
  await storePositions(scope.transaction, [token], [tracker], new Date(lastFix.epoch_ms));
}

/** Adds positions only after each asset's latest one, so that the tracks of two starts never interleave. */
export async function seedPositions(context: DemoContext): Promise<void> {
  await runUnsyncedTransaction(context, { companyId: context.companyId }, async (scope) => {
    const { time_zone } = await getCompany(scope);
    const nowMs = scope.now.getTime();
    const latestPositions = await queryLatestPositions(scope);
    const latestTimesByAssetId = new Map(latestPositions.map(({ asset_id, at }) => [asset_id, Date.parse(at)]));

    const tracks = getPastWorkDates(context.today).flatMap((date) => createPastTracks(date, time_zone));
    tracks.push(...createRecentTracks(nowMs));
    const morningMs = Date.parse(getTimestamp(context.today, '06:02', time_zone));
    const hasVanDrivenToday = (latestTimesByAssetId.get(van.id) ?? 0) > morningMs - 8 * HOUR_MS;
    if (!hasVanDrivenToday) tracks.push(createVanTrack(Math.min(morningMs, nowMs - RECENT_HISTORY_MS)));

    const { id: tokenId, token } = await createIngestToken(scope, 'Demo history');
    for (const { asset, fixes } of tracks) {
      const newFixes = fixes.filter((fix) => fix.epoch_ms > (latestTimesByAssetId.get(asset.id) ?? 0));
      await storeTrack(scope, token, { asset, fixes: newFixes });
    }
    await revokeIngestToken(scope, tokenId);
  });
}
