import type { Job } from '@groundworks/domain/planning/schemas';
import type { TenantScope } from '../../database/transactions';
import { propagateJobChanges } from './propagateJobChanges';
import { publishDraftJobs } from './queries';

/** Returns the jobs that were drafts, so a repeated request notifies nobody. */
export async function publishPlan(scope: TenantScope, date: string): Promise<Job[]> {
  const jobs = await publishDraftJobs(scope, date);
  await propagateJobChanges(scope, jobs);
  return jobs;
}
