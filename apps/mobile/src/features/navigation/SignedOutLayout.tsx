import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { stackScreenOptions } from './stackScreenOptions';
import { useFinishLaunch } from './useFinishLaunch';

export function SignedOutLayout(): ReactNode {
  useFinishLaunch();
  return <Stack screenOptions={{ ...stackScreenOptions, headerShadowVisible: false }} />;
}
