import type { WorkLine } from './schemas';

/** Groups `lines` by user, in the order of `userIds`. Each user's hours come before their materials. */
export function sortWorkLines(lines: WorkLine[], userIds: string[]): WorkLine[] {
  return lines
    .map((line) => ({ line, userIndex: userIds.indexOf(line.user_id) }))
    .sort((first, second) => first.userIndex - second.userIndex || second.line.hours - first.line.hours)
    .map(({ line }) => line);
}
