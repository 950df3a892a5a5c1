import type { Job } from '../planning/schemas';
import type { Project } from '../projects/schemas';
import { findNearestJob } from './findNearestJob';
import type { Trip } from './schemas';

/** Returns the name of the project that the trip ends at, else that of the driver's nearest job, else ''. */
export function suggestPurpose(
  trip: Pick<Trip, 'started_at' | 'end_place'>,
  driversJobs: Job[],
  projects: Project[],
  timeZone: string,
): string {
  const job = findNearestJob(driversJobs, trip.started_at, timeZone);
  const project =
    projects.find(({ name }) => name === trip.end_place) ?? projects.find(({ id }) => id === job?.project_id);
  return project?.name ?? '';
}
