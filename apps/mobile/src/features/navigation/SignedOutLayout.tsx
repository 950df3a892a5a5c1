import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useHiddenSplashScreen } from '../../ui/useHiddenSplashScreen';
import { stackScreenOptions } from './stackScreenOptions';

export function SignedOutLayout(): ReactNode {
  useHiddenSplashScreen();
  return <Stack screenOptions={{ ...stackScreenOptions, headerShadowVisible: false }} />;
}
