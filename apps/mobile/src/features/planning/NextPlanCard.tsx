import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/useFormatters';
import { useToday } from '../../session/useCurrentTime';
import { RowGroup } from '../../ui/Card';
import { LinkRow } from '../../ui/LinkRow';
import { useNextWorkDay } from './queries';

/** Leads a foreman to the next work day's plan, and says how far it has come. */
export function NextPlanCard(): ReactNode {
  const { t } = useLingui();
  const { formatLongDate } = useFormatters();
  const nextWorkDay = useNextWorkDay(useToday());
  if (!nextWorkDay) return null;

  const { date, jobs } = nextWorkDay;
  const dayName = formatLongDate(date);
  const jobCount = jobs.length;
  const draftCount = jobs.filter((job) => !job.published).length;
  const summary =
    draftCount > 0
      ? t`${plural(draftCount, { one: '# job is not published', other: '# jobs are not published' })}`
      : t`${plural(jobCount, { 0: 'Nothing planned yet', one: '# job is published', other: '# jobs are published' })}`;

  return (
    <RowGroup>
      <LinkRow
        href={`/plan?date=${date}`}
        icon={CalendarDays}
        tone={jobCount > 0 && draftCount === 0 ? 'success' : 'warning'}
        title={t`Plan ${dayName}`}
        subtitle={summary}
      />
    </RowGroup>
  );
}
