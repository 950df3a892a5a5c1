import { useEffect } from 'react';
import { useDependencies } from '../../ports/Dependencies';

/** While a conversation is on screen it gets no banners, and its delivered notifications are removed. */
export function useVisibleConversation(conversationId: string | null): void {
  const { pushReceiver, appLifecycle, errorReporter } = useDependencies();

  useEffect(() => {
    if (conversationId === null) return;
    const dismissNotifications = (): void => {
      if (!appLifecycle.isInForeground()) return;
      pushReceiver.dismissConversation(conversationId).catch((error: unknown) => errorReporter.reportError(error));
    };

    dismissNotifications();
    const unsubscribe = appLifecycle.subscribeToForeground(dismissNotifications);
    const endSuppression = pushReceiver.suppressConversation(conversationId);
    return () => {
      unsubscribe();
      endSuppression();
    };
  }, [conversationId, pushReceiver, appLifecycle, errorReporter]);
}
