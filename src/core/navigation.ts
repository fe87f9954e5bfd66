import { router } from 'expo-router';

/** Leaves a screen. One that was opened by its address has none behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Runs the launch resolver again, in place of the current screen. */
export function goToNearest(): void {
  router.replace('/');
}
