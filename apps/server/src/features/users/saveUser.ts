import { canAdministerCompany } from '@groundworks/domain/users/canAdministerCompany';
import type { UserInput } from '@groundworks/domain/users/schemas';
import { getUpdatedAt, isStaleWrite } from '../../database/conflicts';
import type { ActorScope, TenantScope } from '../../database/transactions';
import { HttpError } from '../../http/HttpError';
import { disconnectUser } from '../../realtime/notifications';
import { enqueueTask } from '../../tasks/enqueueTask';
import { revokeUserTokens } from '../auth/queries';
import { sendPasswordCodeTask } from '../auth/sendPasswordCode';
import { countInvitation } from '../auth/usageLimits';
import { assertOtherAdminExists, findUser, getUser, upsertUser, type UserRow } from './queries';

export function enqueueInvitation({ transaction, companyId }: TenantScope, userId: string): Promise<void> {
  return enqueueTask(
    transaction,
    sendPasswordCodeTask,
    { companyId, userId, purpose: 'invitation' },
    { key: `invitation:${userId}` },
  );
}

async function inviteUser(scope: TenantScope, userId: string, email: string): Promise<void> {
  await countInvitation(scope, email);
  await enqueueInvitation(scope, userId);
}

export async function repeatInvitation(scope: TenantScope, userId: string): Promise<void> {
  const { email, is_active, is_invitation_accepted } = await getUser(scope, userId);
  if (email === null || !is_active || is_invitation_accepted) {
    throw new HttpError(409, 'invitation_not_pending', `user ${userId} is inactive or has already signed in`);
  }
  await inviteUser(scope, userId, email);
}

async function createUser(scope: ActorScope, id: string, input: UserInput): Promise<UserRow> {
  const user = await upsertUser(scope, id, {
    ...input,
    language: input.language ?? (await getUser(scope, scope.userId)).language,
    is_active: input.is_active ?? true,
    updated_at: getUpdatedAt(input, undefined, scope.now),
  });
  if (user.is_active) await inviteUser(scope, id, input.email);
  return user;
}

async function updateUser(scope: ActorScope, storedUser: UserRow, input: UserInput): Promise<UserRow> {
  const { id, is_invitation_accepted: isAccepted } = storedUser;
  if (storedUser.deletion_requested_at !== null) {
    throw new HttpError(409, 'deletion_requested', `user ${id} has requested deletion and cannot be changed`);
  }
  const isEmailChanged = input.email !== storedUser.email;
  if (isEmailChanged && isAccepted) {
    throw new HttpError(409, 'email_locked', `email of user ${id} cannot change after the invitation is accepted`);
  }

  const user = await upsertUser(scope, id, {
    ...input,
    language: isAccepted ? storedUser.language : (input.language ?? storedUser.language),
    is_active: input.is_active ?? storedUser.is_active,
    updated_at: getUpdatedAt(input, storedUser, scope.now),
  });

  if (canAdministerCompany(storedUser) && !canAdministerCompany(user)) await assertOtherAdminExists(scope, id);
  if (!user.is_active) await revokeUserTokens(scope, id);
  else if (user.role !== storedUser.role) await disconnectUser(scope, id);
  if (user.is_active && !isAccepted && (isEmailChanged || !storedUser.is_active)) {
    await inviteUser(scope, id, input.email);
  }
  return user;
}

export async function saveUser(scope: ActorScope, id: string, input: UserInput): Promise<UserRow> {
  const storedUser = await findUser(scope, id);
  if (!storedUser) return createUser(scope, id, input);
  if (isStaleWrite(input, storedUser)) return storedUser;
  return updateUser(scope, storedUser, input);
}
