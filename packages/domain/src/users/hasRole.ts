import { type Role, ROLES } from './schemas';

/** An admin may do all that a foreman may, and a foreman all that an operator may. */
export function hasRole(user: { role: Role }, minimumRole: Role): boolean {
  return ROLES.indexOf(user.role) >= ROLES.indexOf(minimumRole);
}
