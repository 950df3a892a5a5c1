import { countDaysBetween } from '@groundworks/domain/common/dates';
import { getRepeatDates } from '@groundworks/domain/planning/calendar';
import {
  type CopyResult,
  isRepeatRangeValid,
  type Job,
  MAX_REPEAT_DAY_COUNT,
  type RepeatInput,
} from '@groundworks/domain/planning/schemas';
import { doShiftsOverlap } from '@groundworks/domain/planning/shifts';
import type { TenantScope } from '../../database/transactions';
import { HttpError, NotFoundError } from '../../http/HttpError';
import { assertAssignable } from './assertAssignable';
import { findJob, insertDraftCopies, selectAssignableJobs, selectJobs } from './queries';

/** A copy overlaps its own earlier copy, so leaving these out also makes a repeated request harmless. */
function omitBookedCopies(copies: Job[], storedJobs: Job[]): Job[] {
  return copies.filter(
    (copy) =>
      !storedJobs.some((job) => job.user_id === copy.user_id && job.date === copy.date && doShiftsOverlap(job, copy)),
  );
}

export async function copyPlan(scope: TenantScope, fromDate: string, date: string): Promise<CopyResult> {
  const sourceJobs = await selectJobs(scope).where('date', '=', fromDate).execute();
  const assignableJobs = await selectAssignableJobs(scope).where('date', '=', fromDate).execute();
  const storedJobs = await selectJobs(scope).where('date', '=', date).execute();

  const copies = assignableJobs.map((job) => ({ ...job, date }));
  const newCopies = omitBookedCopies(copies, storedJobs);
  await insertDraftCopies(scope, newCopies);
  return { created_count: newCopies.length, skipped_count: sourceJobs.length - newCopies.length };
}

export async function repeatJob(scope: TenantScope, id: string, { to, weekdays }: RepeatInput): Promise<CopyResult> {
  const job = await findJob(scope, id);
  if (!job) throw new NotFoundError('job', id);
  if (!isRepeatRangeValid(job.date, to)) {
    const dayCount = countDaysBetween(job.date, to);
    const message = `to must be 1 to ${MAX_REPEAT_DAY_COUNT} days after the job's date, received ${dayCount} days`;
    throw new HttpError(400, 'invalid_request', message);
  }
  await assertAssignable(scope, job);
  const storedJobs = await selectJobs(scope)
    .where('user_id', '=', job.user_id)
    .where('date', '>', job.date)
    .where('date', '<=', to)
    .execute();

  const copies = getRepeatDates(job.date, to, weekdays).map((date) => ({ ...job, date }));
  const newCopies = omitBookedCopies(copies, storedJobs);
  await insertDraftCopies(scope, newCopies);
  return { created_count: newCopies.length, skipped_count: copies.length - newCopies.length };
}
