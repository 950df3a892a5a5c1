import { canEditSiteRecord } from '@groundworks/domain/diary/canEditSiteRecord';
import type { DiaryEntry } from '@groundworks/domain/diary/schemas';
import type { Project } from '@groundworks/domain/projects/schemas';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useRecord } from '../../database/useRecords';
import { useReferenceData } from '../../session/ReferenceData';
import { useSession } from '../../session/SessionContext';
import { useToday } from '../../session/useCurrentTime';
import { DateTimeField } from '../../ui/forms/DateTimeField';
import { DeleteRecordButton } from '../../ui/forms/DeleteRecordButton';
import { DraftNotice } from '../../ui/forms/DraftNotice';
import { SubmitButton } from '../../ui/forms/SubmitButton';
import { useDraftForm } from '../../ui/forms/useDraftForm';
import { MissingRecordScreen } from '../../ui/MissingRecordScreen';
import { Screen } from '../../ui/Screen';
import { useDateParameter } from '../../ui/useDateParameter';
import { useFinishScreen } from '../../ui/useFinishScreen';
import { useQueuedToastTitle } from '../../ui/useQueuedToastTitle';
import { ReadOnlyNotice } from '../projects/ReadOnlyNotice';
import { useNewRecordFields } from '../projects/useNewRecordFields';
import { DiaryEntryCard } from './DiaryEntryCard';
import { DiaryFields } from './DiaryFields';
import { type DiaryEntryFormOutput, DiaryEntryFormSchema } from './formSchemas';
import { useSiteWeather } from './useSiteWeather';

function DiaryEntryForm({ project, entry }: { project: Project; entry: DiaryEntry | null }): ReactNode {
  const { t } = useLingui();
  const { outbox, userId } = useSession();
  const finishScreen = useFinishScreen();
  const toastTitle = useQueuedToastTitle(t`Saved`);
  const today = useToday();
  const requestedDate = useDateParameter();
  const newFields = { ...useNewRecordFields(project), author_id: userId };
  const draftKey = `diary-entry:${entry?.id ?? project.id}:${requestedDate ?? ''}`;
  const emptyValues = { date: requestedDate ?? today, weather: null, text: '', photo_ids: [] };
  const form = useDraftForm(draftKey, DiaryEntryFormSchema, entry ?? emptyValues, { isNewRecord: !entry });
  const forecast = useSiteWeather(project, form.values.date);

  const mutation = useMutation({
    mutationFn(values: DiaryEntryFormOutput): Promise<void> {
      const weather = form.values.weather === null ? forecast : values.weather;
      return outbox.saveRecord('diary_entries', { ...(entry ?? newFields), ...values, weather });
    },
    onSuccess() {
      form.deleteDraft();
      finishScreen(toastTitle);
    },
  });

  return (
    <Screen
      title={entry ? t`Diary entry` : t`New diary entry`}
      subtitle={project.name}
      footer={<SubmitButton label={t`Save`} mutation={mutation} onPress={() => form.submitForm(mutation.mutate)} />}
    >
      <DraftNotice form={form} />
      <DateTimeField {...form.bindField('date')} mode="date" label={t`Date`} maximumDate={today} />
      <DiaryFields
        textField={form.bindField('text')}
        weatherField={form.bindField('weather')}
        photoField={form.bindField('photo_ids')}
        forecast={forecast}
      />
      {entry && (
        <DeleteRecordButton
          table="diary_entries"
          recordId={entry.id}
          label={t`Delete entry`}
          question={t`Delete this diary entry?`}
          onDeleted={form.deleteDraft}
        />
      )}
    </Screen>
  );
}

export function DiaryEntryScreen(): ReactNode {
  const { t } = useLingui();
  const { id, projectId } = useLocalSearchParams<{ id: string; projectId?: string }>();
  const { currentUser, projectsById } = useReferenceData();
  const entry = useRecord('diary_entries', id);
  if (entry === undefined) return null;

  const project = projectsById.get(entry?.project_id ?? projectId ?? null);
  if (!project) return <MissingRecordScreen title={t`Diary entry`} />;
  if (entry && !canEditSiteRecord(currentUser, entry.author_id)) {
    return (
      <Screen title={t`Diary entry`} subtitle={project.name}>
        <DiaryEntryCard entry={entry} />
        <ReadOnlyNotice />
      </Screen>
    );
  }
  return <DiaryEntryForm key={`${id}:${project.id}`} project={project} entry={entry} />;
}
