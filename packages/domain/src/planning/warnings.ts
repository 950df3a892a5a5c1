import { isInspectionOverdue } from '../assets/isInspectionOverdue';
import type { Asset } from '../assets/schemas';
import { getUtilityMarkingStatus } from '../projects/getUtilityMarkingStatus';
import type { Project } from '../projects/schemas';
import type { User } from '../users/schemas';
import type { Job } from './schemas';
import { doShiftsOverlap, getLastWorkDate, type Shift } from './shifts';

/** In descending order of severity. */
const WARNING_KINDS = [
  'out_of_service',
  'utility_marking_expired',
  'inspection_overdue',
  'deactivated',
  'project_closed',
  'booked',
] as const;
type StatusWarningKind = Exclude<(typeof WARNING_KINDS)[number], 'booked'>;

/** `name` is that of the person, asset or project that the warning concerns. */
export type PlanWarning =
  { kind: 'booked'; name: string; otherShift: Shift } | { kind: StatusWarningKind; name: string };

/** The shift of the job `id`, which need not be stored yet. */
export interface JobShift extends Shift {
  id: string;
}

function getBookingWarnings(name: string, shift: JobShift, bookedJobs: Job[]): PlanWarning[] {
  return bookedJobs
    .filter((job) => job.id !== shift.id && doShiftsOverlap(job, shift))
    .map((job) => ({ kind: 'booked', name, otherShift: job }));
}

/** `jobs` must include the day before and the day after `shift`, because night shifts cross midnight. */
export function getUserWarnings(user: User | undefined, shift: JobShift, jobs: Job[]): PlanWarning[] {
  if (!user) return [];
  const userJobs = jobs.filter((job) => job.user_id === user.id);
  const warnings = getBookingWarnings(user.name, shift, userJobs);
  return user.is_active ? warnings : [{ kind: 'deactivated', name: user.name }, ...warnings];
}

/** `jobs` is as for `getUserWarnings`. */
export function getAssetWarnings(asset: Asset | undefined, shift: JobShift, jobs: Job[]): PlanWarning[] {
  if (!asset) return [];
  const { name } = asset;
  const warnings: PlanWarning[] = [];
  if (!asset.is_active) warnings.push({ kind: 'deactivated', name });
  if (asset.out_of_service) warnings.push({ kind: 'out_of_service', name });
  if (isInspectionOverdue(asset, getLastWorkDate(shift))) warnings.push({ kind: 'inspection_overdue', name });
  const assetJobs = jobs.filter((job) => job.asset_id === asset.id);
  return [...warnings, ...getBookingWarnings(name, shift, assetJobs)];
}

export function getProjectWarnings(project: Project | undefined, shift: Shift): PlanWarning[] {
  if (!project) return [];
  const { name } = project;
  const warnings: PlanWarning[] = [];
  if (project.status === 'closed') warnings.push({ kind: 'project_closed', name });
  if (getUtilityMarkingStatus(project, getLastWorkDate(shift)) === 'expired') {
    warnings.push({ kind: 'utility_marking_expired', name });
  }
  return warnings;
}

export function sortBySeverity(warnings: PlanWarning[]): PlanWarning[] {
  return [...warnings].sort((first, second) => WARNING_KINDS.indexOf(first.kind) - WARNING_KINDS.indexOf(second.kind));
}
