import { router } from 'expo-router';

/** A screen that a deep link opened has no previous route, so Home replaces it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
