import type { SettingsInput } from '@groundworks/domain/account/schemas';
import { getNextUpdatedAt } from '@groundworks/domain/sync/getNextUpdatedAt';
import type { UserSession } from '../session/UserSession';

// Settings and a mute are parts of a record, so each has its own time. A delayed request then never undoes a later one.

export function queueSettings({ outbox, userId }: UserSession, settings: SettingsInput): Promise<void> {
  return outbox.updateRecord('users', userId, (user, now) => ({
    ...user,
    ...settings,
    settings_updated_at: getNextUpdatedAt({ updated_at: user.settings_updated_at }, now),
  }));
}

export function queueMute({ outbox }: UserSession, memberId: string, muted: boolean): Promise<void> {
  return outbox.updateRecord('members', memberId, (member, now) => ({
    ...member,
    muted,
    mute_updated_at: getNextUpdatedAt({ updated_at: member.mute_updated_at }, now),
  }));
}
