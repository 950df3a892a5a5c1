import { type Project, type ProjectInput, ProjectInputSchema } from '@groundworks/domain/projects/schemas';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useReferenceData } from '../../session/ReferenceData';
import { useSaveMutation } from '../../sync/useSaveMutation';
import { DraftNotice } from '../../ui/forms/DraftNotice';
import { OnlineSubmitButton } from '../../ui/forms/SubmitButton';
import { useDraftForm } from '../../ui/forms/useDraftForm';
import { MissingRecordScreen } from '../../ui/MissingRecordScreen';
import { Screen } from '../../ui/Screen';
import { useFinishScreen } from '../../ui/useFinishScreen';
import { ProjectFormFields } from './ProjectFormFields';
import { ProjectStatusButton } from './ProjectStatusButton';

function ProjectForm({ project }: { project?: Project }): ReactNode {
  const { t } = useLingui();
  const finishScreen = useFinishScreen();
  const form = useDraftForm(`project:${project?.id ?? 'new'}`, ProjectInputSchema, project ?? { name: '' });
  const mutation = useSaveMutation<ProjectInput>('projects', project, () => {
    form.deleteDraft();
    finishScreen(t`Saved`);
  });

  return (
    <Screen
      title={project?.name ?? t`New project`}
      footer={
        <OnlineSubmitButton label={t`Save`} mutation={mutation} onPress={() => form.submitForm(mutation.mutate)} />
      }
    >
      <DraftNotice form={form} />
      <ProjectFormFields form={form} />
      {project && <ProjectStatusButton project={project} />}
    </Screen>
  );
}

export function ProjectFormScreen(): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const project = useReferenceData().projectsById.get(id);
  if (id !== 'new' && !project) return <MissingRecordScreen title={t`Projects`} />;
  return <ProjectForm key={id} project={project} />;
}
