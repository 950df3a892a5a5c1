import { MIN_PASSWORD_LENGTH, type SetPasswordInput, SetPasswordInputSchema } from '@groundworks/domain/auth/schemas';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useSessionManager } from '../../session/SessionContext';
import { SubmitButton } from '../../ui/forms/SubmitButton';
import { EmailField, TextField } from '../../ui/forms/TextField';
import { useValidatedForm } from '../../ui/forms/useValidatedForm';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { PasswordField } from './PasswordField';

export function SetPasswordScreen(): ReactNode {
  const { t } = useLingui();
  const sessionManager = useSessionManager();
  const { email = '', purpose } = useLocalSearchParams<{ email?: string; purpose?: 'reset' }>();
  const form = useValidatedForm(SetPasswordInputSchema, { email, code: '', password: '' });
  const mutation = useMutation({ mutationFn: (input: SetPasswordInput) => sessionManager.setPassword(input) });
  const passwordRule = t`Use at least ${MIN_PASSWORD_LENGTH} characters.`;

  function submitPassword(): void {
    form.submitForm(mutation.mutate);
  }

  return (
    <Screen
      title={t`Set password`}
      footer={<SubmitButton label={t`Save and sign in`} mutation={mutation} onPress={submitPassword} />}
    >
      <Text color="textMuted">
        {purpose === 'reset'
          ? t`If this address has an account, a code is on its way. It works for 15 minutes.`
          : t`Enter the code from your e-mail, and choose a password.`}
      </Text>
      <EmailField {...form.bindField('email')} label={t`E-mail`} autoComplete="username" />
      <TextField
        {...form.bindField('code')}
        label={t`Code`}
        placeholder="XXXXX-XXXXX"
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="one-time-code"
      />
      <PasswordField
        {...form.bindField('password', passwordRule)}
        label={t`New password`}
        hint={passwordRule}
        autoComplete="new-password"
        onSubmitEditing={submitPassword}
      />
    </Screen>
  );
}
