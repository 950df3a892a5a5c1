import type { Job, JobInput } from '@groundworks/domain/planning/schemas';
import { getUpdatedAt, isStaleWrite } from '../../database/conflicts';
import { assertNotDeleted } from '../../database/tombstones';
import type { TenantScope } from '../../database/transactions';
import { assertAssignable } from './assertAssignable';
import { propagateJobChanges } from './propagateJobChanges';
import { findJob, upsertJob } from './queries';

const EDITABLE_FIELDS = ['project_id', 'date', 'start_time', 'end_time', 'user_id', 'asset_id', 'notes'] as const;

export async function saveJob(scope: TenantScope, id: string, input: JobInput): Promise<Job> {
  const storedJob = await findJob(scope, id);
  if (!storedJob) await assertNotDeleted(scope, 'jobs', id);
  if (storedJob && isStaleWrite(input, storedJob)) return storedJob;

  await assertAssignable(scope, input, storedJob);
  const job = await upsertJob(scope, id, { ...input, updated_at: getUpdatedAt(input, storedJob, scope.now) });
  if (storedJob && EDITABLE_FIELDS.some((field) => job[field] !== storedJob[field])) {
    await propagateJobChanges(scope, [storedJob, job]);
  }
  return job;
}
