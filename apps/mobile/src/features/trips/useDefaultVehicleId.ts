import { useLocalSearchParams } from 'expo-router';
import { useReferenceData } from '../../session/ReferenceData';
import { useToday } from '../../session/useCurrentTime';
import { useLatestOwnTrips, useOwnJobs } from './queries';

/** Returns the link's `assetId`, else the vehicle that the user most likely drives, else ''. Undefined while loading. */
export function useDefaultVehicleId(): string | undefined {
  const { assetId } = useLocalSearchParams<{ assetId?: string }>();
  const { assets, currentUser } = useReferenceData();
  const today = useToday();
  const jobs = useOwnJobs([today]);
  const latestTrips = useLatestOwnTrips();
  if (assetId !== undefined) return assetId;
  if (!jobs || !latestTrips) return undefined;

  const vehicles = assets.filter((asset) => asset.kind === 'vehicle' && asset.is_active);
  const vehicle =
    vehicles.find(({ id }) => jobs.some((job) => job.asset_id === id && job.date === today)) ??
    vehicles.find(({ id }) => id === latestTrips[0]?.asset_id) ??
    vehicles.find(({ default_driver_id }) => default_driver_id === currentUser.id || vehicles.length === 1);
  return vehicle?.id ?? '';
}
