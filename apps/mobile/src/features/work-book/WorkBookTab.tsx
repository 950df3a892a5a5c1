import { sumHours, sumLoads } from '@groundworks/domain/work-book/getWorkTotals';
import type { WorkLine } from '@groundworks/domain/work-book/schemas';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { sortByName } from '../../i18n/sortByName';
import { useFormatters } from '../../i18n/useFormatters';
import { useReferenceData } from '../../session/ReferenceData';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { RowGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { ProjectDayList } from '../projects/ProjectDayList';
import { useProjectDays } from '../projects/useProjectDays';
import { HoursSummary } from './HoursSummary';
import { useWorkFormatters } from './useWorkFormatters';
import { WorkLineRow } from './WorkLineRow';

function WorkDay({ date, lines }: { date: string; lines: WorkLine[] }): ReactNode {
  const { usersById } = useReferenceData();
  const { formatRelativeDate } = useFormatters();
  const { formatHours, formatQuantity } = useWorkFormatters();
  const loadCount = sumLoads(lines);
  const loadText = loadCount > 0 && formatQuantity({ quantity: loadCount, quantity_unit: 'loads' });
  const totalText = [loadText, formatHours(sumHours(lines))].filter(Boolean).join(' · ');
  const namedLines = lines.map((line) => ({ ...line, name: usersById.get(line.user_id)?.name ?? '' }));
  // Each person's hours come before their materials.
  namedLines.sort((first, second) => second.hours - first.hours);

  return (
    <Section
      title={formatRelativeDate(date)}
      action={
        <Text variant="label" color="textMuted">
          {totalText}
        </Text>
      }
    >
      <RowGroup>
        {sortByName(namedLines).map((line) => (
          <WorkLineRow key={line.id} line={line} />
        ))}
      </RowGroup>
    </Section>
  );
}

export function WorkBookTab({ projectId, canAddLines }: { projectId: string; canAddLines: boolean }): ReactNode {
  const { t } = useLingui();
  const { days, olderRecords } = useProjectDays('work_lines', projectId);
  const newLinePath = `/work-lines/new?projectId=${projectId}`;

  return (
    <ProjectDayList
      days={days}
      olderRecords={olderRecords}
      renderDay={(date, lines) => <WorkDay date={date} lines={lines} />}
      header={
        <>
          <HoursSummary projectId={projectId} />
          {canAddLines && (
            <ButtonRow>
              <Button
                icon={Plus}
                label={t({ message: 'Add hours', context: 'after a plus icon' })}
                onPress={() => router.navigate(newLinePath)}
              />
              <Button
                icon={Plus}
                label={t({ message: 'Add material', context: 'after a plus icon' })}
                onPress={() => router.navigate(`${newLinePath}&kind=material`)}
              />
            </ButtonRow>
          )}
        </>
      }
      emptyState={
        <EmptyState
          icon={Timer}
          title={t`Nothing in the last two weeks`}
          message={t`Hours, materials and loads show here, day by day.`}
        />
      }
    />
  );
}
