import { AppState } from 'react-native';
import type { AppLifecycle } from '../ports/AppLifecycle';

export class NativeAppLifecycle implements AppLifecycle {
  isInForeground(): boolean {
    return AppState.currentState === 'active';
  }

  subscribeToForeground(listener: (isInForeground: boolean) => void): () => void {
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
    return () => subscription.remove();
  }
}
