import { hasRole } from '../users/hasRole';
import type { Role } from '../users/schemas';

/** `ownerId` is a diary entry's author or a work line's user. */
export function canEditSiteRecord(user: { id: string; role: Role }, ownerId: string): boolean {
  return user.id === ownerId || hasRole(user, 'foreman');
}
