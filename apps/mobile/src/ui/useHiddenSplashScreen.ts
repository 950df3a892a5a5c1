import { useEffect } from 'react';
import { useDependencies } from '../ports/Dependencies';

/** For each component that can be the first to show something after launch. */
export function useHiddenSplashScreen(): void {
  const { splashScreen } = useDependencies();
  useEffect(() => {
    splashScreen.hideScreen();
  }, [splashScreen]);
}
