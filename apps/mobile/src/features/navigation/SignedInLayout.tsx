import { hasRole } from '@groundworks/domain/users/hasRole';
import { Stack } from 'expo-router';
import { type ReactNode, useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import { activateLanguage } from '../../i18n/activateLanguage';
import { ReferenceDataProvider, useReferenceData } from '../../session/ReferenceData';
import { SessionContext, useSessionManager } from '../../session/SessionContext';
import { OutboxEntriesProvider } from '../../sync/OutboxEntriesContext';
import { useCompanyTag } from '../monitoring/useCompanyTag';
import { usePushNotifications } from '../notifications/usePushNotifications';
import { ADMIN_ROUTES, FOREMAN_ROUTES } from './restrictedRoutes';
import { stackScreenOptions } from './stackScreenOptions';
import { useFinishLaunch } from './useFinishLaunch';

function SignedInStack(): ReactNode {
  const { currentUser } = useReferenceData();
  const { language } = currentUser;
  useLayoutEffect(() => {
    if (language) activateLanguage(language);
  }, [language]);
  useFinishLaunch();
  useCompanyTag();
  usePushNotifications();

  return (
    <Stack screenOptions={stackScreenOptions}>
      <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
      <Stack.Protected guard={hasRole(currentUser, 'foreman')}>
        {FOREMAN_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
      </Stack.Protected>
      <Stack.Protected guard={hasRole(currentUser, 'admin')}>
        {ADMIN_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
      </Stack.Protected>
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
