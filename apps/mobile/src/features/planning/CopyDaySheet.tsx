import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/useFormatters';
import { RowGroup } from '../../ui/Card';
import { LoadingState } from '../../ui/EmptyState';
import { DateTimeField } from '../../ui/forms/DateTimeField';
import { ListRow } from '../../ui/ListRow';
import { ErrorNotice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { usePlanCopy } from './usePlanCopy';

interface SourceDayListProps {
  targetDate: string;
  onClose: () => void;
}

function SourceDayList({ targetDate, onClose }: SourceDayListProps): ReactNode {
  const { t } = useLingui();
  const { formatLongDate, formatRelativeDate } = useFormatters();
  const { sourceDays = [], mutation } = usePlanCopy(targetDate);
  const targetDay = formatLongDate(targetDate);
  if (mutation.isPending) return <LoadingState />;

  function copyDay(sourceDate: string): void {
    mutation.mutate(sourceDate, { onSuccess: onClose });
  }

  return (
    <>
      <Text color="textMuted">
        {t`The jobs become drafts on ${targetDay}. People who are already booked, closed projects and anything deactivated are left out.`}
      </Text>
      <ErrorNotice error={mutation.error} />
      {sourceDays.length > 0 && (
        <RowGroup>
          {sourceDays.map(({ date, jobCount }) => (
            <ListRow
              key={date}
              title={formatRelativeDate(date)}
              subtitle={t`${plural(jobCount, { one: '# job', other: '# jobs' })}`}
              onPress={() => copyDay(date)}
            />
          ))}
        </RowGroup>
      )}
      <DateTimeField mode="date" label={t`Another day`} value={null} onChange={copyDay} />
    </>
  );
}

export function CopyDaySheet({ isVisible, ...list }: SourceDayListProps & { isVisible: boolean }): ReactNode {
  const { t } = useLingui();
  return (
    <Sheet title={t`Copy a day`} isVisible={isVisible} onClose={list.onClose}>
      <SourceDayList {...list} />
    </Sheet>
  );
}
