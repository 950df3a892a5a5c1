import type { DiaryEntry } from '@groundworks/domain/diary/schemas';
import { useLingui } from '@lingui/react/macro';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../ui/EmptyState';
import { spacing } from '../../ui/theme';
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
        <EmptyState
          icon={NotebookPen}
          title={t`Nothing in the last two weeks`}
          message={t`Write a sentence about each day's work, and add photos.`}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ laterEntry: { paddingTop: spacing.sm } });
