import type { DiaryEntry } from '@groundworks/domain/diary/schemas';
import { useLingui } from '@lingui/react/macro';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/useFormatters';
import { EmptyState } from '../../ui/EmptyState';
import { Section } from '../../ui/Section';
import { ProjectDayList } from '../projects/ProjectDayList';
import { useProjectDays } from '../projects/useProjectDays';
import { DiaryEntryCard } from './DiaryEntryCard';

export function DiaryTab({ projectId }: { projectId: string }): ReactNode {
  const { t } = useLingui();
  const { formatRelativeDate } = useFormatters();
  const { days, olderRecords } = useProjectDays('diary_entries', projectId);

  return (
    <ProjectDayList<DiaryEntry>
      days={days}
      olderRecords={olderRecords}
      renderDay={(date, entries) => (
        <Section title={formatRelativeDate(date)}>
          {entries.map((entry) => (
            <DiaryEntryCard key={entry.id} entry={entry} />
          ))}
        </Section>
      )}
      emptyState={
        <EmptyState
          icon={NotebookPen}
          title={t`Nothing in the last two weeks`}
          message={t`Write a sentence about each day's work, and add photos.`}
        />
      }
    />
  );
}
