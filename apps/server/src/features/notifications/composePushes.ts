import { isImageMime } from '@groundworks/domain/attachments/mimeTypes';
import { getLocalDate } from '@groundworks/domain/common/dates';
import type { Deviation } from '@groundworks/domain/deviations/schemas';
import type { PushData } from '@groundworks/domain/notifications/schemas';
import type { TenantScope } from '../../database/transactions';
import { formatDocumentDate } from '../../documents/documentFormats';
import { getCompany } from '../companies/queries';
import { getUser, type UserRow } from '../users/queries';
import { pushTexts } from './pushTexts';
import { findUnreadMessage, getDeviationSummary, queryPublishedJobs } from './queries';

export interface Push {
  heading: string;
  content: string;
  data: PushData;
}

function joinParts(parts: (string | null | undefined)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

/** Returns null once the recipient has read the message, or has muted or left its conversation. */
export async function composeMessagePush(
  scope: TenantScope,
  recipient: UserRow,
  messageId: string,
): Promise<Push | null> {
  const message = await findUnreadMessage(scope, recipient.id, messageId);
  if (!message) return null;

  const attachmentText = isImageMime(message.mime ?? '')
    ? `📷 ${message.body || pushTexts[recipient.language].photo}`
    : `📎 ${message.body || message.file_name}`;
  const text = message.mime === null ? message.body : attachmentText;
  const groupName = message.project_name ?? message.conversation_name;
  return {
    heading: groupName ?? message.sender_name,
    content: groupName === null ? text : `${message.sender_name}: ${text}`,
    data: { conversation_id: message.conversation_id },
  };
}

/** Lists the jobs of the earliest of `dates` that is not in the past, and names the later dates. */
export async function composePlanPush(scope: TenantScope, recipient: UserRow, dates: string[]): Promise<Push | null> {
  const texts = pushTexts[recipient.language];
  const today = getLocalDate(scope.now, (await getCompany(scope)).time_zone);
  const [date, ...laterDates] = dates.filter((changedDate) => changedDate >= today).sort();
  if (date === undefined) return null;

  const formatDay = (day: string): string => formatDocumentDate(day, 'EEEE d MMMM', recipient.language);
  const jobs = await queryPublishedJobs(scope, recipient.id, date);
  const lines = jobs.map((job) =>
    joinParts([`${job.start_time}–${job.end_time}`, job.project_name, job.asset_name], ' · '),
  );
  if (jobs.length === 0) lines.push(texts.noJobs);
  if (laterDates.length > 0) lines.push(texts.formatOtherDays(laterDates.map(formatDay).join(', ')));

  const futureHeading =
    jobs.length > 0 ? texts.formatPlanSet(formatDay(date)) : texts.formatPlanChanged(formatDay(date));
  return {
    heading: date === today ? texts.todayPlanChanged : futureHeading,
    content: lines.join('\n'),
    data: { date },
  };
}

export async function composeNewDeviationPush(
  scope: TenantScope,
  recipient: UserRow,
  deviationId: string,
): Promise<Push> {
  const texts = pushTexts[recipient.language];
  const deviation = await getDeviationSummary(scope, deviationId);
  const reporter = await getUser(scope, deviation.reporter_id);
  const origin = joinParts([reporter.name, deviation.asset_name ?? deviation.project_name], ' · ');
  return {
    heading: texts.formatNewDeviation(texts.categories[deviation.category], texts.severities[deviation.severity]),
    content: joinParts([origin, deviation.text], ': '),
    data: { deviation_id: deviationId },
  };
}

export async function composeDeviationStatusPush(
  scope: TenantScope,
  recipient: UserRow,
  deviationId: string,
  status: Deviation['status'],
): Promise<Push> {
  const deviation = await getDeviationSummary(scope, deviationId);
  const change = deviation.status_changes.findLast((statusChange) => statusChange.status === status);
  const comment = change?.comment ? `${(await getUser(scope, change.user_id)).name}: ${change.comment}` : null;
  return {
    heading: pushTexts[recipient.language].statusHeadings[status],
    content: joinParts([comment, deviation.text], '\n'),
    data: { deviation_id: deviationId },
  };
}
