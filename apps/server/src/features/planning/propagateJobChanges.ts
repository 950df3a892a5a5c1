import type { Job } from '@groundworks/domain/planning/schemas';
import type { TenantScope } from '../../database/transactions';
import { updateProjectMembers } from '../chat/updateProjectMembers';
import { enqueuePlanPushes } from '../notifications/enqueuePushes';

/**
 * Updates the project chats and notifies the people that one action concerns. For an edit, `jobVersions` holds the job
 * both before and after it. Drafts concern nobody.
 */
export async function propagateJobChanges(scope: TenantScope, jobVersions: Job[]): Promise<void> {
  const publishedJobs = jobVersions.filter((job) => job.published);
  if (publishedJobs.length === 0) return;

  await updateProjectMembers(scope, [...new Set(publishedJobs.map((job) => job.project_id))]);
  const changes = publishedJobs.map((job) => ({ userId: job.user_id, date: job.date }));
  await enqueuePlanPushes(scope, changes);
}
