import type { Asset } from '@groundworks/domain/assets/schemas';
import { addDaysToDate, getLocalDate } from '@groundworks/domain/common/dates';
import { findNearestJob } from '@groundworks/domain/trips/findNearestJob';
import type { User } from '@groundworks/domain/users/schemas';
import { Q } from '@nozbe/watermelondb';
import { useRecords } from '../../database/useRecords';
import { useReferenceData } from '../../session/ReferenceData';

/** Returns who would be the driver of a trip that starts at `now`: null for nobody, and undefined while loading. */
export function useCurrentDriver(asset: Asset, now: Date): User | null | undefined {
  const { company, usersById } = useReferenceData();
  const today = getLocalDate(now, company.time_zone);
  const jobs = useRecords('jobs', [
    Q.where('date', Q.oneOf([addDaysToDate(today, -1), today])),
    Q.where('asset_id', asset.id),
    Q.where('published', true),
  ]);
  if (!jobs) return undefined;

  const job = findNearestJob(jobs, now.toISOString(), company.time_zone);
  const driver = usersById.get(job?.user_id ?? asset.default_driver_id);
  return driver?.is_active ? driver : null;
}
