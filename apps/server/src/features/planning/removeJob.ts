import type { TenantScope } from '../../database/transactions';
import { propagateJobChanges } from './propagateJobChanges';
import { deleteJob } from './queries';

export async function removeJob(scope: TenantScope, id: string): Promise<void> {
  const job = await deleteJob(scope, id);
  if (job) await propagateJobChanges(scope, [job]);
}
