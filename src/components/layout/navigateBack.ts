import { router } from 'expo-router';

/** Returns to the previous screen, or to the workspace list when a link opened this screen. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}
