import { WORK_WEEKDAYS } from '@groundworks/domain/planning/calendar';
import type { Job, JobInput } from '@groundworks/domain/planning/schemas';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useRecord } from '../../database/useRecords';
import { useFormatters } from '../../i18n/useFormatters';
import { useToday } from '../../session/useCurrentTime';
import { DateTimeField } from '../../ui/forms/DateTimeField';
import { DraftNotice } from '../../ui/forms/DraftNotice';
import { FieldRow } from '../../ui/forms/FieldRow';
import { OnlineSubmitButton } from '../../ui/forms/SubmitButton';
import { TextField } from '../../ui/forms/TextField';
import { useDraftForm } from '../../ui/forms/useDraftForm';
import { useNewRecordId } from '../../ui/forms/useNewRecordId';
import { MissingRecordScreen } from '../../ui/MissingRecordScreen';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useDateParameter } from '../../ui/useDateParameter';
import { useFinishScreen } from '../../ui/useFinishScreen';
import { AssignmentFields } from './AssignmentFields';
import { JobFormSchema } from './JobFormSchema';
import type { NewJobParameters } from './openNewJob';
import { useJobsBetween } from './queries';
import { RemoveJobButton } from './RemoveJobButton';
import { RepeatFields } from './RepeatFields';
import { useSaveJob } from './useSaveJob';

const DEFAULT_TIMES = { start_time: '07:00', end_time: '16:00' };

interface JobFormProps {
  id: string;
  draftKey: string;
  initialValues: JobInput;
  storedJob?: Job;
}

function JobForm({ id, draftKey, initialValues, storedJob }: JobFormProps): ReactNode {
  const { t } = useLingui();
  const { formatLongDate } = useFormatters();
  const finishScreen = useFinishScreen();
  const form = useDraftForm(draftKey, JobFormSchema, {
    ...initialValues,
    repeat_to: null,
    repeat_weekdays: WORK_WEEKDAYS,
  });
  const mutation = useSaveJob(id, storedJob, finishEditing);
  const { date, start_time, end_time } = form.values;

  function finishEditing(toastTitle: string): void {
    form.deleteDraft();
    finishScreen(toastTitle);
  }

  return (
    <Screen
      title={storedJob ? t`Edit job` : t`New job`}
      subtitle={formatLongDate(date)}
      footer={
        <OnlineSubmitButton label={t`Save`} mutation={mutation} onPress={() => form.submitForm(mutation.mutate)} />
      }
    >
      <DraftNotice form={form} />
      {storedJob?.published && <Text color="textMuted">{t`This job is published, so a change applies at once.`}</Text>}
      <AssignmentFields jobId={id} form={form} />
      <FieldRow>
        <DateTimeField {...form.bindField('start_time')} mode="time" label={t`Start time`} />
        <DateTimeField
          {...form.bindField('end_time', t`Choose a different time from the start time.`)}
          mode="time"
          label={t`End time`}
          hint={end_time < start_time ? t`Ends the next day` : undefined}
        />
      </FieldRow>
      <DateTimeField {...form.bindField('date')} mode="date" label={t`Date`} />
      <RepeatFields form={form} />
      <TextField {...form.bindField('notes')} label={t`Notes`} multiline />
      {storedJob && <RemoveJobButton job={storedJob} onRemoved={() => finishEditing(t`Job removed`)} />}
    </Screen>
  );
}

function NewJobForm(): ReactNode {
  const { projectId = '', userId = '', assetId } = useLocalSearchParams<NewJobParameters>();
  const today = useToday();
  const date = useDateParameter() ?? today;
  const id = useNewRecordId();
  const dayJobs = useJobsBetween(date, date);
  if (!dayJobs) return null;

  // A crew usually shares its hours.
  const { start_time, end_time } = dayJobs.find((job) => job.project_id === projectId) ?? DEFAULT_TIMES;
  const assignment = { project_id: projectId, user_id: userId, asset_id: assetId ?? null };
  return (
    <JobForm
      id={id}
      draftKey={['job:new', date, projectId, userId, assetId].join(':')}
      initialValues={{ ...assignment, date, start_time, end_time, notes: '' }}
    />
  );
}

function StoredJobForm({ id }: { id: string }): ReactNode {
  const { t } = useLingui();
  const job = useRecord('jobs', id);
  if (job === null) return <MissingRecordScreen title={t`Edit job`} />;
  return job && <JobForm id={id} draftKey={`job:${id}`} initialValues={job} storedJob={job} />;
}

export function JobFormScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return id === 'new' ? <NewJobForm /> : <StoredJobForm key={id} id={id} />;
}
