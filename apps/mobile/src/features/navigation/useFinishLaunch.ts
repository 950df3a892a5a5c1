import { useEffect } from 'react';
import { useSessionManager } from '../../session/SessionContext';
import { useHiddenSplashScreen } from '../../ui/useHiddenSplashScreen';

/** Once the calling layout has rendered its first screen, hides the splash screen and starts using the network. */
export function useFinishLaunch(): void {
  const sessionManager = useSessionManager();
  useHiddenSplashScreen();
  useEffect(() => sessionManager.startNetworking(), [sessionManager]);
}
