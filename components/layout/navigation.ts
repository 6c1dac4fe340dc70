import { router } from 'expo-router';

/** A screen opened by a link has no history, so Home replaces it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** dismissTo closes stacked screens, but does not switch tabs when none is open. */
export function navigateHome(): void {
  if (router.canDismiss()) router.dismissTo('/');
  else router.navigate('/');
}
