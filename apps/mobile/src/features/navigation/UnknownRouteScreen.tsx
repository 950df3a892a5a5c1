import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

export function UnknownRouteScreen(): ReactNode {
  return <Redirect href="/" />;
}
