import type { Member, Message } from './schemas';

/** Returns the members, other than its sender, who have read `message`. */
export function getReaders({ sender_id, sequence_number }: Message, members: Member[]): Member[] {
  if (sequence_number === null) return [];
  return members.filter(
    (member) => member.user_id !== sender_id && member.last_read_sequence_number >= sequence_number,
  );
}
