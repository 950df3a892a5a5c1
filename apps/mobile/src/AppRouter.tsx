import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

// Fast Refresh breaks when require.context is in a module with side effects.
export function AppRouter(): ReactNode {
  return <ExpoRoot context={require.context('./app')} />;
}
