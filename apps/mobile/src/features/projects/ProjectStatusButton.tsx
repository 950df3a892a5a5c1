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
  const mutation = useSaveMutation<ProjectInput>('projects', project, () => finishScreen(t`Saved`));
  const projectName = project.name;

  function confirmClosing(): void {
    confirmAction(
      {
        title: t`Close ${projectName}?`,
        message: t`It takes no new jobs. Jobs that are already planned stay, as do its diary, work book and chat.`,
        confirmLabel: t`Close project`,
        isDestructive: true,
      },
      () => mutation.mutate({ ...project, status: 'closed' }),
    );
  }

  if (project.status === 'active') {
    return (
      <OnlineSubmitButton variant="destructive" label={t`Close project`} mutation={mutation} onPress={confirmClosing} />
    );
  }
  return (
    <OnlineSubmitButton
      variant="secondary"
      label={t`Reopen project`}
      mutation={mutation}
      onPress={() => mutation.mutate({ ...project, status: 'active' })}
    />
  );
}
