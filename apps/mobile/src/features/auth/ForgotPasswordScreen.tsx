import { PasswordResetInputSchema } from '@groundworks/domain/auth/schemas';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useSessionManager } from '../../session/SessionContext';
import { SubmitButton } from '../../ui/forms/SubmitButton';
import { EmailField } from '../../ui/forms/TextField';
import { useValidatedForm } from '../../ui/forms/useValidatedForm';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

export function ForgotPasswordScreen(): ReactNode {
  const { t } = useLingui();
  const sessionManager = useSessionManager();
  const params = useLocalSearchParams<{ email?: string }>();
  const form = useValidatedForm(PasswordResetInputSchema, { email: params.email ?? '' });
  const mutation = useMutation({
    mutationFn: ({ email }: { email: string }) => sessionManager.requestPasswordReset(email),
    onSuccess: (_result, { email }) =>
      router.replace({ pathname: '/set-password', params: { email, purpose: 'reset' } }),
  });

  function submitEmail(): void {
    form.submitForm(mutation.mutate);
  }

  return (
    <Screen
      title={t`Forgot password`}
      footer={<SubmitButton label={t`Send code`} mutation={mutation} onPress={submitEmail} />}
    >
      <Text color="textMuted">{t`We'll e-mail you a code for choosing a new password. This also works if your invitation has expired.`}</Text>
      <EmailField
        {...form.bindField('email')}
        label={t`E-mail`}
        autoComplete="username"
        enterKeyHint="send"
        onSubmitEditing={submitEmail}
      />
    </Screen>
  );
}
