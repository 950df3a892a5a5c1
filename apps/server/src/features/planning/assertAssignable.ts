import type { Job, JobInput } from '@groundworks/domain/planning/schemas';
import type { TenantScope } from '../../database/transactions';
import { HttpError } from '../../http/HttpError';
import { getAsset } from '../assets/queries';
import { getProject } from '../projects/queries';
import { getUser } from '../users/queries';

/** Checks only the references that differ from `storedJob`, so that an old job stays editable. */
export async function assertAssignable(scope: TenantScope, input: JobInput, storedJob?: Job): Promise<void> {
  if (input.project_id !== storedJob?.project_id) {
    const project = await getProject(scope, input.project_id);
    if (project.status === 'closed') throw new HttpError(409, 'project_closed', `project ${project.id} is closed`);
  }
  if (input.user_id !== storedJob?.user_id) {
    const user = await getUser(scope, input.user_id);
    if (!user.is_active) throw new HttpError(409, 'user_inactive', `user ${user.id} is deactivated`);
  }
  if (input.asset_id !== null && input.asset_id !== storedJob?.asset_id) {
    const asset = await getAsset(scope, input.asset_id);
    if (!asset.is_active) throw new HttpError(409, 'asset_inactive', `asset ${asset.id} is deactivated`);
  }
}
