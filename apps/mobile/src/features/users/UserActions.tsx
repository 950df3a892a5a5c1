import type { User } from '@groundworks/domain/users/schemas';
import { useLingui } from '@lingui/react/macro';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { NoContentSchema } from '../../api/HttpClient';
import { useDependencies } from '../../ports/Dependencies';
import { useSaveMutation } from '../../sync/useSaveMutation';
import { useServerMutation } from '../../sync/useServerMutation';
import { OnlineSubmitButton } from '../../ui/forms/SubmitButton';
import { useConfirmation } from '../../ui/useConfirmation';
import { useFinishScreen } from '../../ui/useFinishScreen';

export function UserActions({ user }: { user: User }): ReactNode {
  const { t } = useLingui();
  const { dialogs } = useDependencies();
  const confirmAction = useConfirmation();
  const finishScreen = useFinishScreen();
  const { name } = user;

  const activationMutation = useSaveMutation<User>('users', user, () => finishScreen(t`Saved`));
  const invitationMutation = useServerMutation(
    (api) => api.fetchJson({ method: 'POST', path: `/users/${user.id}/invitation` }, NoContentSchema),
    () => dialogs.showToast(t`Invitation sent`),
  );

  function confirmDeactivation(): void {
    confirmAction(
      {
        title: t`Deactivate ${name}?`,
        message: t`They are signed out at once. Everything that they have reported stays.`,
        confirmLabel: t`Deactivate`,
        isDestructive: true,
      },
      () => activationMutation.mutate({ ...user, is_active: false }),
    );
  }

  if (!user.is_active) {
    return (
      <OnlineSubmitButton
        variant="secondary"
        label={t`Activate again`}
        mutation={activationMutation}
        onPress={() => activationMutation.mutate({ ...user, is_active: true })}
      />
    );
  }
  return (
    <>
      {!user.is_invitation_accepted && (
        <OnlineSubmitButton
          variant="secondary"
          icon={Mail}
          label={t`Send a new invitation`}
          mutation={invitationMutation}
          onPress={invitationMutation.mutate}
        />
      )}
      <OnlineSubmitButton
        variant="destructive"
        label={t`Deactivate`}
        mutation={activationMutation}
        onPress={confirmDeactivation}
      />
    </>
  );
}
