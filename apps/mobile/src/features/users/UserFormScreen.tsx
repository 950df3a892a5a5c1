import { ROLES, type User, type UserInput, UserInputSchema } from '@groundworks/domain/users/schemas';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useReferenceData } from '../../session/ReferenceData';
import { useSaveMutation } from '../../sync/useSaveMutation';
import { ChoiceField } from '../../ui/forms/ChoiceField';
import { DraftNotice } from '../../ui/forms/DraftNotice';
import { OnlineSubmitButton } from '../../ui/forms/SubmitButton';
import { EmailField, TextField } from '../../ui/forms/TextField';
import { useDraftForm } from '../../ui/forms/useDraftForm';
import { MissingRecordScreen } from '../../ui/MissingRecordScreen';
import { Screen } from '../../ui/Screen';
import { useFinishScreen } from '../../ui/useFinishScreen';
import { languageChoices } from './languageChoices';
import { roleLabels } from './roleLabels';
import { UserFormActions } from './UserFormActions';

function UserForm({ user }: { user?: User }): ReactNode {
  const { t } = useLingui();
  const { currentUser } = useReferenceData();
  const finishScreen = useFinishScreen();
  const isAccepted = user?.is_invitation_accepted ?? false;

  const form = useDraftForm(`user:${user?.id ?? 'new'}`, UserInputSchema, {
    name: user?.name ?? '',
    email: user?.email ?? '',
    role: user?.role ?? 'operator',
    language: (user ?? currentUser).language,
  });
  const mutation = useSaveMutation<UserInput>('users', user, () => {
    form.deleteDraft();
    finishScreen(user ? t`Saved` : t`Invitation sent`);
  });

  return (
    <Screen
      title={user?.name ?? t`Invite person`}
      footer={
        <OnlineSubmitButton
          label={user ? t`Save` : t`Send invitation`}
          mutation={mutation}
          onPress={() => form.submitForm(mutation.mutate)}
        />
      }
    >
      <DraftNotice form={form} />
      <TextField {...form.bindField('name')} label={t`Name`} autoCapitalize="words" />
      <EmailField
        {...form.bindField('email')}
        label={t`E-mail`}
        readOnly={isAccepted}
        hint={isAccepted ? t`The e-mail address can't be changed after the person has signed in.` : undefined}
      />
      <ChoiceField
        {...form.bindField('role')}
        label={t`Role`}
        hint={t`A foreman plans the work. An admin also manages people, machines and projects.`}
        choices={ROLES.map((role) => ({ value: role, label: t(roleLabels[role]) }))}
      />
      {!isAccepted && <ChoiceField {...form.bindField('language')} label={t`Language`} choices={languageChoices} />}
      {user && <UserFormActions user={user} />}
    </Screen>
  );
}

export function UserFormScreen(): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const user = useReferenceData().usersById.get(id);
  if (id !== 'new' && !user) return <MissingRecordScreen title={t`People`} />;
  return <UserForm key={id} user={user} />;
}
