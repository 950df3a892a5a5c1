import type { Project, ProjectInput } from '@groundworks/domain/projects/schemas';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useSaveMutation } from '../../sync/useSaveMutation';
import { OnlineSubmitButton } from '../../ui/forms/SubmitButton';
import { useConfirmation } from '../../ui/useConfirmation';
import { useFinishScreen } from '../../ui/useFinishScreen';

export function ProjectStatusButton({ project }: { project: Project }): ReactNode {
  const { t } = useLingui();
  const confirmAction = useConfirmation();
  const finishScreen = useFinishScreen();
  const closeMutation = useSaveMutation<ProjectInput>('projects', project, () => finishScreen(t`Project closed`));
  const reopenMutation = useSaveMutation<ProjectInput>('projects', project, () => finishScreen(t`Project reopened`));
  const projectName = project.name;

  function confirmClosing(): void {
    confirmAction(
      {
        title: t`Close ${projectName}?`,
        message: t`It takes no new jobs. Jobs that are already planned stay, as do its diary, work book and chat.`,
        confirmLabel: t`Close project`,
        isDestructive: true,
      },
      () => closeMutation.mutate({ ...project, status: 'closed' }),
    );
  }

  if (project.status === 'active') {
    return (
      <OnlineSubmitButton
        variant="destructive"
        label={t`Close project`}
        mutation={closeMutation}
        onPress={confirmClosing}
      />
    );
  }
  return (
    <OnlineSubmitButton
      variant="secondary"
      label={t`Reopen project`}
      mutation={reopenMutation}
      onPress={() => reopenMutation.mutate({ ...project, status: 'active' })}
    />
  );
}
