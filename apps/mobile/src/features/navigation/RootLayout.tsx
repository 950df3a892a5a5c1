import { i18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, Stack, type Theme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { createQueryClient } from '../../api/createQueryClient';
import { activateLanguage } from '../../i18n/activateLanguage';
import { useDependencies } from '../../ports/Dependencies';
import { SessionManagerContext } from '../../session/SessionContext';
import { SessionManager } from '../../session/SessionManager';
import { useColors, useIsDarkTheme } from '../../ui/theme';

function useNavigationTheme(): Theme {
  const { background, text, border, danger } = useColors();
  const baseTheme = useIsDarkTheme() ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { primary: text, background, card: background, text, border, notification: danger } };
}

export function RootLayout(): ReactNode {
  const dependencies = useDependencies();
  const theme = useNavigationTheme();
  const [sessionManager] = useState(() => new SessionManager(dependencies));
  const [queryClient] = useState(() => createQueryClient(dependencies.errorReporter));
  const [startupError, setStartupError] = useState<Error>();
  const { isRestoring, session } = useStore(sessionManager.state);

  useEffect(() => {
    activateLanguage(dependencies.deviceLanguage);
    sessionManager
      .restoreSession()
      .catch((cause: unknown) => setStartupError(new Error('restoreSession failed', { cause })));
    return () => sessionManager.stopBackgroundWork();
  }, [dependencies, sessionManager]);

  if (startupError) throw startupError;
  if (isRestoring) return null;

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={theme}>
          <I18nProvider i18n={i18n}>
            <QueryClientProvider client={queryClient}>
              <SessionManagerContext value={sessionManager}>
                <StatusBar style="auto" />
                <Stack screenOptions={{ headerShown: false }}>
                  <Stack.Protected guard={session !== null}>
                    <Stack.Screen name="(signed-in)" />
                  </Stack.Protected>
                  <Stack.Protected guard={session === null}>
                    <Stack.Screen name="(signed-out)" />
                  </Stack.Protected>
                </Stack>
              </SessionManagerContext>
            </QueryClientProvider>
          </I18nProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
