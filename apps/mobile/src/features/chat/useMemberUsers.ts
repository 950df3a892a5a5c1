import type { Member } from '@groundworks/domain/chat/schemas';
import type { User } from '@groundworks/domain/users/schemas';
import { useReferenceData } from '../../session/ReferenceData';

/** Returns the users of `members` in name order, deactivated ones included. */
export function useMemberUsers(members: Member[]): User[] {
  const userIds = new Set(members.map((member) => member.user_id));
  return useReferenceData().users.filter((user) => userIds.has(user.id));
}
