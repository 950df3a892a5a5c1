import { type SignInInput, SignInInputSchema } from '@groundworks/domain/auth/schemas';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Shovel from 'lucide-react-native/icons/shovel';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { useStore } from 'zustand';
import { useSessionManager } from '../../session/SessionContext';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { SubmitButton } from '../../ui/forms/SubmitButton';
import { EmailField } from '../../ui/forms/TextField';
import { useValidatedForm } from '../../ui/forms/useValidatedForm';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { radius, spacing, useColors } from '../../ui/theme';
import { PasswordField } from './PasswordField';

function Logo(): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  return (
    <View style={styles.logo}>
      <View style={[styles.logoTile, { backgroundColor: colors.primary }]}>
        <Shovel size={36} color={colors.onPrimary} />
      </View>
      <Text role="heading" variant="largeTitle">
        Groundworks
      </Text>
      <Text color="textMuted">{t`Sign in with the account that your company set up for you.`}</Text>
    </View>
  );
}

export function SignInScreen(): ReactNode {
  const { t } = useLingui();
  const sessionManager = useSessionManager();
  const hasExpired = useStore(sessionManager.state, (state) => state.hasExpired);
  const passwordInputRef = useRef<TextInput>(null);
  const form = useValidatedForm(SignInInputSchema, { email: '', password: '' });
  const mutation = useMutation({ mutationFn: (input: SignInInput) => sessionManager.signIn(input) });
  const params = { email: form.values.email };

  function submitCredentials(): void {
    form.submitForm(mutation.mutate);
  }

  return (
    <Screen title="" footer={<SubmitButton label={t`Sign in`} mutation={mutation} onPress={submitCredentials} />}>
      <Logo />
      {hasExpired && (
        <Notice message={t`You were signed out. Anything unsent is kept, and is sent when you sign in again.`} />
      )}
      <EmailField
        {...form.bindField('email')}
        label={t`E-mail`}
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInputRef.current?.focus()}
      />
      <PasswordField
        {...form.bindField('password')}
        ref={passwordInputRef}
        label={t`Password`}
        autoComplete="current-password"
        onSubmitEditing={submitCredentials}
      />
      <ButtonRow>
        <Button label={t`Forgot password`} onPress={() => router.navigate({ pathname: '/forgot-password', params })} />
        <Button label={t`I have a code`} onPress={() => router.navigate({ pathname: '/set-password', params })} />
      </ButtonRow>
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: { gap: spacing.xs, marginBottom: spacing.sm },
  logoTile: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radius.card,
  },
});
