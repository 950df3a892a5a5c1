import type { Job } from '@groundworks/domain/planning/schemas';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/useFormatters';
import { LinkRow } from '../../ui/LinkRow';

/** Opens the plan of `date`, and says how much of it is published. */
export function NextPlanRow({ date, jobs }: { date: string; jobs: Job[] }): ReactNode {
  const { t } = useLingui();
  const { formatLongDate } = useFormatters();
  const dayName = formatLongDate(date);
  const jobCount = jobs.length;
  const draftCount = jobs.filter((job) => !job.published).length;
  const summary =
    draftCount > 0
      ? t`${plural(draftCount, { one: '# job is not published', other: '# jobs are not published' })}`
      : t`${plural(jobCount, { 0: 'Nothing planned yet', one: '# job is published', other: '# jobs are published' })}`;

  return (
    <LinkRow
      href={`/plan?date=${date}`}
      icon={CalendarDays}
      tone={jobCount > 0 && draftCount === 0 ? 'success' : 'warning'}
      title={t`Plan ${dayName}`}
      subtitle={summary}
    />
  );
}
