import { router } from 'expo-router';

/** Pops the stack, or opens Home when the screen was opened by a link and has no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
