import { router } from 'expo-router';

/** A screen opened by a link may have nothing beneath it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
