import type { User } from './schemas';

/** A company keeps at least one such user. An admin who has never signed in may have a mistyped address. */
export function canAdministerCompany(user: Pick<User, 'role' | 'is_active' | 'is_invitation_accepted'>): boolean {
  return user.role === 'admin' && user.is_active && user.is_invitation_accepted === true;
}
