import type { Project } from '@groundworks/domain/projects/schemas';
import { filterByPeriod, getShortcutPeriods } from '@groundworks/domain/reports/periods';
import { getWorkTotals, sumHours } from '@groundworks/domain/work-book/getWorkTotals';
import type { HoursTotal, WorkTotals } from '@groundworks/domain/work-book/schemas';
import { useLingui } from '@lingui/react/macro';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactNode, useState } from 'react';
import { useReferenceData } from '../../session/ReferenceData';
import { useToday } from '../../session/useCurrentTime';
import { useIsOnline } from '../../sync/useSyncStatus';
import { RowGroup } from '../../ui/Card';
import { EmptyState, LoadingState } from '../../ui/EmptyState';
import { type Choice, ChoiceField } from '../../ui/forms/ChoiceField';
import { ListRow } from '../../ui/ListRow';
import { MissingRecordScreen } from '../../ui/MissingRecordScreen';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useProjectRecords, useWindowStartDate } from '../projects/queries';
import { useProjectParameter } from '../projects/useProjectParameter';
import { useProjectTotals } from './useProjectTotals';
import { useWorkFormatters } from './useWorkFormatters';

/** Both weeks are always within the local window. */
type Week = 'this_week' | 'last_week';

function TotalSections({ totals }: { totals: WorkTotals }): ReactNode {
  const { t } = useLingui();
  const { usersById, assetsById } = useReferenceData();
  const { formatHours, formatQuantity } = useWorkFormatters();

  function renderSection(title: string, rows: { name: string; amount: string }[], sumText?: string): ReactNode {
    if (rows.length === 0) return null;
    return (
      <Section title={title} action={<Text variant="heading">{sumText}</Text>}>
        <RowGroup>
          {rows.map(({ name, amount }, index) => (
            <ListRow key={index} title={name} trailing={<Text>{amount}</Text>} />
          ))}
        </RowGroup>
      </Section>
    );
  }

  function renderHours(
    title: string,
    hoursTotals: HoursTotal[],
    recordsById: typeof usersById | typeof assetsById,
  ): ReactNode {
    const rows = hoursTotals.map(({ id, hours }) => ({
      name: recordsById.get(id)?.name ?? '',
      amount: formatHours(hours),
    }));
    return renderSection(title, rows, formatHours(sumHours(hoursTotals)));
  }

  if (totals.hours === 0 && totals.materials.length === 0) {
    return (
      <EmptyState icon={Timer} title={t`Nothing to sum`} message={t`Hours and materials are added in the work book.`} />
    );
  }
  const materialRows = totals.materials.map((total) => ({
    name: total.material ?? t`Material not specified`,
    amount: formatQuantity(total),
  }));
  return (
    <>
      {renderHours(t`People`, totals.users, usersById)}
      {renderHours(t`Machines and vehicles`, totals.assets, assetsById)}
      {renderSection(t`Materials`, materialRows)}
    </>
  );
}

function WeekTotals({ project, week }: { project: Project; week: Week }): ReactNode {
  const period = getShortcutPeriods(useToday())[week];
  const lines = useProjectRecords('work_lines', project.id, useWindowStartDate());
  return lines && <TotalSections totals={getWorkTotals(filterByPeriod(lines, period))} />;
}

function WholeProjectTotals({ project }: { project: Project }): ReactNode {
  const { t } = useLingui();
  const isOnline = useIsOnline();
  const { data: totals, error, refreshData } = useProjectTotals(project.id);
  if (totals) return <TotalSections totals={totals} />;
  if (!isOnline) {
    return (
      <EmptyState
        icon={CloudOff}
        title={t`The project's totals need coverage`}
        message={t`This week and last week are on the phone.`}
      />
    );
  }
  return error ? <ErrorNotice error={error} onRetry={refreshData} /> : <LoadingState />;
}

export function WorkTotalsScreen(): ReactNode {
  const { t } = useLingui();
  const project = useProjectParameter();
  const [range, setRange] = useState<Week | 'project'>('project');
  if (!project) return <MissingRecordScreen title={t`Totals`} />;

  const choices: Choice<typeof range>[] = [
    { value: 'project', label: t`So far` },
    { value: 'this_week', label: t`This week` },
    { value: 'last_week', label: t`Last week` },
  ];
  return (
    <Screen title={t`Totals`} subtitle={project.name} isRefreshable>
      <ChoiceField isLabelHidden label={t`Period`} choices={choices} value={range} onChange={setRange} />
      {range === 'project' ? <WholeProjectTotals project={project} /> : <WeekTotals project={project} week={range} />}
    </Screen>
  );
}
