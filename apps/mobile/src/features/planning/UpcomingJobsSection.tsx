import { addDaysToDate } from '@groundworks/domain/common/dates';
import { formatShiftTimes } from '@groundworks/domain/planning/shifts';
import { useLingui } from '@lingui/react/macro';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/useFormatters';
import { useReferenceData } from '../../session/ReferenceData';
import { useToday } from '../../session/useCurrentTime';
import { RowGroup } from '../../ui/Card';
import { LinkRow } from '../../ui/LinkRow';
import { Section } from '../../ui/Section';
import { useScheduledJobs } from './queries';

const VISIBLE_JOB_COUNT = 3;

/** The user's next published jobs. It renders nothing when there are none. */
export function UpcomingJobsSection(): ReactNode {
  const { t } = useLingui();
  const { formatRelativeDate } = useFormatters();
  const { currentUser, projectsById } = useReferenceData();
  const jobs = useScheduledJobs(currentUser.id, addDaysToDate(useToday(), 1)) ?? [];
  if (jobs.length === 0) return null;

  return (
    <Section title={t`Coming up`}>
      <RowGroup>
        {jobs.slice(0, VISIBLE_JOB_COUNT).map((job) => (
          <LinkRow
            key={job.id}
            href={`/schedule?date=${job.date}`}
            icon={Calendar}
            title={formatRelativeDate(job.date)}
            subtitle={[formatShiftTimes(job), projectsById.get(job.project_id)?.name].join(' · ')}
          />
        ))}
        {jobs.length > VISIBLE_JOB_COUNT && <LinkRow href="/schedule" icon={CalendarDays} title={t`My schedule`} />}
      </RowGroup>
    </Section>
  );
}
