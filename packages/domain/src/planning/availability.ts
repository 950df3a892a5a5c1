import type { Asset } from '../assets/schemas';
import type { User } from '../users/schemas';
import type { Job } from './schemas';

/** Foremen and admins can be given jobs, but a day without one is normal for them. */
export function getUnassignedOperators(users: User[], dayJobs: Job[]): User[] {
  const assignedIds = new Set(dayJobs.map((job) => job.user_id));
  return users.filter((user) => user.is_active && user.role === 'operator' && !assignedIds.has(user.id));
}

export function getFreeAssets(assets: Asset[], dayJobs: Job[]): Asset[] {
  const assignedIds = new Set(dayJobs.map((job) => job.asset_id));
  return assets.filter((asset) => asset.is_active && !asset.out_of_service && !assignedIds.has(asset.id));
}
