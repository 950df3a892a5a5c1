import { Stack } from 'expo-router';
import { type ReactNode, useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import { activateLanguage } from '../../i18n/activateLanguage';
import { ReferenceDataProvider, useReferenceData } from '../../session/ReferenceData';
import { SessionContext, useSessionManager } from '../../session/SessionContext';
import { OutboxEntriesProvider } from '../../sync/OutboxEntriesContext';
import { stackScreenOptions } from './stackScreenOptions';

function SignedInStack(): ReactNode {
  const { language } = useReferenceData().currentUser;
  useLayoutEffect(() => {
    if (language) activateLanguage(language);
  }, [language]);

  return (
    <Stack screenOptions={stackScreenOptions}>
      <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
    </Stack>
  );
}

export function SignedInLayout(): ReactNode {
  const session = useStore(useSessionManager().state, (state) => state.session);
  if (!session) return null;
  return (
    <SessionContext key={session.userId} value={session}>
      <OutboxEntriesProvider>
        <ReferenceDataProvider>
          <SignedInStack />
        </ReferenceDataProvider>
      </OutboxEntriesProvider>
    </SessionContext>
  );
}
