import { sumHours, sumLoads } from '@groundworks/domain/work-book/getWorkTotals';
import type { WorkLine } from '@groundworks/domain/work-book/schemas';
import { sortWorkLines } from '@groundworks/domain/work-book/sortWorkLines';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useReferenceData } from '../../session/ReferenceData';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { CardRow } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { EmptyHistoryState } from '../projects/EmptyHistoryState';
import { ProjectDayList } from '../projects/ProjectDayList';
import { useProjectDays } from '../projects/useProjectDays';
import { HoursSummary } from './HoursSummary';
import { useWorkFormatters } from './useWorkFormatters';
import { WorkLineRow } from './WorkLineRow';

function DayTotal({ lines }: { lines: readonly WorkLine[] }): ReactNode {
  const { formatHours, formatQuantity } = useWorkFormatters();
  const loadCount = sumLoads(lines);
  const loadText = loadCount > 0 && formatQuantity({ quantity: loadCount, quantity_unit: 'loads' });
  return (
    <Text variant="label" color="textMuted">
      {[loadText, formatHours(sumHours(lines))].filter(Boolean).join(' · ')}
    </Text>
  );
}

export function WorkBookTab({ projectId, canAddLines }: { projectId: string; canAddLines: boolean }): ReactNode {
  const { t } = useLingui();
  const { days, olderRecords } = useProjectDays('work_lines', projectId);
  const { currentUser, users } = useReferenceData();
  // The user's own lines come first, where they can be found in a large crew.
  const userIds = [currentUser, ...users].map((user) => user.id);
  const newLinePath = `/work-lines/new?projectId=${projectId}`;

  return (
    <ProjectDayList
      days={days?.map(({ date, records }) => ({ date, records: sortWorkLines(records, userIds) }))}
      olderRecords={olderRecords}
      renderDayTotal={(lines) => <DayTotal lines={lines} />}
      renderRecord={(line, index, lineCount) => (
        <CardRow index={index} rowCount={lineCount}>
          <WorkLineRow line={line} />
        </CardRow>
      )}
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
        <EmptyHistoryState
          olderRecords={olderRecords}
          icon={Timer}
          message={t`Hours, materials and loads show here, day by day.`}
        />
      }
    />
  );
}
