import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { stackScreenOptions } from './stackScreenOptions';

export function SignedOutLayout(): ReactNode {
  return <Stack screenOptions={{ ...stackScreenOptions, headerShadowVisible: false }} />;
}
