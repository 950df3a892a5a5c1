import { canEditSiteRecord } from '@groundworks/domain/diary/canEditSiteRecord';
import type { Project } from '@groundworks/domain/projects/schemas';
import type { WorkLine } from '@groundworks/domain/work-book/schemas';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useRecord } from '../../database/useRecords';
import { useReferenceData } from '../../session/ReferenceData';
import { useSession } from '../../session/SessionContext';
import { RowGroup } from '../../ui/Card';
import { DeleteRecordButton } from '../../ui/forms/DeleteRecordButton';
import { DraftNotice } from '../../ui/forms/DraftNotice';
import { SubmitButton } from '../../ui/forms/SubmitButton';
import { useDraftForm } from '../../ui/forms/useDraftForm';
import { MissingRecordScreen } from '../../ui/MissingRecordScreen';
import { Screen } from '../../ui/Screen';
import { useFinishScreen } from '../../ui/useFinishScreen';
import { useQueuedToastTitle } from '../../ui/useQueuedToastTitle';
import { type RecentWork, useRecentWork } from '../projects/queries';
import { ReadOnlyNotice } from '../projects/ReadOnlyNotice';
import { useNewRecordFields } from '../projects/useNewRecordFields';
import { WorkLineFormSchema, type WorkLineFormOutput } from './formSchemas';
import { useWorkLineDefaults } from './useWorkLineDefaults';
import { MaterialFields, TimeFields } from './WorkLineFields';
import { WorkLineRow } from './WorkLineRow';

interface WorkLineProps {
  project: Project;
  /** Null creates a line. */
  line: WorkLine | null;
  /** Puts the material first, and prefills no hours. */
  isMaterial: boolean;
}

function WorkLineForm({ project, line, isMaterial, work }: WorkLineProps & { work: RecentWork }): ReactNode {
  const { t } = useLingui();
  const { outbox } = useSession();
  const { usersById } = useReferenceData();
  const finishScreen = useFinishScreen();
  const toastTitle = useQueuedToastTitle(t`Saved`);
  const newFields = useNewRecordFields(project);
  const { defaultValues, getPrefill } = useWorkLineDefaults(line, work, isMaterial);
  const newLineKey = `${project.id}:${isMaterial ? 'material' : 'hours'}`;
  const form = useDraftForm(`work-line:${line?.id ?? newLineKey}`, WorkLineFormSchema, defaultValues, {
    isNewRecord: !line,
  });
  const mutation = useMutation({
    mutationFn: (values: WorkLineFormOutput) => outbox.saveRecord('work_lines', { ...(line ?? newFields), ...values }),
    onSuccess() {
      form.deleteDraft();
      finishScreen(toastTitle);
    },
  });

  const newLineTitle = isMaterial ? t`Add material` : t`Add hours`;
  const materialFields = <MaterialFields form={form} projectId={project.id} />;
  return (
    <Screen
      title={usersById.get(line?.user_id ?? null)?.name ?? newLineTitle}
      subtitle={project.name}
      footer={<SubmitButton label={t`Save`} mutation={mutation} onPress={() => form.submitForm(mutation.mutate)} />}
    >
      <DraftNotice form={form} />
      {isMaterial && materialFields}
      <TimeFields form={form} getPrefill={getPrefill} />
      {!isMaterial && materialFields}
      {line && (
        <DeleteRecordButton
          table="work_lines"
          recordId={line.id}
          label={t`Delete line`}
          question={t`Delete this line?`}
          onDeleted={form.deleteDraft}
        />
      )}
    </Screen>
  );
}

function WorkLineLoader(props: WorkLineProps): ReactNode {
  const work = useRecentWork(props.project.id);
  return work && <WorkLineForm {...props} work={work} />;
}

export function WorkLineScreen(): ReactNode {
  const { t } = useLingui();
  const { id, projectId, kind } = useLocalSearchParams<{ id: string; projectId?: string; kind?: string }>();
  const { currentUser, projectsById } = useReferenceData();
  const line = useRecord('work_lines', id);
  if (line === undefined) return null;

  const project = projectsById.get(line?.project_id ?? projectId ?? null);
  if (!project) return <MissingRecordScreen title={t`Work book line`} />;
  if (line && !canEditSiteRecord(currentUser, line.user_id)) {
    return (
      <Screen title={t`Work book line`} subtitle={project.name}>
        <RowGroup>
          <WorkLineRow line={line} />
        </RowGroup>
        <ReadOnlyNotice />
      </Screen>
    );
  }
  const isMaterial = line ? line.hours === 0 : kind === 'material';
  return <WorkLineLoader key={`${id}:${project.id}`} project={project} line={line} isMaterial={isMaterial} />;
}
