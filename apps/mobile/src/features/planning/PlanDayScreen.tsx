import { addDaysToDate } from '@groundworks/domain/common/dates';
import { getWeekStartDate } from '@groundworks/domain/planning/calendar';
import { SYNC_WINDOW_DAYS } from '@groundworks/domain/sync/schemas';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactNode, useState } from 'react';
import { useFormatters } from '../../i18n/useFormatters';
import { useToday } from '../../session/useCurrentTime';
import { useHistory } from '../../sync/useHistory';
import { LoadingState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useDateParameter } from '../../ui/useDateParameter';
import { CopyDaySheet } from './CopyDaySheet';
import { DayPlanList } from './DayPlanList';
import { PlanAction } from './PlanAction';
import { useJobsBetween, useNextWorkDay } from './queries';
import { WeekStrip } from './WeekStrip';

function PlanDay({ date }: { date: string }): ReactNode {
  const { t } = useLingui();
  const { formatDatePattern } = useFormatters();
  const today = useToday();
  const [isCopyOpen, setIsCopyOpen] = useState(false);
  const weekNumber = formatDatePattern(date, 'I');

  // The week, and a day on each side for night shifts that cross into or out of it.
  const from = addDaysToDate(getWeekStartDate(date), -1);
  const to = addDaysToDate(from, 8);
  const nearbyJobs = useJobsBetween(from, to);
  const history = useHistory({
    table: 'jobs',
    path: '/jobs',
    parameters: { from, to },
    isEnabled: from < addDaysToDate(today, -SYNC_WINDOW_DAYS),
    loadsAllPages: true,
  });
  const isLoaded = nearbyJobs !== undefined && !history.isLoading;

  return (
    <Screen
      title={t`Plan Day`}
      subtitle={t`Week ${weekNumber}`}
      isScrollable={false}
      headerAction={
        <IconButton variant="header" label={t`Copy a day`} icon={Copy} onPress={() => setIsCopyOpen(true)} />
      }
      footer={isLoaded && <PlanAction key={date} date={date} nearbyJobs={nearbyJobs} />}
    >
      <WeekStrip
        selectedDate={date}
        weekJobs={nearbyJobs ?? []}
        onSelect={(selectedDate) => router.setParams({ date: selectedDate })}
      />
      <ErrorNotice error={history.error} onRetry={history.loadNextPage} />
      {history.isLoading && <LoadingState />}
      {isLoaded && <DayPlanList key={date} date={date} nearbyJobs={nearbyJobs} />}
      <CopyDaySheet targetDate={date} isVisible={isCopyOpen} onClose={() => setIsCopyOpen(false)} />
    </Screen>
  );
}

export function PlanDayScreen(): ReactNode {
  const nextWorkDay = useNextWorkDay(useToday());
  // On a Friday, a colleague's new Saturday job changes the next work day. The open plan must not follow it.
  const [openingDate, setOpeningDate] = useState<string>();
  if (openingDate === undefined && nextWorkDay) setOpeningDate(nextWorkDay.date);

  const date = useDateParameter() ?? openingDate;
  return date !== undefined && <PlanDay date={date} />;
}
