import { isWorkWeekday } from '@groundworks/domain/planning/calendar';
import type { Job } from '@groundworks/domain/planning/schemas';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/useFormatters';
import { OnlineSubmitButton } from '../../ui/forms/SubmitButton';
import { PublishButton } from './PublishButton';
import { usePlanCopy } from './usePlanCopy';

function CopyLatestDayButton({ date }: { date: string }): ReactNode {
  const { t } = useLingui();
  const { formatDatePattern } = useFormatters();
  const { sourceDays = [], mutation } = usePlanCopy(date);
  // Monday's plan resembles Friday's, not Saturday's overtime.
  const sourceDay = sourceDays.find((day) => isWorkWeekday(day.date)) ?? sourceDays[0];
  if (!sourceDay) return null;

  const { jobCount } = sourceDay;
  const dayName = formatDatePattern(sourceDay.date, 'EEE d MMM');
  return (
    <OnlineSubmitButton
      icon={Copy}
      label={t`${plural(jobCount, { one: `Copy # job from ${dayName}`, other: `Copy # jobs from ${dayName}` })}`}
      mutation={mutation}
      onPress={() => mutation.mutate(sourceDay.date)}
    />
  );
}

/** The day's next step: copy into an empty day, or publish its drafts. A published day has none. */
export function PlanAction({ date, nearbyJobs }: { date: string; nearbyJobs: Job[] }): ReactNode {
  const dayJobs = nearbyJobs.filter((job) => job.date === date);
  const draftJobs = dayJobs.filter((job) => !job.published);
  if (dayJobs.length === 0) return <CopyLatestDayButton date={date} />;
  return draftJobs.length > 0 && <PublishButton date={date} draftJobs={draftJobs} nearbyJobs={nearbyJobs} />;
}
