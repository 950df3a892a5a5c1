import { i18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import { useLingui } from '@lingui/react/macro';
import { type ErrorBoundaryProps, router, Stack } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { activateLanguage } from '../../i18n/activateLanguage';
import { useDependencies } from '../../ports/Dependencies';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { navigateBack } from '../../ui/navigateBack';
import { contentWidth, spacing, useColors } from '../../ui/theme';
import { useHiddenSplashScreen } from '../../ui/useHiddenSplashScreen';

// The header outlives a failed screen, whose action button would then do nothing.
const HEADER_OPTIONS = { headerRight: undefined };

function ErrorState({ canGoBack, onRetry }: { canGoBack: boolean; onRetry: () => void }): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  return (
    <ScrollView style={{ backgroundColor: colors.background }} contentContainerStyle={styles.content}>
      <EmptyState
        icon={CircleAlert}
        title={t`Something went wrong`}
        message={t`What you have written is still on this phone.`}
      />
      <Button variant="primary" label={t`Retry`} onPress={onRetry} />
      {canGoBack && <Button label={t`Go back`} onPress={navigateBack} />}
    </ScrollView>
  );
}

/** Replaces the whole app when a layout throws, so it uses none of the root layout's providers. */
export function AppErrorScreen({
  error,
  retry,
  canGoBack = false,
}: ErrorBoundaryProps & { canGoBack?: boolean }): ReactNode {
  const { errorReporter, deviceLanguage } = useDependencies();
  useHiddenSplashScreen();
  useEffect(() => errorReporter.reportError(error), [errorReporter, error]);
  if (i18n.locale === '') activateLanguage(deviceLanguage);

  return (
    <I18nProvider i18n={i18n}>
      <ErrorState onRetry={() => void retry()} canGoBack={canGoBack} />
    </I18nProvider>
  );
}

/** Replaces one screen. The other screens and the sync keep running. */
export function RouteErrorScreen(props: ErrorBoundaryProps): ReactNode {
  return (
    <>
      <Stack.Screen options={HEADER_OPTIONS} />
      <AppErrorScreen {...props} canGoBack={router.canGoBack()} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { ...contentWidth, flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
});
