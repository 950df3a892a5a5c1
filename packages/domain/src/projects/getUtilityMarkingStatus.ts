import { countDaysBetween } from '../common/dates';
import type { Project } from './schemas';

const WARNING_DAY_COUNT = 3;

type UtilityMarkingStatus = 'none' | 'valid' | 'expiring' | 'expired';

/** A marking is valid through its expiry date. */
export function getUtilityMarkingStatus(project: Project, date: string): UtilityMarkingStatus {
  if (project.utility_locate_expiry_date === null) return 'none';
  const remainingDayCount = countDaysBetween(date, project.utility_locate_expiry_date);
  if (remainingDayCount < 0) return 'expired';
  return remainingDayCount <= WARNING_DAY_COUNT ? 'expiring' : 'valid';
}
