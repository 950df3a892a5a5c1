import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import type { SplashScreen } from '../ports/SplashScreen';

export class ExpoSplashScreen implements SplashScreen {
  constructor() {
    // It would otherwise hide at the first render, which is blank until the local database has answered.
    void preventAutoHideAsync();
  }

  hideScreen(): void {
    hide();
  }
}
