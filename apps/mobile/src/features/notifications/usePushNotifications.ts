import type { PushData } from '@groundworks/domain/notifications/schemas';
import { useLingui } from '@lingui/react/macro';
import { type Href, router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useDependencies } from '../../ports/Dependencies';
import { useSession, useSessionManager } from '../../session/SessionContext';
import { DeviceRegistrar } from './DeviceRegistrar';
import { pushTypeLabels } from './pushTypeLabels';

function getPushHref(data: PushData): Href {
  if ('conversation_id' in data) return `/conversations/${data.conversation_id}`;
  return 'date' in data ? `/schedule?date=${data.date}` : `/deviations/${data.deviation_id}`;
}

/** Names the channels in the user's language. Returns true once they exist. */
function useChannels(): boolean {
  const { t } = useLingui();
  const { pushReceiver, errorReporter } = useDependencies();
  const [hasChannels, setHasChannels] = useState(false);

  useEffect(() => {
    const { messages, plan, deviations } = pushTypeLabels;
    pushReceiver
      .saveChannels({ messages: t(messages), plan: t(plan), deviations: t(deviations) })
      .then(() => setHasChannels(true))
      .catch((error: unknown) => errorReporter.reportError(error));
  }, [t, pushReceiver, errorReporter]);

  return hasChannels;
}

/** Registers the device for the signed-in user's pushes, and opens what a tapped notification names. */
export function usePushNotifications(): void {
  const dependencies = useDependencies();
  const sessionManager = useSessionManager();
  const session = useSession();
  const hasChannels = useChannels();

  useEffect(() => {
    if (!hasChannels) return;
    const { pushReceiver, errorReporter } = dependencies;
    const reportError = (error: unknown): void => errorReporter.reportError(error);
    const registrar = new DeviceRegistrar(dependencies, session);

    // Registers whatever the answer is, so that allowing notifications later in the system settings is enough.
    pushReceiver.requestPermission().then(() => registrar.startRegistering(), reportError);
    return () => {
      registrar.stopRegistering();
      // The server learns of a sign-out made offline only later, and sends pushes until then.
      if (sessionManager.state.getState().session === null) pushReceiver.unregisterDevice().catch(reportError);
    };
  }, [hasChannels, dependencies, sessionManager, session]);

  useEffect(
    () => dependencies.pushReceiver.subscribeToTaps((data) => router.navigate(getPushHref(data))),
    [dependencies],
  );
}
