import type { DiaryEntry } from '@groundworks/domain/diary/schemas';
import { useLingui } from '@lingui/react/macro';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../ui/theme';
import { EmptyHistoryState } from '../projects/EmptyHistoryState';
import { ProjectDayList } from '../projects/ProjectDayList';
import { useProjectDays } from '../projects/useProjectDays';
import { DiaryEntryCard } from './DiaryEntryCard';

export function DiaryTab({ projectId }: { projectId: string }): ReactNode {
  const { t } = useLingui();
  const { days, olderRecords } = useProjectDays('diary_entries', projectId);

  return (
    <ProjectDayList<DiaryEntry>
      days={days}
      olderRecords={olderRecords}
      renderRecord={(entry, index) => (
        <View style={index > 0 && styles.laterEntry}>
          <DiaryEntryCard entry={entry} />
        </View>
      )}
      emptyState={
        <EmptyHistoryState
          olderRecords={olderRecords}
          icon={NotebookPen}
          message={t`Write a sentence about each day's work, and add photos.`}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ laterEntry: { paddingTop: spacing.sm } });
