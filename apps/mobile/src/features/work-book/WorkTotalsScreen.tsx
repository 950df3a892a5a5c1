import type { Project } from '@groundworks/domain/projects/schemas';
import { filterByPeriod, getShortcutPeriods } from '@groundworks/domain/reports/periods';
import { getWorkTotals } from '@groundworks/domain/work-book/getWorkTotals';
import { useLingui } from '@lingui/react/macro';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactNode, useState } from 'react';
import { useFormatters } from '../../i18n/useFormatters';
import { useToday } from '../../session/useCurrentTime';
import { useIsOnline } from '../../sync/useSyncStatus';
import { EmptyState, LoadingState } from '../../ui/EmptyState';
import { type Choice, ChoiceField } from '../../ui/forms/ChoiceField';
import { MissingRecordScreen } from '../../ui/MissingRecordScreen';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useProjectRecords, useWindowStartDate } from '../projects/queries';
import { useProjectParameter } from '../projects/useProjectParameter';
import { useProjectTotals } from './useProjectTotals';
import { WorkTotalSections } from './WorkTotalSections';

/** Both weeks are always within the local window. */
type Week = 'this_week' | 'last_week';

function WeekTotals({ project, week }: { project: Project; week: Week }): ReactNode {
  const period = getShortcutPeriods(useToday())[week];
  const lines = useProjectRecords('work_lines', project.id, useWindowStartDate());
  return lines && <WorkTotalSections totals={getWorkTotals(filterByPeriod(lines, period))} />;
}

function WholeProjectTotals({ project }: { project: Project }): ReactNode {
  const { t } = useLingui();
  const isOnline = useIsOnline();
  const { formatTimestamp } = useFormatters();
  const { body: totals, staleSince, error, refreshResponse } = useProjectTotals(project.id);
  const time = staleSince && formatTimestamp(staleSince);
  if (totals) {
    return (
      <>
        {time && (
          <Notice tone="neutral" icon={Clock} message={t`Totals up to ${time}. They update when you have coverage.`} />
        )}
        <WorkTotalSections totals={totals} />
      </>
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon={CloudOff}
        title={t`The project's totals need coverage`}
        message={t`This week and last week are on the phone.`}
      />
    );
  }
  return error ? <ErrorNotice error={error} onRetry={refreshResponse} /> : <LoadingState />;
}

export function WorkTotalsScreen(): ReactNode {
  const { t } = useLingui();
  const project = useProjectParameter();
  const [range, setRange] = useState<Week | 'project'>('project');
  if (!project) return <MissingRecordScreen title={t`Totals`} />;

  const choices: Choice<typeof range>[] = [
    { value: 'this_week', label: t`This week` },
    { value: 'last_week', label: t`Last week` },
    { value: 'project', label: t`So far` },
  ];
  return (
    <Screen title={t`Totals`} subtitle={project.name} isRefreshable>
      <ChoiceField isLabelHidden label={t`Period`} choices={choices} value={range} onChange={setRange} />
      {range === 'project' ? (
        <WholeProjectTotals key={project.id} project={project} />
      ) : (
        <WeekTotals project={project} week={range} />
      )}
    </Screen>
  );
}
