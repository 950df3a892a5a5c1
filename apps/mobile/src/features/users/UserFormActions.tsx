import type { User } from '@groundworks/domain/users/schemas';
import { useLingui } from '@lingui/react/macro';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { NoContentSchema } from '../../api/HttpClient';
import { useDependencies } from '../../ports/Dependencies';
import { useSaveMutation } from '../../sync/useSaveMutation';
import { useServerMutation } from '../../sync/useServerMutation';
import { ActivationButton } from '../../ui/forms/ActivationButton';
import { OnlineSubmitButton } from '../../ui/forms/SubmitButton';
import { useFinishScreen } from '../../ui/useFinishScreen';

export function UserFormActions({ user }: { user: User }): ReactNode {
  const { t } = useLingui();
  const { dialogs } = useDependencies();
  const finishScreen = useFinishScreen();
  const activationMutation = useSaveMutation<User>('users', user, () => finishScreen(t`Saved`));
  const invitationMutation = useServerMutation(
    (api) => api.fetchJson({ method: 'POST', path: `/users/${user.id}/invitation` }, NoContentSchema),
    () => dialogs.showToast(t`Invitation sent`),
  );

  return (
    <>
      {user.is_active && !user.is_invitation_accepted && (
        <OnlineSubmitButton
          variant="secondary"
          icon={Mail}
          label={t`Send a new invitation`}
          mutation={invitationMutation}
          onPress={invitationMutation.mutate}
        />
      )}
      <ActivationButton
        record={user}
        deactivationMessage={t`They are signed out at once. Everything that they have reported stays.`}
        mutation={activationMutation}
        onChange={(is_active) => activationMutation.mutate({ ...user, is_active })}
      />
    </>
  );
}
